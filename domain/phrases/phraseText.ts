import { includesSearchTerms, parseSearchTerms } from '@/domain/document/search';
import { isBlank } from '@/domain/format/text';
import type { Phrase } from './schema';

/** Returns the phrases that contain every term of `query`, in any case and order. */
export function searchPhrases(phrases: Phrase[], query: string): Phrase[] {
  const terms = parseSearchTerms(query);
  return phrases.filter(({ text }) => includesSearchTerms(text, terms));
}

/** Continues the paragraph after a finished sentence, and starts a new line after any other text. */
export function appendPhrase(text: string, phraseText: string): string {
  if (isBlank(text)) return phraseText;
  if (text.endsWith('\n')) return `${text}${phraseText}`;
  const trimmedText = text.trimEnd();
  return `${trimmedText}${/[.!?:]$/.test(trimmedText) ? ' ' : '\n'}${phraseText}`;
}

/** Returns the reason, in the user's words, why `phrase` cannot join `phrases`, or null. */
export function getPhraseError({ id, category, text }: Phrase, phrases: Phrase[]): string | null {
  if (isBlank(text)) return 'Type the phrase';
  const isDuplicate = phrases.some(
    (other) => other.id !== id && other.category === category && other.text === text.trim(),
  );
  return isDuplicate ? 'This phrase is already saved' : null;
}
