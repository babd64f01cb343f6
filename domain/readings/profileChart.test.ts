import { buildEquipment } from '@/test/builders/catalogBuilders';
import { buildReading } from '@/test/builders/documentBuilders';
import { buildProfileChart } from './profileChart';

const PLOT_SIZE = { width: 400, height: 100 };
const LOW_READING = buildReading({ id: 'low', heightMm: 150, value: 35 });
const HIGH_READING = buildReading({ id: 'high', heightMm: 1000, value: 10 });

test('plots the highest reading first, with its value along the x axis', () => {
  expect(buildProfileChart([LOW_READING, HIGH_READING], [], PLOT_SIZE).points).toEqual([
    { reading: HIGH_READING, band: 'dry', x: 100, y: 25 },
    { reading: LOW_READING, band: 'wet', x: 350, y: 75 },
  ]);
});

test('takes its zones from the thresholds of the meter', () => {
  const meter = buildEquipment({ wmeThresholds: { atRiskFrom: 15, wetFrom: 22 } });
  const readings = [LOW_READING, HIGH_READING].map((reading) => ({
    ...reading,
    equipmentId: meter.id,
  }));

  expect(buildProfileChart(readings, [meter], PLOT_SIZE).zones).toEqual([
    { band: 'dry', fromValue: 0, x: 0, width: 150 },
    { band: 'atRisk', fromValue: 15, x: 150, width: 70 },
    { band: 'wet', fromValue: 22, x: 220, width: 180 },
  ]);
});

test('has no zones for relative readings without thresholds', () => {
  const readings = [LOW_READING, HIGH_READING].map((reading) => ({
    ...reading,
    scale: 'relative',
  }));

  expect(buildProfileChart(readings, [], PLOT_SIZE).zones).toEqual([]);
});

test('extends the axis past the wet threshold when every reading is dry', () => {
  expect(
    buildProfileChart([{ ...LOW_READING, value: 8 }, HIGH_READING], [], PLOT_SIZE).maxValue,
  ).toBe(30);
});

test('keeps the wettest point clear of the right edge', () => {
  expect(
    buildProfileChart([{ ...LOW_READING, value: 40 }, HIGH_READING], [], PLOT_SIZE).maxValue,
  ).toBe(50);
});

test('leaves out a reading on another scale', () => {
  const relativeReading = buildReading({
    id: 'relative',
    heightMm: 500,
    scale: 'relative',
    value: 600,
  });
  const { points } = buildProfileChart([relativeReading, LOW_READING, HIGH_READING], [], PLOT_SIZE);

  expect(points.map(({ reading }) => reading.id)).toEqual(['high', 'low']);
});

test.each([150, null])('draws no chart from heights of 150 and %s', (heightMm) => {
  expect(buildProfileChart([LOW_READING, { ...HIGH_READING, heightMm }], [], PLOT_SIZE)).toBeNull();
});
