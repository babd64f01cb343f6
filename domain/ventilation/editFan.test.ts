import { buildAirflowReading, buildFan } from '@/test/builders/documentBuilders';
import { changeFanSystem, changeInputUnit, changeTerminalRoom, createFan } from './editFan';

const createId = () => 'new-id';

test('fills in the rate of a newly chosen room', () => {
  const terminal = buildAirflowReading({ roomKind: 'bathroom', requiredLps: 15 });

  expect(changeTerminalRoom(terminal, { roomKind: 'kitchen' }, 'intermittent').requiredLps).toBe(
    60,
  );
});

test('keeps a typed rate when the room changes', () => {
  const terminal = buildAirflowReading({ requiredLps: 20 });

  expect(changeTerminalRoom(terminal, { roomKind: 'kitchen' }, 'intermittent').requiredLps).toBe(
    20,
  );
});

test('fills in the rate of a newly chosen system', () => {
  expect(changeFanSystem(buildFan(), 'continuous').airflowReadings[0].requiredLps).toBe(8);
});

test('keeps a typed rate when the system changes', () => {
  const fan = buildFan({ airflowReadings: [buildAirflowReading({ requiredLps: 20 })] });

  expect(changeFanSystem(fan, 'continuous').airflowReadings[0].requiredLps).toBe(20);
});

test('takes the typed digits to be in a newly chosen unit', () => {
  const terminal = buildAirflowReading({ measuredLps: 54, backgroundLps: null });

  expect(changeInputUnit(terminal, 'm3h')).toMatchObject({ measuredLps: 15, backgroundLps: null });
});

test('restores a measurement exactly when the unit is changed back', () => {
  const terminal = buildAirflowReading({ measuredLps: 14.7 });

  expect(changeInputUnit(changeInputUnit(terminal, 'm3h'), 'lps').measuredLps).toBe(14.7);
});

test('starts the first fan of an installation as new', () => {
  expect(createFan(createId, 'installation').installType).toBe('new');
});

test('carries the system and unit of the previous fan over, without its rates', () => {
  const previous = buildFan({
    system: 'continuous',
    airflowReadings: [buildAirflowReading({ inputUnit: 'm3h' })],
  });

  expect(createFan(createId, 'performance', previous)).toMatchObject({
    system: 'continuous',
    airflowReadings: [{ inputUnit: 'm3h', requiredLps: null, measuredLps: null }],
  });
});
