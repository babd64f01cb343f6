import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { useDocument } from '@/components/pages/editor/useDocument';
import { assessRoomAir } from '@/domain/condensation/assessRoomAir';
import {
  describeAirAssessment,
  listCalculatedFigures,
  listMeasuredFigures,
} from '@/domain/condensation/describeAir';
import type { Room } from '@/domain/document/schema';
import { AirCard } from './AirCard';
import { AirFigures } from './AirFigures';

interface RoomAirCardProps {
  title: string;
  room: Room;
  onEdit(): void;
}

export function RoomAirCard({ title, room, onEdit }: RoomAirCardProps): ReactElement {
  const outsideAir = useDocument((document) => document.outsideAir);
  const assessment = assessRoomAir(room.air, outsideAir);
  const calculatedFigures = assessment ? listCalculatedFigures(assessment) : [];

  return (
    <AirCard
      title={title}
      result={assessment?.surface?.result}
      editLabel={`Edit air conditions in ${room.name}`}
      onEdit={onEdit}
    >
      <AirFigures figures={[...listMeasuredFigures(room.air), ...calculatedFigures]} />
      <AppText variant="detail" color="textSecondary">
        {assessment
          ? describeAirAssessment(assessment)
          : 'The dew point needs both the air temperature and the humidity.'}
      </AppText>
    </AirCard>
  );
}
