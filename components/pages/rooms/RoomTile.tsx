import type { ReactElement } from 'react';
import { IconTile } from '@/components/common/IconTile';
import { RoomThumbnail } from '@/components/pages/plan/RoomThumbnail';
import type { Room } from '@/domain/document/schema';

export function RoomTile({ room }: { room: Room }): ReactElement {
  return room.plan ? <RoomThumbnail plan={room.plan} /> : <IconTile icon="door" tone="neutral" />;
}
