import { useRef, type ReactElement } from 'react';
import { Columns } from '@/components/common/Columns';
import type { FieldHandle } from '@/components/common/InputField';
import { NumberField } from '@/components/common/NumberField';
import { HUMIDITY_RULES, TEMPERATURE_RULES } from '@/domain/condensation/inputRules';
import type { OutsideAir, RoomAir } from '@/domain/condensation/schema';

interface AirFieldsProps {
  air: OutsideAir | RoomAir;
  onChange(changes: Partial<RoomAir>): void;
}

export function AirFields({ air, onChange }: AirFieldsProps): ReactElement {
  const humidityRef = useRef<FieldHandle>(null);
  const surfaceRef = useRef<FieldHandle>(null);
  const hasSurface = 'surfaceTemperatureC' in air;

  return (
    <>
      <Columns minColumnWidth={132}>
        <NumberField
          {...TEMPERATURE_RULES}
          label="Air temperature"
          suffix="°C"
          value={air.temperatureC}
          onChange={(temperatureC) => onChange({ temperatureC })}
          returnKeyType="next"
          onSubmitEditing={() => humidityRef.current?.focus()}
        />
        <NumberField
          {...HUMIDITY_RULES}
          ref={humidityRef}
          label="Humidity"
          suffix="%"
          value={air.relativeHumidityPercent}
          onChange={(relativeHumidityPercent) => onChange({ relativeHumidityPercent })}
          returnKeyType={hasSurface ? 'next' : 'done'}
          onSubmitEditing={() => surfaceRef.current?.focus()}
        />
      </Columns>
      {hasSurface && (
        <NumberField
          {...TEMPERATURE_RULES}
          ref={surfaceRef}
          label="Coldest surface"
          suffix="°C"
          hint="Often an outside corner or a window reveal"
          value={air.surfaceTemperatureC}
          onChange={(surfaceTemperatureC) => onChange({ surfaceTemperatureC })}
        />
      )}
    </>
  );
}
