import { screen } from '@testing-library/react-native';
import { isFileStored } from '@/test/builders/storedDocuments';
import { pressButton, selectOption, typeText } from '@/test/support/editorActions';
import { reopenServices } from '@/test/support/mainTabActions';
import { renderApp } from '@/test/support/renderApp';
import { queuePhoto } from '@/test/support/testImages';

async function renderSetup({ vatAnswer = 'No' } = {}) {
  const app = await renderApp();
  await typeText('Company name', 'Example Damp Ltd');
  await typeText('Engineer name', 'S. Sample');
  if (vatAnswer) await selectOption(vatAnswer);
  return app;
}

async function completeSetup(app) {
  await pressButton('Save and start');
  await screen.findByText('No documents yet');
  const services = await reopenServices(app);
  return { services, ...(await services.profile.getProfile()) };
}

test('explains each required field that is blank', async () => {
  await renderApp();

  await pressButton('Save and start');

  expect(screen.getByText('Enter your company or trading name')).toBeOnTheScreen();
  expect(screen.getByText('Enter the name of the person who signs')).toBeOnTheScreen();
});

test('needs an answer to the VAT question', async () => {
  await renderSetup({ vatAnswer: null });

  await pressButton('Save and start');

  expect(screen.getByText('Choose Yes or No')).toBeOnTheScreen();
});

test('stores contact details without surrounding spaces', async () => {
  const app = await renderSetup();
  await typeText('Address', '1 Sample Street\nYork ');
  await typeText('Phone', ' 07700 900123');
  await typeText('Email', 'office@example.com ');

  const { company } = await completeSetup(app);

  expect(company).toMatchObject({
    address: '1 Sample Street\nYork',
    phone: '07700 900123',
    email: 'office@example.com',
  });
});

test('stores a landline and a mobile number in the phone field', async () => {
  const app = await renderSetup();

  await typeText('Phone', '01632 960123 / 07700 900123');

  expect((await completeSetup(app)).company.phone).toBe('01632 960123 / 07700 900123');
});

test('gives a firm that is not VAT registered a rate of 0', async () => {
  const { company } = await completeSetup(await renderSetup({ vatAnswer: 'No' }));

  expect(company).toMatchObject({ defaultVatRatePercent: 0, showVatNumber: false });
});

test('gives a VAT-registered firm a rate of 20', async () => {
  const { company } = await completeSetup(await renderSetup({ vatAnswer: 'Yes' }));

  expect(company).toMatchObject({ defaultVatRatePercent: 20, showVatNumber: true });
});

test('warns about a doubtful VAT number and still stores it', async () => {
  const app = await renderSetup({ vatAnswer: 'Yes' });

  await typeText('VAT number', 'gb 1234');

  expect(screen.getByText(/A UK VAT number has 9 or 12 digits/)).toBeOnTheScreen();
  expect((await completeSetup(app)).company.vatNumber).toBe('GB 1234');
});

test('starts the trial', async () => {
  const { services } = await completeSetup(await renderSetup());

  expect((await services.settings.getSettings()).trialStartedAt).toBe('2027-01-08T09:00:00.000Z');
});

test('stores a logo from the photo library', async () => {
  const app = await renderSetup();
  await queuePhoto(app.device);
  await pressButton('Add logo');
  await pressButton(/library/i);
  await screen.findByRole('button', { name: 'Remove logo' });

  const { services, company } = await completeSetup(app);

  expect(await isFileStored(services, company.logoPath)).toBe(true);
});

test('stores an accreditation', async () => {
  const app = await renderSetup();
  await pressButton('Add accreditation');
  await typeText('Name', 'Example Association 1234');
  await pressButton('Done');

  const { company } = await completeSetup(app);

  expect(company.accreditations).toEqual([{ name: 'Example Association 1234', badgePath: null }]);
});

test('keeps the typed details when the disk is full', async () => {
  const { device } = await renderSetup();
  device.isDiskFull = true;

  await pressButton('Save and start');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Example Damp Ltd');
});
