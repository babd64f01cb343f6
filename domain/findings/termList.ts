import { lowerFirst, upperFirst } from 'es-toolkit';
import { joinParts } from '@/domain/format/text';

// A term list is free text whose parts are separated by commas, such as "Dry, cold".
const SEPARATOR_PATTERN = /,(?:\s|$)/;

function isSameTerm(part: string, term: string): boolean {
  return part.trim().toLowerCase() === term.toLowerCase();
}

export function hasTerm(text: string, term: string): boolean {
  return text.split(SEPARATOR_PATTERN).some((part) => isSameTerm(part, term));
}

/** Removes `term` from `text` if it is there, and otherwise appends it. */
export function toggleTerm(text: string, term: string): string {
  const parts = text.split(SEPARATOR_PATTERN);
  const nextParts = hasTerm(text, term)
    ? parts.filter((part) => !isSameTerm(part, term))
    : [...parts, lowerFirst(term)];
  return upperFirst(joinParts(nextParts, ', '));
}
