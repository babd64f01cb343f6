import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { buildEquipment } from '@/test/builders/catalogBuilders';
import { buildMarker, buildPlan, buildReading, buildRoom } from '@/test/builders/documentBuilders';
import { storeDraft } from '@/test/builders/storedDocuments';
import {
  openDocument,
  pressButton,
  renderTab,
  selectOption,
  selectTab,
  typeText,
} from '@/test/support/editorActions';
import { renderApp } from '@/test/support/renderApp';

function renderReadings(content = {}) {
  return renderTab('Readings', { rooms: [buildRoom()], ...content });
}

async function openKeypad(content = {}) {
  await renderReadings(content);
  await pressButton('Add reading in Living room');
}

async function pressKeys(text) {
  for (const key of text) await pressButton(key === '.' ? 'Decimal point' : key);
}

describe('the keypad sheet', () => {
  test('records each further reading of a profile with its digits and one tap', async () => {
    await openKeypad();
    await typeText('Location', 'Front wall');
    await selectOption('150 mm');
    await selectOption('Plaster');

    for (const value of ['38.5', '18', '12']) {
      await pressKeys(value);
      await pressButton('Save and next');
    }
    await pressButton('Done');

    const rows = await screen.findAllByRole('button', { name: /^Front wall/ });
    expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Front wall, 1,000 mm, Plaster, 12.0 %WME, Dry',
      'Front wall, 500 mm, Plaster, 18.0 %WME, At risk',
      'Front wall, 150 mm, Plaster, 38.5 %WME, Wet',
    ]);
  });

  test('resets the height when another location is chosen', async () => {
    await openKeypad({ readings: [buildReading({ heightMm: 500 })] });

    await pressButton('Choose a location');
    await selectOption('Party wall');

    expect(await screen.findByRole('radio', { name: '150 mm' })).toBeChecked();
  });

  test('saves the entered value on Done', async () => {
    await openKeypad();

    await pressKeys('0');
    await pressButton('Done');

    expect(
      await screen.findByRole('button', { name: 'Location 1, 0.0 %WME, Dry' }),
    ).toBeOnTheScreen();
  });

  test('does not save a blank value as zero', async () => {
    await openKeypad();

    await pressButton('Save and next');

    expect(await screen.findByText('Enter the reading on the keypad')).toBeOnTheScreen();
  });

  test('refuses a value above 100 %WME', async () => {
    await openKeypad();

    await pressKeys('385');
    await pressButton('Done');

    expect(await screen.findByText('Enter a number from 0 to 100')).toBeOnTheScreen();
  });

  test('accepts a value above 100 on the relative scale, without a band', async () => {
    await openKeypad();

    await pressKeys('385');
    await selectOption('Relative');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Location 1, 385 REL' })).toBeOnTheScreen();
  });

  test.each(['Close', 'Done'])('asks before %s drops a typed location', async (buttonName) => {
    await openKeypad();

    await typeText('Location', 'Behind the sofa');
    await pressButton(buttonName);

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('bands the value by the thresholds of the picked meter', async () => {
    const meter = buildEquipment({ wmeThresholds: { atRiskFrom: 10, wetFrom: 14 } });
    await renderApp({
      async seedData(services) {
        await services.catalog.saveItem({ kind: 'equipment', value: meter });
        await storeDraft(services, { rooms: [buildRoom()] });
      },
    });
    await openDocument('DS-0001');
    await selectTab('Readings');
    await pressButton('Add reading in Living room');

    await pressKeys('15');
    await pressButton('Choose meter');
    await selectOption(/Pin meter/);

    expect(await screen.findByText('Wet')).toBeOnTheScreen();
  });

  test('adds a meter', async () => {
    await openKeypad();

    await pressButton('Choose meter');
    await pressButton('Add damp meter');
    await typeText('Make', 'Sample');
    await pressButton('Save and use');

    expect(await screen.findByRole('button', { name: 'Meter: Sample' })).toBeOnTheScreen();
  });
});

describe('the list of readings', () => {
  test('edits a reading', async () => {
    await renderReadings({ readings: [buildReading({ value: 12 })] });

    await pressButton(/^Front wall/);
    await pressButton('Delete last digit');
    await pressKeys('7');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Front wall/ })).toHaveAccessibleName(
      'Front wall, 12.7 %WME, Dry',
    );
  });

  test('restores a removed reading with Undo', async () => {
    await renderReadings({ readings: [buildReading()] });
    await pressButton(/^Front wall/);
    await pressButton('Remove reading');
    await screen.findByText('No readings');

    await pressButton('Undo');

    expect(await screen.findByText('Front wall')).toBeOnTheScreen();
  });

  test('renames every reading of a profile', async () => {
    await renderReadings({
      readings: [buildReading({ heightMm: 150 }), buildReading({ id: 'reading-2', heightMm: 500 })],
    });

    await pressButton('Actions for Front wall');
    await pressButton('Rename location');
    await typeText('Location', 'Bay');
    await pressButton('Save');

    expect(await screen.findAllByRole('button', { name: /^Bay, / })).toHaveLength(2);
  });

  test('offers to place the first location that has no marker', async () => {
    await renderReadings({
      rooms: [buildRoom({ plan: buildPlan({ markers: [buildMarker()] }) })],
      readings: [buildReading(), buildReading({ id: 'reading-2', location: 'Party wall' })],
    });

    expect(await screen.findByRole('button', { name: 'Place pin 2' })).toBeOnTheScreen();
  });

  test('mounts only the first rooms of a large survey', async () => {
    await renderReadings({ rooms: range(20).map((index) => buildRoom({ id: `room-${index}` })) });

    expect(await screen.findAllByRole('button', { name: /^Add reading in/ })).toHaveLength(3);
  });
});
