import type { Document } from '@/domain/document/schema';
import { formatDecimal } from '@/domain/format/numbers';
import { formatCount, isBlank, joinParts } from '@/domain/format/text';
import { listKeys } from '@/domain/primitives';
import { formatMeasuredRate, formatRequiredRate } from '@/domain/ventilation/formatAirflow';
import { CHECK_RESULT_TONES, getAirflowResult } from '@/domain/ventilation/results';
import {
  AIRFLOW_DIRECTION_LABELS,
  CHECK_RESULT_LABELS,
  INSTALLATION_CHECK_LABELS,
  type Ventilation,
} from '@/domain/ventilation/schema';
import { listWholeDwellingTests } from '@/domain/ventilation/wholeDwelling';
import { renderFanTables } from './fanTables';
import { renderSection, type Blocks } from '../html/section';
import { renderAirflowChip, renderChecklist, renderChip } from '../html/status';
import { renderTable } from '../html/table';

function describeStandard({ standard }: Ventilation): string {
  return isBlank(standard) ? '' : `Required rates from ${standard}`;
}

function describeDwelling({ bedroomCount, floorAreaM2 }: Ventilation): string {
  return joinParts(
    [
      bedroomCount !== null &&
        (bedroomCount === 0 ? 'One habitable room' : formatCount(bedroomCount, 'bedroom')),
      floorAreaM2 !== null && `${formatDecimal(floorAreaM2, 2)} m² floor area`,
    ],
    ' · ',
  );
}

export function renderVentilation({ type, fans, ventilation }: Document): Blocks {
  return renderSection(
    type === 'ventCert' ? 'Airflow' : 'Fan tests',
    renderFanTables(fans),
    describeStandard(ventilation),
  );
}

export function renderWholeDwelling(document: Document): Blocks {
  const table = renderTable(listWholeDwellingTests(document), [
    {
      title: 'Background rates added together',
      weight: 52,
      renderCell: ({ direction }) => AIRFLOW_DIRECTION_LABELS[direction],
    },
    {
      title: 'Required',
      weight: 17,
      isNumeric: true,
      renderCell: ({ requiredLps }) => formatRequiredRate(requiredLps),
    },
    {
      title: 'Measured',
      weight: 18,
      isNumeric: true,
      renderCell: ({ measuredLps, requiredLps }) => formatMeasuredRate(measuredLps, requiredLps),
    },
    {
      title: 'Result',
      weight: 15,
      renderCell: (test) => renderAirflowChip(getAirflowResult(test)),
    },
  ]);
  return renderSection('Whole-dwelling rate', table, describeDwelling(document.ventilation));
}

export function renderInstallationChecklist({ ventilation }: Document): Blocks {
  const items = listKeys(INSTALLATION_CHECK_LABELS).flatMap((check) => {
    const result = ventilation.checklist[check];
    if (result === undefined) return [];
    return {
      label: INSTALLATION_CHECK_LABELS[check],
      chip: renderChip(CHECK_RESULT_LABELS[result], CHECK_RESULT_TONES[result]),
    };
  });
  return renderSection('Installation checklist', [renderChecklist(items)]);
}
