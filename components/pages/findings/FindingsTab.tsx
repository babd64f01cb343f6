export function FindingsTab(): null {
  return null;
}
