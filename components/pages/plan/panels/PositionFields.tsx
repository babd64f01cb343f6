import type { ReactElement } from 'react';
import { Columns } from '@/components/common/Columns';
import { MAX_WALL_LENGTH_M } from '@/domain/plan/shapes';
import { listOptions, type Point } from '@/domain/primitives';
import { MetresField } from './MetresField';

const AXIS_LABELS = { x: 'From left', y: 'From top' };

interface PositionFieldsProps {
  position: Point;
  revision: number;
  /** `position` is null for blank or invalid text. Returns the reason for a refusal. */
  onType(position: Point | null, mergeKey: string): string | null;
}

export function PositionFields({ position, revision, onType }: PositionFieldsProps): ReactElement {
  return (
    <Columns>
      {listOptions(AXIS_LABELS).map(({ value: axis, label }) => (
        <MetresField
          key={axis}
          isSigned
          label={label}
          min={-MAX_WALL_LENGTH_M}
          value={position[axis]}
          revision={revision}
          onType={(value, mergeKey) =>
            onType(value === null ? null : { ...position, [axis]: value }, mergeKey)
          }
        />
      ))}
    </Columns>
  );
}
