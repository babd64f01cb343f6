import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import {
  assessRoomAir,
  CONDENSATION_RESULT_LABELS,
  CONDENSATION_TONES,
} from '@/domain/condensation/assessRoomAir';
import { describeAirAssessment, listCalculatedFigures } from '@/domain/condensation/describeAir';
import type { Room } from '@/domain/document/schema';
import { AirFigures } from './AirFigures';
import { AirSheet } from './AirSheet';

interface RoomAirSheetProps {
  room: Room;
  onClose(): void;
}

export function RoomAirSheet({ room, onClose }: RoomAirSheetProps): ReactElement {
  const { updateItem } = useDocumentActions();
  const outsideAir = useDocument((document) => document.outsideAir);
  const assessment = assessRoomAir(room.air, outsideAir);

  return (
    <AirSheet
      title="Air conditions"
      subtitle={room.name}
      air={room.air}
      onChange={(changes) => updateItem('rooms', room.id, { air: { ...room.air, ...changes } })}
      onClose={onClose}
    >
      {assessment && <AirFigures figures={listCalculatedFigures(assessment)} />}
      {assessment?.surface && (
        <Banner
          tone={CONDENSATION_TONES[assessment.surface.result]}
          title={CONDENSATION_RESULT_LABELS[assessment.surface.result]}
          detail={describeAirAssessment(assessment)}
        />
      )}
    </AirSheet>
  );
}
