import { appendPhrase, getPhraseError, searchPhrases } from './phraseText';

const GUTTER_PHRASE = { id: 'gutter', category: 'finding', text: 'The gutter leaks.' };
const COURSE_PHRASE = {
  id: 'course',
  category: 'finding',
  text: 'Render bridges the damp-proof course.',
};
const PHRASES = [GUTTER_PHRASE, COURSE_PHRASE];

test('matches search terms in any case and order', () => {
  expect(searchPhrases(PHRASES, 'DAMP proof render')).toEqual([COURSE_PHRASE]);
});

test('matches every phrase with a blank query', () => {
  expect(searchPhrases(PHRASES, ' ')).toEqual(PHRASES);
});

test.each([
  ['', 'The gutter leaks.'],
  ['Stained wall. ', 'Stained wall. The gutter leaks.'],
  ['Stained wall', 'Stained wall\nThe gutter leaks.'],
  ['Stained wall.\n\n', 'Stained wall.\n\nThe gutter leaks.'],
])('appends a phrase to %j', (text, expected) => {
  expect(appendPhrase(text, GUTTER_PHRASE.text)).toBe(expected);
});

test('rejects a blank phrase', () => {
  expect(getPhraseError({ ...GUTTER_PHRASE, text: ' ' }, PHRASES)).toBe('Type the phrase');
});

test('rejects a second copy of a phrase', () => {
  expect(getPhraseError({ ...GUTTER_PHRASE, id: 'copy' }, PHRASES)).toBe(
    'This phrase is already saved',
  );
});

test('accepts an existing phrase unchanged', () => {
  expect(getPhraseError(GUTTER_PHRASE, PHRASES)).toBeNull();
});
