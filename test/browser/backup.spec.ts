import { expect, test, type Page } from '@playwright/test';
import { downloadFile, openApp, restoreBackup } from '@/dev/automation/appActions';
import { createControlSteps } from '@/dev/automation/controlSteps';

async function createBackup(page: Page) {
  const { getControl, pressButton, selectTab, toggleCheckbox } = createControlSteps(page);
  await selectTab('Settings');
  await pressButton(/Backup and restore/);
  await pressButton('Backup now');
  await toggleCheckbox('I’ve saved this code');
  const groups = await page
    .getByRole('dialog')
    .getByText(/^[0-9A-Z]{4}$/)
    .allTextContents();
  await pressButton('Continue');
  const { path } = await downloadFile(getControl('button', 'Save to a folder'));
  await pressButton('Back');
  await selectTab('Documents');
  return { path, recoveryCode: groups.join(' ').toLowerCase() };
}

async function downloadIssuedPdf(page: Page) {
  const { getControl, pressButton } = createControlSteps(page);
  await pressButton(/DS-0041/);
  await pressButton('View PDF');
  return (await downloadFile(getControl('button', 'Share'))).bytes;
}

test('a second install shares the same issued PDF after a restore', async ({ page, browser }) => {
  await openApp(page, 'sample-data');
  const { path, recoveryCode } = await createBackup(page);
  const expectedPdf = await downloadIssuedPdf(page);

  const secondPage = await browser.newPage();
  await openApp(secondPage);
  await restoreBackup(secondPage, path, recoveryCode);

  expect((await downloadIssuedPdf(secondPage)).equals(expectedPdf)).toBe(true);
  await secondPage.close();
});
