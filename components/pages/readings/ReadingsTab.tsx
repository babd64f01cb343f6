import { groupBy } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { CardList } from '@/components/layout/CardList';
import { useDocument } from '@/components/pages/editor/useDocument';
import { DocumentEquipmentCard } from '@/components/pages/equipment/DocumentEquipmentCard';
import { FanList } from '@/components/pages/ventilation/FanList';
import { DOCUMENT_TYPES } from '@/domain/document/documentTypes';
import { NoRoomsCard } from './NoRoomsCard';
import { OutsideAirCard } from './OutsideAirCard';
import { RoomMeasurements } from './RoomMeasurements';
import { useReadingLocations } from './useReadingLocations';

const ListHeader = memo(function ListHeader(): ReactElement {
  const hasRooms = useDocument(({ rooms }) => rooms.length > 0);

  return (
    <>
      <DocumentEquipmentCard slot="meterId" />
      {!hasRooms && <NoRoomsCard />}
    </>
  );
});

const ListFooter = memo(function ListFooter(): ReactElement {
  const type = useDocument((document) => document.type);

  return (
    <>
      <OutsideAirCard />
      {DOCUMENT_TYPES[type].reportSections.includes('ventilation') && <FanList />}
    </>
  );
});

export function ReadingsTab(): ReactElement {
  const rooms = useDocument((document) => document.rooms);
  const locationsByRoomId = groupBy(useReadingLocations(), ({ roomId }) => roomId);

  return (
    <CardList
      items={rooms}
      header={<ListHeader />}
      renderItem={(room) => (
        <RoomMeasurements
          room={room}
          locations={locationsByRoomId[room.id] ?? []}
          readingsTitle={room.name}
          airTitle={`${room.name} air`}
        />
      )}
      footer={<ListFooter />}
    />
  );
}
