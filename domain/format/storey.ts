const STOREY_NAMES = ['Ground floor', 'First floor', 'Second floor', 'Third floor', 'Fourth floor'];

/** `storey` is 0 for the ground floor and -1 for the cellar. */
export function formatStorey(storey: number): string {
  if (storey < 0) return 'Cellar';
  return STOREY_NAMES[storey] ?? `Floor ${storey}`;
}
