import { expect, test, type Page } from '@playwright/test';

import { chooseFiles, downloadFile, openApp } from '@/dev/automation/appActions';

function findButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function createBackup(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await findButton(page, /Backup and restore/).click();
  await findButton(page, 'Backup now').click();
  await page.getByRole('checkbox', { name: 'I’ve saved this code' }).click();
  const groups = await page
    .getByRole('dialog')
    .getByText(/^[0-9A-Z]{4}$/)
    .allTextContents();
  await findButton(page, 'Continue').click();
  const { path } = await downloadFile(findButton(page, 'Save to a folder'));
  await findButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Documents' }).click();
  return { path, recoveryCode: groups.join(' ').toLowerCase() };
}

async function downloadIssuedPdf(page: Page) {
  await findButton(page, /DS-0041/).click();
  await findButton(page, 'View PDF').click();
  return (await downloadFile(findButton(page, 'Share'))).bytes;
}

test('a second install shares the same issued PDF after a restore', async ({ page, browser }) => {
  await openApp(page, 'sample-data');
  const { path, recoveryCode } = await createBackup(page);
  const expectedPdf = await downloadIssuedPdf(page);

  const secondPage = await browser.newPage();
  await openApp(secondPage);
  await findButton(secondPage, 'Restore').click();
  await chooseFiles(findButton(secondPage, 'Choose backup file'), path);
  await secondPage.getByLabel('Recovery code').fill(recoveryCode);
  await findButton(secondPage, 'Open backup').click();
  await findButton(secondPage, 'Restore this backup').click();
  await findButton(secondPage, 'Done').click();

  expect((await downloadIssuedPdf(secondPage)).equals(expectedPdf)).toBe(true);
  await secondPage.close();
});
