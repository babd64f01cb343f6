import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { DefectsCard } from '@/components/pages/findings/DefectsCard';
import { PhotoTiles } from '@/components/pages/photos/PhotoTiles';
import { RoomMeasurements } from '@/components/pages/readings/RoomMeasurements';
import { useReadingLocations } from '@/components/pages/readings/useReadingLocations';
import { hasTab } from '@/domain/document/documentTypes';
import type { Room } from '@/domain/document/schema';
import { RoomPlanCard } from './RoomPlanCard';

/** Everything that the document's type records about `room`. */
export function RoomSections({ room }: { room: Room }): ReactElement {
  const type = useDocument((document) => document.type);
  const isReadOnly = useIsReadOnly();
  const hasPhotos = useDocument(({ photos }) =>
    photos.some(({ roomId, defectId }) => roomId === room.id && defectId === null),
  );
  const locations = useReadingLocations().filter(({ roomId }) => roomId === room.id);

  return (
    <ScrollContent>
      <RoomPlanCard room={room} />
      {hasTab(type, 'Readings') && (
        <RoomMeasurements
          room={room}
          locations={locations}
          readingsTitle="Readings"
          airTitle="Air conditions"
        />
      )}
      {hasTab(type, 'Findings') && <DefectsCard roomId={room.id} />}
      {(hasPhotos || !isReadOnly) && (
        <Card title="Photos">
          <PhotoTiles roomId={room.id} />
        </Card>
      )}
    </ScrollContent>
  );
}
