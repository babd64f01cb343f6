import { expect, test } from '@playwright/test';
import { chooseFiles, dragAcross, openApp } from '@/dev/automation/appActions';
import { createPhotoFile } from '@/dev/automation/createPhotoFile';
import { createSurveySteps } from '@/test/support/browser/surveySteps';

test.beforeEach(async ({ page }) => {
  await createSurveySteps(page).startSurvey('1 Example Road');
  await page.getByRole('tab', { name: 'Photos' }).click();
  await chooseFiles(page.getByRole('button', { name: 'From library' }), [
    await createPhotoFile('front.jpg'),
    await createPhotoFile('rear.jpg'),
  ]);
  await page.getByText('2 photos added').waitFor();
});

test('an imported photo still loads after a reload', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Resume' }).click();
  await page.getByRole('tab', { name: 'Photos' }).click();

  await expect(page.getByRole('button', { name: 'Photo 2' }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    480,
  );
});

test('a swipe shows the next photo', async ({ page }) => {
  await page.getByRole('button', { name: 'Photo 1' }).click();

  await dragAcross(page.getByRole('img', { name: 'Photo', exact: true }), [
    { x: 0.8, y: 0.5 },
    { x: 0.2, y: 0.5 },
  ]);

  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
});

test('an arrow drawn by touch reaches the printer at the same coordinates', async ({ page }) => {
  await page.getByRole('button', { name: 'Photo 1' }).click();
  await page.getByRole('button', { name: 'Mark', exact: true }).click();

  await dragAcross(page.getByRole('img', { name: 'Photo with 0 marks' }), [
    { x: 0.2, y: 0.2 },
    { x: 0.6, y: 0.5 },
  ]);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  const printRequest = page.waitForRequest('**/print');
  await page.getByRole('button', { name: 'Preview PDF' }).click();

  expect((await printRequest).postDataJSON().html).toContain('M400 300L1200 750');
});
