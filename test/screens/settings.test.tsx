import { screen } from '@testing-library/react-native';
import {
  pressButton,
  selectOption,
  selectTab,
  toggleSwitch,
  typeText,
} from '@/test/support/editorActions';
import { renderMainTab, reopenServices } from '@/test/support/mainTabActions';

async function openSetting(name, seedData = undefined) {
  const app = await renderMainTab('Settings', seedData);
  await pressButton(name);
  return app;
}

async function saveAndReadProfile(app) {
  await pressButton('Save');
  await screen.findByText('Appearance');
  return (await reopenServices(app)).profile.getProfile();
}

describe('the company profile', () => {
  const openCompanyProfile = () => openSetting(/Example Damp Ltd/);

  test('shows its new name in Settings after a save', async () => {
    await openCompanyProfile();
    await typeText('Company name', 'Sample Surveys');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Sample Surveys/ })).toBeOnTheScreen();
  });

  test('keeps its changes when the user declines to discard them', async () => {
    await openCompanyProfile();
    await typeText('Company name', 'Sample Surveys');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Sample Surveys');
  });

  test('is unchanged after its changes are discarded', async () => {
    await openCompanyProfile();
    await typeText('Company name', 'Sample Surveys');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: /Example Damp Ltd/ })).toBeOnTheScreen();
  });

  test('hides the VAT number', async () => {
    const app = await openCompanyProfile();

    await toggleSwitch('Show VAT number');

    expect((await saveAndReadProfile(app)).company.showVatNumber).toBe(false);
  });

  test('stores a default VAT rate typed with a comma and a percent sign', async () => {
    const app = await openCompanyProfile();

    await typeText('Default VAT rate', '17,5%');

    expect((await saveAndReadProfile(app)).company.defaultVatRatePercent).toBe(17.5);
  });

  test('stores a typed brand colour', async () => {
    const app = await openCompanyProfile();

    await typeText('Colour code', '0b6e75');

    expect((await saveAndReadProfile(app)).company.brandColor).toBe('#0B6E75');
  });
});

test('stores the engineer’s qualification', async () => {
  const app = await openSetting(/S\. Sample/);

  await typeText('Qualification', 'CSRT');

  expect((await saveAndReadProfile(app)).engineer.qualification).toBe('CSRT');
});

describe('wording and terms', () => {
  async function openEditedTemplate() {
    await openSetting(/Wording and terms/, ({ catalog }) =>
      catalog.saveItem({
        kind: 'template',
        value: { id: 'dampCert', wording: 'Our wording.', terms: 'Our terms.' },
      }),
    );
    await pressButton(/Damp certificate/);
  }

  test('are stored for the edited document type', async () => {
    const app = await openSetting(/Wording and terms/);
    await pressButton(/Damp certificate/);
    await typeText('Terms and conditions', 'Payment within 30 days.');

    await pressButton('Save');
    await screen.findByText('Your own wording');

    const { catalog } = await reopenServices(app);
    expect((await catalog.getTemplate('dampCert')).terms).toBe('Payment within 30 days.');
  });

  test('are previewed before they are saved', async () => {
    const { device } = await openSetting(/Wording and terms/);
    await pressButton(/Damp survey/);
    await typeText('Wording', 'Unsaved wording.');

    await pressButton('Preview');
    await screen.findByTestId('pdf-viewer');

    expect(device.printer.jobs[0].html).toContain('Unsaved wording.');
  });

  test('return to the standard text on Reset', async () => {
    await openEditedTemplate();

    await pressButton('Reset');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: /Damp certificate.*Standard wording/ }),
    ).toBeOnTheScreen();
  });

  test('return to the user’s text when Reset is undone', async () => {
    await openEditedTemplate();
    await pressButton('Reset');

    await pressButton('Undo');

    expect(screen.getByLabelText('Terms and conditions')).toHaveDisplayValue('Our terms.');
  });
});

describe('the next reference number', () => {
  async function submitNextNumber(text) {
    await openSetting(/Reference numbers/, ({ settings }) =>
      settings.raiseNextSequenceNumber('dampSurvey', 42),
    );
    await pressButton(/DS-0042/);
    await typeText('Next number', text);
    await pressButton('Save');
  }

  test('can be raised', async () => {
    await submitNextNumber('120');

    expect(await screen.findByText('Next: DS-0120')).toBeOnTheScreen();
  });

  test('cannot be lowered', async () => {
    await submitNextNumber('41');

    expect(screen.getByText('Numbers only go up. Enter 42 or more')).toBeOnTheScreen();
  });
});

test('keeps the dark appearance after a relaunch', async () => {
  const { relaunchApp } = await renderMainTab('Settings');
  await selectOption('Dark');

  await relaunchApp();
  await selectTab('Settings');

  expect(await screen.findByText('Appearance')).toHaveStyle({ color: '#EDF1F7' });
});

test('says that records stay on the device and are not used for advertising', async () => {
  await openSetting(/Privacy/);

  expect(await screen.findByText('Your records stay on this device')).toBeOnTheScreen();
  expect(screen.getByText(/never used for advertising/)).toBeOnTheScreen();
});
