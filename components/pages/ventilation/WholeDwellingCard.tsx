import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { DetailRow } from '@/components/common/DetailRow';
import { NumberField } from '@/components/common/NumberField';
import { useDocumentFields, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { LIMITS } from '@/constants/limits';
import { describePresetRate } from '@/domain/ventilation/formatAirflow';
import { combineResults, getAirflowResult } from '@/domain/ventilation/results';
import type { Ventilation } from '@/domain/ventilation/schema';
import {
  changeDwellingSize,
  getPresetWholeDwellingRate,
  listWholeDwellingTests,
} from '@/domain/ventilation/wholeDwelling';
import { AirflowField, MIN_REQUIRED_RATE_LPS } from './AirflowField';
import { AirflowGauge } from './AirflowGauge';
import { AirflowResultChip } from './AirflowResultChip';

function DwellingFields({ ventilation }: { ventilation: Ventilation }): ReactElement {
  const { updateGroup } = useDocumentActions();
  const presetLps = getPresetWholeDwellingRate(ventilation);

  return (
    <>
      <Columns>
        <NumberField
          label="Bedrooms"
          hint="0 for a studio"
          decimalPlaces={0}
          max={LIMITS.bedroomCount}
          value={ventilation.bedroomCount}
          onChange={(bedroomCount) =>
            updateGroup('ventilation', changeDwellingSize(ventilation, { bedroomCount }))
          }
        />
        <NumberField
          label="Floor area"
          hint="All floors"
          suffix="m²"
          decimalPlaces={2}
          min={1}
          max={LIMITS.floorAreaM2}
          value={ventilation.floorAreaM2}
          onChange={(floorAreaM2) =>
            updateGroup('ventilation', changeDwellingSize(ventilation, { floorAreaM2 }))
          }
        />
      </Columns>
      <AirflowField
        label="Whole-dwelling rate"
        min={MIN_REQUIRED_RATE_LPS}
        hint={
          presetLps === null
            ? 'Set by the bedrooms and floor area'
            : describePresetRate(presetLps, ventilation.wholeDwellingRateLps)
        }
        valueLps={ventilation.wholeDwellingRateLps}
        onChange={(wholeDwellingRateLps) => updateGroup('ventilation', { wholeDwellingRateLps })}
      />
    </>
  );
}

/** Renders nothing unless the document has a continuous fan. */
export function WholeDwellingCard(): ReactElement | null {
  const { fans, ventilation } = useDocumentFields('fans', 'ventilation');
  const isReadOnly = useIsReadOnly();
  const tests = listWholeDwellingTests({ fans, ventilation });
  if (tests.length === 0) return null;
  const { bedroomCount, floorAreaM2 } = ventilation;

  return (
    <Card
      title="Whole dwelling"
      subtitle="Background rates"
      action={<AirflowResultChip result={combineResults(tests.map(getAirflowResult))} />}
    >
      {tests.map((test) => (
        <AirflowGauge key={test.direction} test={test} measuredLabel={`Total ${test.direction}`} />
      ))}
      {isReadOnly ? (
        <Columns>
          <DetailRow label="Bedrooms" value={bedroomCount?.toString()} />
          <DetailRow label="Floor area" value={floorAreaM2 === null ? null : `${floorAreaM2} m²`} />
        </Columns>
      ) : (
        <DwellingFields ventilation={ventilation} />
      )}
    </Card>
  );
}
