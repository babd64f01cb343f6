export function PhrasesScreen(): null {
  return null;
}
