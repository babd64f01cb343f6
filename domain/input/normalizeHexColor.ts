/** Returns a typed 3-digit or 6-digit colour as uppercase `#RRGGBB`, or null when it is invalid. */
export function normalizeHexColor(text: string): string | null {
  const digits = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/.exec(text.trim().toUpperCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
