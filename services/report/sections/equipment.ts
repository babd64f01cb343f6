import { uniqBy } from 'es-toolkit';
import { hasAirMeasurement } from '@/domain/condensation/assessRoomAir';
import type { Document } from '@/domain/document/schema';
import { isCalibrationOverdue } from '@/domain/equipment/calibration';
import { formatEquipmentName } from '@/domain/equipment/formatEquipmentName';
import { EQUIPMENT_KIND_LABELS, type Equipment } from '@/domain/equipment/schema';
import { formatLongDate } from '@/domain/format/dates';
import { joinParts } from '@/domain/format/text';
import { getThresholds } from '@/domain/moisture/bands';
import type { MoistureScale, Reading } from '@/domain/moisture/schema';
import { SCALE_UNITS } from '@/domain/readings/formatReading';
import { renderSection, type Blocks } from '../html/section';
import { renderTable } from '../html/table';
import { renderNote } from '../html/text';

const SCALE_NOTES: Record<MoistureScale, string> = {
  percentWME:
    '%WME is wood moisture equivalent. In timber it is close to the moisture content. In plaster and masonry it is not the moisture content, only a comparison, and salts raise it.',
  relative:
    'REL is the meter’s relative scale. It compares one area with another and is not a moisture content.',
};
const AIR_NOTE =
  'Air and surface figures are spot readings. They indicate a risk and do not prove a cause. Margin is the coldest surface’s temperature above dew point, and vapour pressure excess compares the air inside with the air outside.';

function describeThresholds({ scale, equipmentId }: Reading, equipment: Equipment[]): string {
  const meter = equipment.find(({ id }) => id === equipmentId);
  const thresholds = getThresholds(scale, meter);
  const subject = joinParts(
    [`${SCALE_UNITS[scale]} readings`, meter && `with the ${formatEquipmentName(meter)}`],
    ' ',
  );
  if (thresholds === null) return `${subject} have no result, because no thresholds were set.`;
  return `${subject} are Dry below ${thresholds.atRiskFrom}, At risk from ${thresholds.atRiskFrom} and Wet from ${thresholds.wetFrom}.`;
}

function listMethodNotes({ readings, equipment, rooms }: Document): string[] {
  return [
    ...uniqBy(readings, ({ scale, equipmentId }) => `${scale}:${equipmentId}`).map((reading) =>
      describeThresholds(reading, equipment),
    ),
    ...uniqBy(readings, ({ scale }) => scale).map(({ scale }) => SCALE_NOTES[scale]),
    ...(rooms.some(({ air }) => hasAirMeasurement(air)) ? [AIR_NOTE] : []),
  ];
}

export function renderEquipment(document: Document): Blocks {
  return renderSection(document.type === 'ventCert' ? 'Test equipment' : 'Equipment and method', [
    renderTable(document.equipment, [
      {
        title: 'Instrument',
        weight: 42,
        renderCell: formatEquipmentName,
        getDetail: ({ kind }) => document.equipment.length > 1 && EQUIPMENT_KIND_LABELS[kind],
      },
      { title: 'Serial number', weight: 17, renderCell: ({ serial }) => serial },
      {
        title: 'Calibrated',
        weight: 24,
        renderCell: ({ calibrationDate }) =>
          calibrationDate ? formatLongDate(calibrationDate) : 'Not recorded',
        getDetail: (item) =>
          isCalibrationOverdue(item, document.inspectionDate) && 'Over 12 months before the visit',
      },
      {
        title: 'Certificate',
        weight: 17,
        renderCell: ({ calibrationCertRef }) => calibrationCertRef,
      },
    ]),
    listMethodNotes(document).map(renderNote),
  ]);
}
