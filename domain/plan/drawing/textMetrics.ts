import { sumBy } from 'es-toolkit';

function getCharacterWidthEm(character: string): number {
  if (/[ .,'’·:;()/iIjlftr]/.test(character)) return 0.35;
  if (/[mwMW]/.test(character)) return 0.95;
  if (/[a-z\d²-]/.test(character)) return 0.6;
  // Scripts from U+2E80 up, and emoji, are full width.
  return character < '\u2E80' ? 0.75 : 1.2;
}

/** Errs on the wide side, because the PDF is set in a system font that cannot be measured here. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return sumBy([...text], getCharacterWidthEm) * fontSize;
}

/** Joins `parts` with `separator` into as few lines of `maxWidth` as it can. No part is split. */
export function wrapParts(
  parts: string[],
  separator: string,
  maxWidth: number,
  fontSize: number,
): string[] {
  const lines: string[] = [];
  for (const part of parts) {
    const extendedLine = `${lines[lines.length - 1]}${separator}${part}`;
    if (lines.length > 0 && estimateTextWidth(extendedLine, fontSize) <= maxWidth) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(part);
    }
  }
  return lines;
}

export function truncateText(text: string, maxWidth: number, fontSize: number): string {
  if (estimateTextWidth(text, fontSize) <= maxWidth) return text;
  let prefix = '';
  for (const character of text) {
    if (estimateTextWidth(`${prefix}${character}…`, fontSize) > maxWidth) break;
    prefix += character;
  }
  return `${prefix.trimEnd()}…`;
}
