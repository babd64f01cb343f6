import { expect, test } from '@playwright/test';
import { openApp } from '@/dev/automation/appActions';
import { createSurveySteps } from '@/test/support/browser/surveySteps';

test('a scenario leaves the developer’s own data unchanged', async ({ page }) => {
  await createSurveySteps(page).startSurvey('1 Own Example Road');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText('1 Own Example Road').waitFor();

  await openApp(page, 'sample-data');
  await page.getByRole('button', { name: /DS-0042/ }).waitFor();
  await openApp(page);

  await expect(page.getByText('1 Own Example Road')).toBeVisible();
});

test('a scenario starts without the data of the previous one', async ({ page }) => {
  await openApp(page, 'sample-data');

  await openApp(page, 'first-run');

  await expect(page.getByRole('button', { name: 'Save and start' })).toBeVisible();
});

test('an unknown scenario name lists the scenarios', async ({ page }) => {
  await openApp(page, 'unknown');

  await expect(page.getByRole('button', { name: /^no-signal/ })).toBeVisible();
});
