import { useMemo, type ReactElement } from 'react';
import { FieldFrame } from '@/components/common/FieldFrame';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { useDocument } from '@/components/pages/editor/useDocument';
import { listDampQuantities } from '@/domain/costs/dampQuantities';
import { formatLength } from '@/domain/plan/labels';

export function DampQuantityPills({
  onSelect,
}: {
  onSelect(lengthM: number): void;
}): ReactElement | null {
  const rooms = useDocument((document) => document.rooms);
  const quantities = useMemo(() => listDampQuantities(rooms), [rooms]);
  if (quantities.length === 0) return null;

  return (
    <FieldFrame label="Use the length of a damp run">
      <PillRow isScrollable>
        {quantities.map(({ label, lengthM }, index) => (
          <Pill
            key={index}
            label={`${formatLength(lengthM)} · ${label}`}
            onPress={() => onSelect(lengthM)}
          />
        ))}
      </PillRow>
    </FieldFrame>
  );
}
