import { partition, without } from 'es-toolkit';
import { formatMakeAndModel } from '@/domain/equipment/formatEquipmentName';
import { formatDecimal } from '@/domain/format/numbers';
import { joinParts } from '@/domain/format/text';
import { AIRFLOW_DECIMAL_PLACES, convertFromLps } from '@/domain/ventilation/airflowUnits';
import {
  formatFanName,
  formatMeasuredRate,
  formatRequiredRate,
  formatTerminalName,
} from '@/domain/ventilation/formatAirflow';
import { isContinuousSystem, isMultiRoomSystem } from '@/domain/ventilation/requiredRates';
import { getFanResult } from '@/domain/ventilation/results';
import {
  AIRFLOW_DIRECTION_LABELS,
  AIRFLOW_UNIT_LABELS,
  FAN_SYSTEM_LABELS,
  INSTALL_TYPE_LABELS,
  ROOM_KIND_LABELS,
  type AirflowReading,
  type AirflowUnit,
  type Fan,
} from '@/domain/ventilation/schema';
import { html } from '../html/html';
import { preventPageBreaks, renderSubheading, type Blocks } from '../html/section';
import { renderAirflowChip } from '../html/status';
import { renderTable, type Column } from '../html/table';

interface TerminalRow {
  fan: Fan;
  reading: AirflowReading;
}

function listTerminalRows(fan: Fan): TerminalRow[] {
  return fan.airflowReadings.map((reading) => ({ fan, reading }));
}

/** Returns the terminal's location and kind of room, other than what `name` already says. */
function describeTerminal({ location, roomKind }: AirflowReading, name: string): string {
  const parts = [location.trim(), roomKind !== 'other' && ROOM_KIND_LABELS[roomKind]];
  return joinParts(without(parts, name), ' · ');
}

/** Returns the rate as it was typed, when that was not in l/s. */
function formatTypedRate(rateLps: number | null, unit: AirflowUnit): string | false {
  return (
    rateLps !== null &&
    unit !== 'lps' &&
    `${formatDecimal(convertFromLps(rateLps, unit), AIRFLOW_DECIMAL_PLACES)} ${AIRFLOW_UNIT_LABELS[unit]}`
  );
}

function listRateColumns(isContinuous: boolean): (Column<TerminalRow> | false)[] {
  return [
    isContinuous && {
      title: 'Background',
      weight: 14,
      isNumeric: true,
      renderCell: ({ reading }) => formatMeasuredRate(reading.backgroundLps),
      getDetail: ({ reading }) => formatTypedRate(reading.backgroundLps, reading.inputUnit),
    },
    {
      title: isContinuous ? 'Boost required' : 'Required',
      weight: 17,
      isNumeric: true,
      renderCell: ({ reading }) => formatRequiredRate(reading.requiredLps),
    },
    {
      title: isContinuous ? 'Boost measured' : 'Measured',
      weight: 18,
      isNumeric: true,
      renderCell: ({ reading }) => formatMeasuredRate(reading.measuredLps, reading.requiredLps),
      getDetail: ({ reading }) => formatTypedRate(reading.measuredLps, reading.inputUnit),
    },
    {
      title: 'Result',
      weight: 15,
      renderCell: ({ fan, reading }) =>
        renderAirflowChip(getFanResult({ ...fan, airflowReadings: [reading] })),
    },
  ];
}

function renderSingleRoomFans(fans: Fan[], isContinuous: boolean): Blocks {
  return renderTable(fans.flatMap(listTerminalRows), [
    {
      title: 'Location',
      weight: 20,
      renderCell: ({ fan }) => formatFanName(fan),
      getDetail: ({ fan, reading }) => describeTerminal(reading, formatFanName(fan)),
    },
    {
      title: isContinuous ? 'Continuous fan' : 'Intermittent fan',
      weight: 22,
      renderCell: ({ fan }) => formatMakeAndModel(fan),
    },
    { title: 'Work', weight: 18, renderCell: ({ fan }) => INSTALL_TYPE_LABELS[fan.installType] },
    ...listRateColumns(isContinuous),
  ]);
}

function renderMultiRoomFan(fan: Fan): Blocks {
  const [firstTable, ...otherTables] = renderTable(listTerminalRows(fan), [
    {
      title: 'Terminal',
      weight: 26,
      renderCell: ({ reading }) => formatTerminalName(reading),
      getDetail: ({ reading }) => describeTerminal(reading, formatTerminalName(reading)),
    },
    {
      title: 'Direction',
      weight: 12,
      renderCell: ({ reading }) => AIRFLOW_DIRECTION_LABELS[reading.direction],
    },
    ...listRateColumns(true),
  ]);
  const description = joinParts(
    [formatMakeAndModel(fan), FAN_SYSTEM_LABELS[fan.system], INSTALL_TYPE_LABELS[fan.installType]],
    ' · ',
  );
  return [
    preventPageBreaks(
      renderSubheading(formatFanName(fan), html`<small>${description}</small>`),
      firstTable,
    ),
    otherTables,
  ];
}

/** Single-room fans print a row each. A unit that serves several rooms has a table of its own. */
export function renderFanTables(fans: Fan[]): Blocks {
  const [multiRoomFans, singleRoomFans] = partition(fans, ({ system }) =>
    isMultiRoomSystem(system),
  );
  const [continuousFans, intermittentFans] = partition(singleRoomFans, ({ system }) =>
    isContinuousSystem(system),
  );
  return [
    renderSingleRoomFans(intermittentFans, false),
    renderSingleRoomFans(continuousFans, true),
    multiRoomFans.map(renderMultiRoomFan),
  ];
}
