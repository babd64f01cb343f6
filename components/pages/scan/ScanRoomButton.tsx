import type { ReactElement, ReactNode } from 'react';

export function ScanRoomButton({
  children,
}: {
  roomId?: string;
  children?: ReactNode;
}): ReactElement {
  return <>{children}</>;
}
