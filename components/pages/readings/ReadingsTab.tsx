import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { CardList } from '@/components/layout/CardList';
import { useDocument } from '@/components/pages/editor/useDocument';
import { DocumentEquipmentCard } from '@/components/pages/equipment/DocumentEquipmentCard';
import { FanList } from '@/components/pages/ventilation/FanList';
import { DOCUMENT_TYPES } from '@/domain/document/documentTypes';
import { NoRoomsCard } from './NoRoomsCard';
import { OutsideAirCard } from './OutsideAirCard';
import { RoomMeasurements } from './RoomMeasurements';
import { useReadingLocations } from './useReadingLocations';

export function ReadingsTab(): ReactElement {
  const rooms = useDocument((document) => document.rooms);
  const hasFanTests = useDocument(({ type }) =>
    DOCUMENT_TYPES[type].reportSections.includes('ventilation'),
  );
  const locationsByRoomId = groupBy(useReadingLocations(), ({ roomId }) => roomId);

  return (
    <CardList
      items={rooms}
      header={
        <>
          <DocumentEquipmentCard slot="meterId" />
          {rooms.length === 0 && <NoRoomsCard />}
        </>
      }
      renderItem={(room) => (
        <RoomMeasurements
          room={room}
          locations={locationsByRoomId[room.id] ?? []}
          readingsTitle={room.name}
          airTitle={`${room.name} air`}
        />
      )}
      footer={
        <>
          <OutsideAirCard />
          {hasFanTests && <FanList />}
        </>
      }
    />
  );
}
