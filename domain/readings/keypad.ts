export type KeypadKey =
  '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.' | 'backspace';

/** Longer than any valid reading, so that an extra digit is reported instead of being ignored. */
const MAX_TEXT_LENGTH = 6;

export function applyKey(text: string, key: KeypadKey): string {
  if (key === 'backspace') return text.slice(0, -1);
  if (text.length >= MAX_TEXT_LENGTH) return text;
  if (key === '.') return text.includes('.') ? text : `${text || '0'}.`;
  return text === '0' ? key : `${text}${key}`;
}
