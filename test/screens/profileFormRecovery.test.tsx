import { screen, waitFor } from '@testing-library/react-native';
import { isFileStored } from '@/test/builders/storedDocuments';
import { pressButton, selectOption, typeText } from '@/test/support/editorActions';
import { renderMainTab, reopenServices } from '@/test/support/mainTabActions';
import { renderApp } from '@/test/support/renderApp';
import { queuePhoto } from '@/test/support/testImages';

async function renderSetup() {
  const app = await renderApp();
  await typeText('Company name', 'Example Damp Ltd');
  await typeText('Engineer name', 'S. Sample');
  await selectOption('No');
  return app;
}

async function relaunchBehindCamera({ device, relaunchApp }, buttonName) {
  device.imagePicker.isNextPickInterrupted = true;
  await pressButton(buttonName);
  await pressButton('Take photo');
  await waitFor(() => expect(device.imagePicker.isNextPickInterrupted).toBe(false));
  await relaunchApp();
  await screen.findByText(/details were recovered/);
}

test('keeps the text of company setup when Android kills the app behind the camera', async () => {
  await relaunchBehindCamera(await renderSetup(), 'Add logo');

  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Example Damp Ltd');
  expect(screen.getByLabelText('Engineer name')).toHaveDisplayValue('S. Sample');
});

test('adds the photo of the interrupted camera as the logo', async () => {
  const app = await renderSetup();
  await queuePhoto(app.device);

  await relaunchBehindCamera(app, 'Add logo');

  expect(screen.getByLabelText('Your logo')).toBeOnTheScreen();
});

test('keeps an unsaved logo and a new accreditation behind the badge camera', async () => {
  const app = await renderSetup();
  await queuePhoto(app.device);
  await pressButton('Add logo');
  await pressButton('From library');
  await screen.findByRole('button', { name: 'Remove logo' });
  await pressButton('Add accreditation');
  await typeText('Name', 'Example Association');

  await relaunchBehindCamera(app, 'Add badge');
  await pressButton('Save and start');

  await screen.findByText('No documents yet');
  const services = await reopenServices(app);
  const { company } = await services.profile.getProfile();
  expect(company.accreditations).toMatchObject([{ name: 'Example Association' }]);
  expect(await isFileStored(services, company.logoPath)).toBe(true);
});

test('reopens the company profile with its unsaved text', async () => {
  const app = await renderMainTab('Settings');
  await pressButton(/Logo, VAT and accreditations/);
  await typeText('Company name', 'Renamed Damp Ltd');

  await relaunchBehindCamera(app, 'Add logo');

  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Renamed Damp Ltd');
});

test('keeps no form after a pick that returns', async () => {
  const app = await renderSetup();
  await queuePhoto(app.device);

  await pressButton('Add logo');
  await pressButton('Take photo');

  await screen.findByRole('button', { name: 'Remove logo' });
  const { media } = await reopenServices(app);
  expect(await media.recoverProfileForm()).toBeNull();
});
