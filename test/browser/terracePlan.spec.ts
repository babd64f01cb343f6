import { expect, test } from '@playwright/test';
import { downloadFile, waitForPdfPreview } from '@/dev/automation/appActions';
import { createPlanTouch } from '@/dev/automation/planActions';
import { createPlanSteps } from '@/test/support/browser/planSteps';
import { readPdfText } from '@/test/support/browser/readPdfText';
import { createSurveySteps } from '@/test/support/browser/surveySteps';

// The house is that of dev/samples/jobs/terraceRooms.ts. Points are in metres from the top left.
test('draws the two-storey terrace of the sample survey by touch, and prints it', async ({
  page,
}) => {
  test.slow();
  const plan = createPlanSteps(page);
  await createSurveySteps(page).startSurvey('14 Example Terrace');
  await page.getByRole('tab', { name: 'Rooms' }).tap();

  await test.step('draw the living room with its damp bay', async () => {
    await plan.startRoom('Living room', [4.2, 3.4]);
    await plan.addProjection('Wall D', 'Bay', [2.4, 0.7]);
    const room = plan.createRoomTouch(4.9);
    const bayWalls = [
      [0.35, 0.8],
      [0.35, 2.6],
      [0, 1.7],
    ];
    await room.addItems('Damp', ...bayWalls, [0.7, 0.25], [0.7, 3.15]);
    await room.dragDampSegment([1.9, 0], [0.7, 0]);
    await room.addReading([0.6, 1.7], '38');
    await room.addReading([2, 0.55], '19');
    await room.addItems('Door', [4.2, 3.4]);
    await room.addItems('Window', ...bayWalls);
    await plan.tapButton('Save');
  });

  await test.step('draw the dining room with its chimney breast', async () => {
    const room = await plan.startRoom('Dining room', [3.8, 3.4]);
    await plan.addProjection('Wall A', 'Chimney breast', [1.4, 0.35]);
    await room.addItems('Window', [3.8, 0.8]);
    await room.addItems('Door', [0.7, 3.4]);
    await plan.tapButton('Flip door swing');
    await room.addItems('Damp', [1.9, 0.8]);
    await room.addReading([2.6, 0.8], '31');
    await plan.tapButton('Save');
  });

  await test.step('draw the kitchen and the hall', async () => {
    const kitchen = await plan.startRoom('Kitchen', [3.2, 3]);
    await kitchen.addItems('Door', [3.2, 2.3], [0, 2.4]);
    await kitchen.addItems('Window', [1.3, 0]);
    await plan.tapButton('Save');

    const hall = await plan.startRoom('Hall', [8, 1.2]);
    await hall.addItems('Door', [0, 0.6]);
    await plan.tapButton('Save');
  });

  await test.step('draw the first floor', async () => {
    const frontBedroom = await plan.startRoom('Front bedroom', [4.2, 4.6], 'First floor');
    await frontBedroom.addItems('Door', [4.2, 4]);
    await frontBedroom.addItems('Window', [0, 1.7], [0, 3.7]);
    await plan.tapButton('Save');

    const backBedroom = await plan.startRoom('Back bedroom', [3.8, 3.4]);
    await backBedroom.addItems('Door', [0.7, 3.4]);
    await backBedroom.addItems('Window', [3.8, 0.8]);
    await plan.tapButton('Save');

    await plan.startRoom('Landing', [3.8, 1.2]);
    await plan.tapButton('Save');

    const bathroom = await plan.startRoom('Bathroom', [3.2, 3]);
    await bathroom.addItems('Door', [0, 2.4]);
    await bathroom.addItems('Window', [3.2, 1.45]);
    await plan.tapButton('Save');
  });

  for (const storeyName of ['Ground floor', 'First floor']) {
    await test.step(`drag the rear room of the ${storeyName} until it snaps`, async () => {
      await page.getByRole('radio', { name: storeyName }).tap();
      await plan.tapButton(`Arrange ${storeyName}`);
      await createPlanTouch(page, 11.2).dragBetween([9.6, 1.5], [9.6, 3]);

      await expect(page.getByRole('textbox', { name: 'From top' })).toHaveValue('1.6');
      await plan.tapButton('Save');
    });
  }

  await plan.tapButton('Preview PDF');
  await waitForPdfPreview(page);
  const { bytes } = await downloadFile(page.getByRole('button', { name: 'Share' }));
  const pdfText = await readPdfText(bytes);

  for (const expectedText of [
    'Ground floor plan',
    'Living room 15.5 m²',
    'Dining room 12.4 m²',
    'Damp along 5.24 m of wall',
    '38.0 %WME Wet',
    'First floor plan',
    'Front bedroom 19.3 m²',
  ]) {
    expect(pdfText).toContain(expectedText);
  }
});
