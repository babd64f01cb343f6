import { expect, test } from '@playwright/test';
import { chooseFiles, downloadFile, drawSignature, openApp } from '@/dev/automation/appActions';
import { createControlSteps } from '@/dev/automation/controlSteps';
import { createPhotoFile } from '@/dev/automation/createPhotoFile';
import { readPdfPages } from '@/test/support/browser/readPdfText';

test('takes a damp survey from first run to a shared PDF, across a reload', async ({ page }) => {
  const { fillFields, getControl, pressButton, selectOption, selectTab, toggleCheckbox } =
    createControlSteps(page);

  await test.step('set up the company', async () => {
    await openApp(page);
    await fillFields({
      'Company name': 'Example Damp & Timber Ltd',
      'Engineer name': 'Łukasz Sample',
    });
    await selectOption('No');
    await pressButton('Save and start');
  });

  await test.step('enter the property', async () => {
    await pressButton('New');
    await pressButton(/Damp survey/);
    await fillFields({
      Address: 'Tŷ Gwyn',
      Town: 'Bangor',
      Postcode: 'll572dg',
      'Customer name': 'Mrs J. Example',
    });
  });

  await test.step('record a room, a reading, findings and a photo', async () => {
    await selectTab('Rooms');
    await pressButton('Add room');
    await selectOption('Living room');
    await fillFields({ Width: '4.2', Length: '3,4' });
    await pressButton('Save room');

    await selectTab('Readings');
    await pressButton('Add reading in Living room');
    await fillFields({ Location: 'Front wall' });
    for (const name of ['2', '6', 'Decimal point', '5', 'Done']) await pressButton(name);

    await selectTab('Findings');
    await toggleCheckbox('Rising damp');
    await fillFields({ Findings: 'Plaster is <b>blown</b> & salty.' });

    await selectTab('Photos');
    await chooseFiles(getControl('button', 'From library'), await createPhotoFile());
    await expect(getControl('button', /^Photo 1/)).toBeVisible();
  });

  await test.step('resume after a reload', async () => {
    await openApp(page);
    await pressButton('Resume');
  });

  await test.step('sign and issue', async () => {
    await selectTab('Signatures');
    await pressButton('Sign as engineer');
    await drawSignature(page);
    await pressButton('Accept');
    await pressButton('Issue');
    await pressButton('Issue now');
    await expect(page.getByText('DS-0001 issued')).toBeVisible();
  });

  const pdf = await downloadFile(getControl('button', 'Share'));
  const pageTexts = await readPdfPages(pdf.bytes);

  expect(pdf.name).toBe('Damp survey DS-0001.pdf');
  for (const expectedText of [
    'Example Damp & Timber Ltd',
    'Tŷ Gwyn, Bangor LL57 2DG',
    'Łukasz Sample',
    'Plaster is <b>blown</b> & salty.',
    '14.3 m²',
    '26.5 %WME',
    'Photo 1',
  ]) {
    expect(pageTexts.join(' ')).toContain(expectedText);
  }
  for (const [index, pageText] of pageTexts.entries()) {
    expect(pageText).toContain('DS-0001');
    expect(pageText).toContain(`Page ${index + 1} of ${pageTexts.length}`);
    expect(pageText).not.toContain('DRAFT');
  }
});
