import { sum } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { StoreyPlanView } from '@/components/pages/plan/StoreyPlanView';
import type { Room } from '@/domain/document/schema';
import { formatStorey } from '@/domain/format/storey';
import { formatCount, joinParts } from '@/domain/format/text';
import { formatArea } from '@/domain/plan/labels';
import { calculateArea } from '@/domain/plan/measurements';

/** Includes the total area only when every room has one, since a partial total would mislead. */
function describeRooms(rooms: Room[]): string {
  const areasM2 = rooms.map(({ plan }) => plan && calculateArea(plan));
  const totalArea = areasM2.every((areaM2) => areaM2 !== null) && formatArea(sum(areasM2));
  return joinParts([formatCount(rooms.length, 'room'), totalArea], ' · ');
}

export function StoreyCard({ storey }: { storey: number }): ReactElement {
  const navigation = useAppNavigation();
  const isReadOnly = useIsReadOnly();
  const rooms = useDocument((document) => document.rooms.filter((room) => room.storey === storey));
  const title = formatStorey(storey);

  return (
    <Card
      title={title}
      subtitle={describeRooms(rooms)}
      action={
        !isReadOnly && (
          <Button
            isCompact
            variant="tonal"
            icon="cursor-move"
            label="Arrange"
            accessibilityLabel={`Arrange ${title}`}
            onPress={() => navigation.navigate('Arrange', { storey })}
          />
        )
      }
    >
      <StoreyPlanView storey={storey} />
    </Card>
  );
}
