import { groupBy, maxBy, orderBy, uniqBy } from 'es-toolkit';
import type { Equipment } from '@/domain/equipment/schema';
import { getReadingBand, getThresholds } from '@/domain/moisture/bands';
import type { MoistureBand, MoistureScale, Reading, Thresholds } from '@/domain/moisture/schema';
import type { Size } from '@/domain/plan/geometry/bounds';
import type { Point } from '@/domain/primitives';

const MIN_HEIGHT_COUNT = 2;
const AXIS_STEP = 10;
/** The axis runs to at least this multiple of the wet threshold, so that the wet zone is visible. */
const MIN_AXIS_TO_WET_RATIO = 1.5;
/** Keeps the dot of the highest value inside the plot. */
const MIN_AXIS_TO_VALUE_RATIO = 1.1;

interface ProfilePoint extends Point {
  reading: Reading;
  band: MoistureBand | null;
}

/** The part of the value axis that one band covers. */
interface ProfileZone {
  band: MoistureBand;
  fromValue: number;
  x: number;
  width: number;
}

/** The value runs from 0 at x = 0 to `maxValue` at the right edge. */
export interface ProfileChart {
  scale: MoistureScale;
  maxValue: number;
  /** Empty when the meter has no thresholds for `scale`. */
  zones: ProfileZone[];
  /** Highest first. Each is centred in a row of equal height, so their labels never overlap. */
  points: ProfilePoint[];
}

function countHeights(readings: Reading[]): number {
  return uniqBy(readings, ({ heightMm }) => heightMm).length;
}

/** Values from different meters or scales share no axis, so the series with most heights is used. */
function selectSeries(readings: Reading[]): Reading[] {
  const readingsBySeries = groupBy(
    readings.filter(({ heightMm }) => heightMm !== null),
    ({ scale, equipmentId }) => `${scale}:${equipmentId}`,
  );
  return maxBy(Object.values(readingsBySeries), countHeights) ?? [];
}

function listZones(
  { atRiskFrom, wetFrom }: Thresholds,
  maxValue: number,
  plotWidth: number,
): ProfileZone[] {
  const buildZone = (band: MoistureBand, fromValue: number, toValue: number): ProfileZone => ({
    band,
    fromValue,
    x: (fromValue * plotWidth) / maxValue,
    width: ((toValue - fromValue) * plotWidth) / maxValue,
  });
  return [
    buildZone('dry', 0, atRiskFrom),
    buildZone('atRisk', atRiskFrom, wetFrom),
    buildZone('wet', wetFrom, maxValue),
  ];
}

/**
 * Lays out the moisture profile of one location's `readings` in a plot area of `plotSize`, for the
 * screen and the PDF. Returns null unless they were taken at two or more heights.
 */
export function buildProfileChart(
  readings: Reading[],
  equipment: Equipment[],
  plotSize: Size,
): ProfileChart | null {
  const series = orderBy(selectSeries(readings), ['heightMm'], ['desc']);
  if (countHeights(series) < MIN_HEIGHT_COUNT) return null;

  const { scale, equipmentId } = series[0];
  const meter = equipment.find(({ id }) => id === equipmentId);
  const thresholds = getThresholds(scale, meter);
  const minAxisValue = thresholds ? thresholds.wetFrom * MIN_AXIS_TO_WET_RATIO : AXIS_STEP;
  const highestValue = Math.max(
    minAxisValue,
    ...series.map(({ value }) => value * MIN_AXIS_TO_VALUE_RATIO),
  );
  const maxValue = Math.ceil(highestValue / AXIS_STEP) * AXIS_STEP;

  return {
    scale,
    maxValue,
    zones: thresholds ? listZones(thresholds, maxValue, plotSize.width) : [],
    points: series.map((reading, index) => ({
      reading,
      band: getReadingBand(reading, equipment),
      x: (reading.value * plotSize.width) / maxValue,
      y: ((index + 0.5) * plotSize.height) / series.length,
    })),
  };
}
