export function RoomsTab(): null {
  return null;
}
