export function ReadingsTab(): null {
  return null;
}
