export function RoomScreen(_props: { roomId: string }): null {
  return null;
}
