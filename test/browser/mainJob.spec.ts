import { expect, test } from '@playwright/test';
import { chooseFiles, downloadFile, drawSignature, openApp } from '@/dev/automation/appActions';
import { createPhotoFile } from '@/dev/automation/createPhotoFile';
import { readPdfPages } from './readPdfText';

test('takes a damp survey from first run to a shared PDF, across a reload', async ({ page }) => {
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getField = (name) => page.getByRole('textbox', { name, exact: true });
  const selectTab = (name) => page.getByRole('tab', { name, exact: true }).click();

  await test.step('set up the company', async () => {
    await openApp(page);
    await getField('Company name').fill('Example Damp & Timber Ltd');
    await getField('Engineer name').fill('Łukasz Sample');
    await page.getByRole('radio', { name: 'No', exact: true }).click();
    await getButton('Save and start').click();
  });

  await test.step('enter the property', async () => {
    await getButton('New').click();
    await getButton(/Damp survey/).click();
    await getField('Address').fill('Tŷ Gwyn');
    await getField('Town').fill('Bangor');
    await getField('Postcode').fill('ll572dg');
    await getField('Customer name').fill('Mrs J. Example');
  });

  await test.step('record a room, a reading, findings and a photo', async () => {
    await selectTab('Rooms');
    await getButton('Add room').click();
    await page.getByRole('radio', { name: 'Living room' }).click();
    await getField('Width').fill('4.2');
    await getField('Length').fill('3,4');
    await getButton('Save room').click();

    await selectTab('Readings');
    await getButton('Add reading in Living room').click();
    await getField('Location').fill('Front wall');
    for (const name of ['2', '6', 'Decimal point', '5', 'Done']) await getButton(name).click();

    await selectTab('Findings');
    await page.getByRole('checkbox', { name: 'Rising damp' }).click();
    await getField('Findings').fill('Plaster is <b>blown</b> & salty.');

    await selectTab('Photos');
    await chooseFiles(getButton('From library'), await createPhotoFile());
    await expect(getButton(/^Photo 1/)).toBeVisible();
  });

  await test.step('resume after a reload', async () => {
    await openApp(page);
    await getButton('Resume').click();
  });

  await test.step('sign and issue', async () => {
    await selectTab('Signatures');
    await getButton('Sign as engineer').click();
    await drawSignature(page);
    await getButton('Accept').click();
    await getButton('Issue').click();
    await getButton('Issue now').click();
    await expect(page.getByText('DS-0001 issued')).toBeVisible();
  });

  const pdf = await downloadFile(getButton('Share'));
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
