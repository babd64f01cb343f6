import type { ReactElement } from 'react';
import { Columns } from '@/components/common/Columns';
import { NumberField } from '@/components/common/NumberField';
import { getThresholdsError, type ThresholdValues } from '@/domain/equipment/equipmentForm';
import { MAX_READING_VALUES } from '@/domain/moisture/bands';
import { type MoistureScale, SCALE_LABELS } from '@/domain/moisture/schema';

interface ThresholdFieldsProps {
  scale: MoistureScale;
  thresholds: ThresholdValues;
  onChange(thresholds: ThresholdValues): void;
}

export function ThresholdFields({
  scale,
  thresholds,
  onChange,
}: ThresholdFieldsProps): ReactElement {
  const isPercent = scale === 'percentWME';
  const fieldProps = {
    decimalPlaces: 1,
    min: 0,
    max: MAX_READING_VALUES[scale],
    suffix: isPercent ? '%' : undefined,
    isRequired: isPercent,
  };

  return (
    <Columns>
      <NumberField
        {...fieldProps}
        label="At risk from"
        accessibilityLabel={`${SCALE_LABELS[scale]} at risk from`}
        value={thresholds.atRiskFrom}
        onChange={(atRiskFrom) => onChange({ ...thresholds, atRiskFrom })}
      />
      <NumberField
        {...fieldProps}
        label="Wet from"
        accessibilityLabel={`${SCALE_LABELS[scale]} wet from`}
        value={thresholds.wetFrom}
        error={getThresholdsError(thresholds)}
        onChange={(wetFrom) => onChange({ ...thresholds, wetFrom })}
      />
    </Columns>
  );
}
