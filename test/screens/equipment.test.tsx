import { fireEvent, screen } from '@testing-library/react-native';
import { buildEquipment } from '@/test/builders/catalogBuilders';
import { storeDraft } from '@/test/builders/storedDocuments';
import {
  openDocument,
  pressButton,
  selectOption,
  selectTab,
  typeText,
} from '@/test/support/editorActions';
import { renderMainTab, reopenServices } from '@/test/support/mainTabActions';

function storeEquipment(services, overrides) {
  return services.catalog.saveItem({ kind: 'equipment', value: buildEquipment(overrides) });
}

function renderEquipmentList(overrides = {}) {
  return renderMainTab('Equipment', (services) => storeEquipment(services, overrides));
}

async function renderReadingsTab({ meter = {}, draft = {} } = {}) {
  await renderMainTab('Documents', async (services) => {
    await storeDraft(services, draft);
    await storeEquipment(services, meter);
  });
  await openDocument('DS-0001');
  await selectTab('Readings');
}

async function saveAndReadEquipment(app) {
  await pressButton('Save');
  await screen.findByText('Damp meters');
  const [equipment] = await (await reopenServices(app)).catalog.listItems('equipment');
  return equipment;
}

describe('the Equipment tab', () => {
  test('adds a meter with its calibration', async () => {
    const app = await renderMainTab('Equipment');
    await pressButton('Add');
    await typeText('Make', 'Example ');
    await typeText('Model', 'P200');
    await typeText('Serial number', '40417');
    await pressButton('Calibration date');
    await fireEvent.changeText(screen.getByTestId('date-picker'), '2026-06-03');
    await typeText('Certificate reference', 'CAL-7');

    expect(await saveAndReadEquipment(app)).toMatchObject({
      kind: 'dampMeter',
      make: 'Example',
      model: 'P200',
      serial: '40417',
      calibrationDate: '2026-06-03',
      calibrationCertRef: 'CAL-7',
    });
  });

  test('fills the relative thresholds from a preset', async () => {
    const app = await renderEquipmentList();
    await pressButton(/Example Pin meter/);

    await selectOption('Tramex style');

    expect((await saveAndReadEquipment(app)).relativeThresholds).toEqual({
      atRiskFrom: 36,
      wetFrom: 52,
    });
  });

  test('refuses a wet threshold below the at-risk threshold', async () => {
    await renderEquipmentList();
    await pressButton(/Example Pin meter/);
    await typeText('%WME wet from', '15');

    await pressButton('Save');

    expect(screen.getByText('Enter more than 17')).toBeOnTheScreen();
  });

  test('warns about calibration older than 12 months', async () => {
    await renderEquipmentList({ calibrationDate: '2026-01-07' });

    expect(await screen.findByText('Calibration overdue')).toBeOnTheScreen();
  });

  test('undoes archiving', async () => {
    await renderEquipmentList();
    await pressButton(/Example Pin meter/);
    await pressButton('Archive');
    await screen.findByRole('heading', { name: 'Archived' });

    await pressButton('Undo');

    expect(await screen.findByText('Damp meters')).toBeOnTheScreen();
  });
});

describe('the meter of a draft', () => {
  test('can be one whose calibration is overdue', async () => {
    await renderReadingsTab({ meter: { calibrationDate: '2025-01-01' } });
    await pressButton(/Choose a damp meter/);

    await selectOption(/Calibration overdue/);

    expect(await screen.findByRole('button', { name: /Example Pin meter/ })).toBeOnTheScreen();
  });

  test('cannot be an archived one', async () => {
    await renderReadingsTab({ meter: { archived: true } });

    await pressButton(/Choose a damp meter/);

    expect(await screen.findByText('No damp meters yet')).toBeOnTheScreen();
  });

  test('can be added from the picker', async () => {
    await renderReadingsTab();
    await pressButton(/Choose a damp meter/);
    await pressButton('Add damp meter');
    await typeText('Make', 'Sample Scanner');

    await pressButton('Save and use');

    expect(await screen.findByRole('button', { name: /Sample Scanner/ })).toBeOnTheScreen();
  });

  test('keeps its earlier details until it is refreshed', async () => {
    await renderReadingsTab({
      meter: { calibrationDate: '2027-01-04' },
      draft: { meterId: 'meter-1', equipment: [buildEquipment({ calibrationDate: '2026-06-03' })] },
    });
    expect(await screen.findByText(/calibrated 3 Jun 2026/)).toBeOnTheScreen();

    await pressButton('Refresh');

    expect(await screen.findByText(/calibrated 4 Jan 2027/)).toBeOnTheScreen();
  });
});

test('asks before leaving a form whose only change is invalid text in a blank number field', async () => {
  await renderEquipmentList({ model: 'Probe 9', relativeThresholds: null });
  await pressButton(/Probe 9/);
  await typeText('Relative wet from', '2000');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
