export function RestoreScreen(_props: { uri?: string }): null {
  return null;
}
