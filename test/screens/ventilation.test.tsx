import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildEquipment } from '@/test/builders/catalogBuilders';
import { buildAirflowReading, buildFan } from '@/test/builders/documentBuilders';
import { storeDraft } from '@/test/builders/storedDocuments';
import {
  openDocument,
  pressButton,
  renderIssuedDocument,
  renderTab,
  selectOption,
  selectTab,
  typeText,
} from '@/test/support/editorActions';
import { renderApp } from '@/test/support/renderApp';

function renderCertificate(fans = [], renderDocument = undefined) {
  return renderTab('Ventilation', { type: 'ventCert', fans }, renderDocument);
}

async function startBathroomFan() {
  await pressButton('Add fan');
  await selectOption('Bathroom');
}

test('fills in the required rate from the room and the system', async () => {
  await renderCertificate();

  await startBathroomFan();
  await pressButton('System');
  await selectOption('Continuous (dMEV)');

  expect(await screen.findByLabelText('Required on boost')).toHaveDisplayValue('8');
});

test('passes 54 m³/h against 15 l/s', async () => {
  await renderCertificate();

  await startBathroomFan();
  await selectOption('m³/h');
  await typeText('Measured', '54');
  await pressButton('Save fan');

  expect(await screen.findByRole('button', { name: /Pass.*15\.0 l\/s/ })).toBeOnTheScreen();
});

test('is incomplete while a measurement is blank', async () => {
  await renderCertificate([buildFan()]);

  await startBathroomFan();
  await pressButton('Save fan');

  expect(await screen.findByText('Overall result: Incomplete')).toBeOnTheScreen();
});

test('fails a continuous system against the rate of the dwelling', async () => {
  const airflowReadings = [buildAirflowReading({ backgroundLps: 19 })];
  await renderCertificate([buildFan({ system: 'continuous', airflowReadings })]);

  await typeText('Bedrooms', '2');
  await typeText('Floor area', '70');

  expect(screen.getByLabelText('Whole-dwelling rate')).toHaveDisplayValue('25');
  expect(screen.getByText('Overall result: Fail')).toBeOnTheScreen();
});

test('adds a supply terminal to a heat recovery unit', async () => {
  await renderCertificate([buildFan({ location: 'Loft', system: 'heatRecovery' })]);

  await pressButton(/Loft/);
  await pressButton('Add terminal');
  await fireEvent.press(screen.getAllByRole('radio', { name: 'Supply' })[1]);
  await selectOption('Bedroom 1');
  await pressButton('Save fan');

  expect(await screen.findByText('Bedroom 1 · supply')).toBeOnTheScreen();
});

test('brings a removed terminal back with Undo', async () => {
  const airflowReadings = [
    buildAirflowReading({ location: 'En suite' }),
    buildAirflowReading({ id: 'airflow-2' }),
  ];
  await renderCertificate([
    buildFan({ location: 'Loft', system: 'centralExtract', airflowReadings }),
  ]);
  await pressButton(/Loft/);
  await pressButton('Remove terminal 1');

  await pressButton('Undo');

  expect(screen.getAllByLabelText('Terminal name')[0]).toHaveDisplayValue('En suite');
});

test('fails the certificate on a failed installation check', async () => {
  await renderCertificate([buildFan()]);

  await fireEvent.press(
    within(await screen.findByLabelText('Noise')).getByRole('radio', { name: 'Fail' }),
  );

  expect(screen.getByText('Overall result: Fail')).toBeOnTheScreen();
});

test('copies the make and model of a fan from Equipment', async () => {
  await renderApp({
    async seedData(services) {
      await storeDraft(services, { type: 'ventCert' });
      await services.catalog.saveItem({
        kind: 'equipment',
        value: buildEquipment({ kind: 'fan', model: 'Axial 100' }),
      });
    },
  });
  await openDocument('VC-0001');
  await selectTab('Ventilation');

  await pressButton('Add fan');
  await pressButton('From Equipment');
  await selectOption(/Axial 100/);
  await pressButton('Save fan');

  expect(await screen.findByText('Example Axial 100')).toBeOnTheScreen();
});

test('records a fan test among the readings of a survey', async () => {
  await renderTab('Readings');

  await startBathroomFan();
  await typeText('Measured', '4');
  await pressButton('Save fan');

  expect(await screen.findByRole('button', { name: /Bathroom.*Fail/ })).toBeOnTheScreen();
});

test('shows the fans of an issued certificate as text', async () => {
  await renderCertificate([buildFan()], renderIssuedDocument);

  expect(await screen.findByText('Bathroom')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Bathroom|Add fan/ })).toBeNull();
});

test('starts the first fan of an installation as new', async () => {
  await renderCertificate();

  await pressButton('Purpose');
  await selectOption('Installation');
  await pressButton('Add fan');

  expect(await screen.findByRole('radio', { name: 'New' })).toBeChecked();
});
