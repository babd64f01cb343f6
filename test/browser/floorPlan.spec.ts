import { expect, test } from '@playwright/test';
import { downloadFile, waitForPdfPreview } from '@/dev/automation/appActions';
import { createControlSteps } from '@/dev/automation/controlSteps';
import {
  createPlanTouch,
  installCommitCounter,
  measureWalls,
  selectTool,
} from '@/dev/automation/planActions';
import { startTouchDrag } from '@/dev/automation/startTouchDrag';
import { readPdfText } from '@/test/support/browser/readPdfText';
import { createSurveySteps } from '@/test/support/browser/surveySteps';

async function addRoom(page, name, { storey = null, lengths = {} } = {}) {
  const { fillFields, getControl } = createControlSteps(page);
  await getControl('button', 'Add room').tap();
  await getControl('radio', name).tap();
  if (storey) {
    await getControl('button', /^Floor/).tap();
    await getControl('radio', storey).tap();
  }
  await fillFields(lengths);
  await getControl('button', 'Save room').tap();
}

async function openPlanEditor(page, roomName) {
  const { getControl } = createControlSteps(page);
  await getControl('button', 'Draw/edit plan').tap();
  await page.getByRole('dialog').getByRole('button', { name: roomName }).tap();
}

async function openRectangularPlan(page) {
  await createSurveySteps(page).startSurvey('14 Example Terrace');
  await page.getByRole('tab', { name: 'Rooms' }).tap();
  await addRoom(page, 'Living room', { lengths: { Width: '4', Length: '3' } });
  await openPlanEditor(page, 'Living room');
  return createPlanTouch(page, 4);
}

test('drags walls, a door and a room, draws corner by corner, and prints the result', async ({
  page,
}) => {
  test.slow();
  const { getControl } = createControlSteps(page);

  await test.step('shape the living room and mark its damp', async () => {
    const { tapAt, dragBetween } = await openRectangularPlan(page);
    await dragBetween([1, 3], [1, 3.5]);
    await expect(page.getByText('14.0 m² · perimeter 15.0 m')).toBeVisible();

    await selectTool(page, 'Door');
    await tapAt([2, 3.5]);
    await dragBetween([2, 3.45], [3, 3.45]);
    await expect(getControl('textbox', 'From right')).toHaveValue('0.6');

    await selectTool(page, 'Window');
    await tapAt([0, 1.75]);
    await expect(getControl('textbox', 'Window width')).toHaveValue('1.2');

    await selectTool(page, 'Damp');
    await dragBetween([0, 0], [2.35, 0.1]);
    await expect(getControl('textbox', 'Damp length')).toHaveValue('2.35');

    await selectTool(page, 'Reading');
    await tapAt([2.2, 0.6]);
    for (const name of ['2', '8', 'Done']) await getControl('button', name).tap();
    await getControl('button', 'Save').tap();
  });

  await test.step('rotate the kitchen and drag it beneath the living room', async () => {
    await addRoom(page, 'Kitchen', { lengths: { Width: '2', Length: '3' } });
    await getControl('button', 'Arrange Ground floor').tap();
    await createPlanTouch(page, 6).tapAt([5, 1.5]);
    await getControl('button', 'Rotate').tap();
    await createPlanTouch(page, 7).dragBetween([5.5, 1], [1.65, 4.65]);

    await expect(getControl('textbox', 'From left')).toHaveValue('0');
    await expect(getControl('textbox', 'From top')).toHaveValue('3.5');
    await getControl('button', 'Save').tap();
  });

  await test.step('draw the bedroom corner by corner, then type its lengths', async () => {
    await addRoom(page, 'Bedroom', { storey: 'First floor' });
    await openPlanEditor(page, 'Bedroom');
    await getControl('button', 'Draw walls').tap();
    for (const [x, y] of [
      [90, 280],
      [290, 284],
      [286, 450],
      [94, 446],
      [93, 284],
    ]) {
      await measureWalls(page);
      await page.touchscreen.tap(x, y);
    }
    await getControl('button', /^Wall A/).tap();
    await getControl('textbox', 'Wall A length').fill('3.6');
    await getControl('button', /^Wall B/).tap();
    await getControl('textbox', 'Wall B length').fill('3');

    await expect(page.getByText('10.8 m² · perimeter 13.2 m')).toBeVisible();
    await getControl('button', 'Save').tap();
  });

  await getControl('button', 'Preview PDF').tap();
  await waitForPdfPreview(page);
  const pdfText = await readPdfText((await downloadFile(getControl('button', 'Share'))).bytes);

  for (const expectedText of [
    'Ground floor plan',
    'Living room 14.0 m²',
    'Kitchen 6.0 m²',
    'Damp area',
    '2.35 m',
    'First floor plan',
    'Bedroom 10.8 m²',
    'A: 3.60 m',
  ]) {
    expect(pdfText).toContain(expectedText);
  }
});

test('moves a dragged wall without a React commit', async ({ page }) => {
  const getCommitCount = await installCommitCounter(page);
  const { convertPoints } = await openRectangularPlan(page);
  const [start, end] = await convertPoints([
    [0.75, 2.9],
    [0.75, 1.9],
  ]);
  // A label that slid under the mouse pointer would commit its hover state.
  await page.mouse.move(0, 0);
  await measureWalls(page);
  const initialCommitCount = await getCommitCount();

  await startTouchDrag(page, [start, end]);

  const { width, height } = await measureWalls(page);
  expect(height / width).toBeCloseTo(0.5);
  expect(initialCommitCount).toBeGreaterThan(0);
  expect(await getCommitCount()).toBe(initialCommitCount);
});

test('zooms without editing when a pinch starts on two walls', async ({ page }) => {
  const { getControl } = createControlSteps(page);
  const { convertPoints } = await openRectangularPlan(page);
  const initialWalls = await measureWalls(page);
  const [leftStart, rightStart, leftEnd, rightEnd] = await convertPoints([
    [0.1, 0.6],
    [3.9, 0.6],
    [1.2, 0.6],
    [2.8, 0.6],
  ]);

  const endDrag = await startTouchDrag(page, [leftStart, leftEnd], [rightStart, rightEnd]);
  await endDrag();

  expect((await measureWalls(page)).width).toBeLessThan(initialWalls.width * 0.7);
  await expect(getControl('button', 'Undo')).toBeDisabled();
});
