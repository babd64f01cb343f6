export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Trims `parts` and joins those that are not blank. */
export function joinParts(parts: (string | null | undefined | false)[], separator: string): string {
  return parts
    .map((part) => (part ? part.trim() : ''))
    .filter((part) => part !== '')
    .join(separator);
}

/** Returns, for example, "1 room" or "3 rooms". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatThousands(count)} ${count === 1 ? singular : plural}`;
}

/** Returns the integer `value` with commas between its groups of three digits. */
export function formatThousands(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Replaces the spaces in `text` with no-break spaces. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}
