import type { Page } from '@playwright/test';
import { createControlSteps } from '@/dev/automation/controlSteps';
import { createPlanTouch, selectTool } from '@/dev/automation/planActions';

/** Returns the steps with which a surveyor draws rooms on `page`, all by touch. */
export function createPlanSteps(page: Page) {
  const { fillFields, getControl } = createControlSteps(page);
  const tapButton = (name: string | RegExp) => getControl('button', name).tap();
  let roomCount = 0;

  /** Adds a rectangular room from the Rooms tab, which opens it in the plan editor. */
  async function startRoom(name: string, [widthM, lengthM]: number[], storeyName?: string) {
    await tapButton('Draw/edit plan');
    if (roomCount > 0) {
      await page.getByRole('dialog').getByRole('button', { name: 'Add room' }).tap();
    }
    if (storeyName) {
      await tapButton(/^Floor/);
      await getControl('radio', storeyName).tap();
    }
    await fillFields({ 'Room name': name, Width: String(widthM), Length: String(lengthM) });
    await tapButton('Save room');
    await page.getByLabel(`Drawing of ${name}`).waitFor();
    roomCount += 1;
    return createRoomTouch(widthM);
  }

  async function addProjection(wallName: string, label: string, [widthM, depthM]: number[]) {
    await tapButton(new RegExp(`^${wallName}`));
    await tapButton(label);
    await fillFields({ Width: String(widthM), Depth: String(depthM) });
    await tapButton('Add to wall');
  }

  /** Returns the steps on the open room, whose walls span `widthM` across. */
  function createRoomTouch(widthM: number) {
    const { tapAt, dragBetween } = createPlanTouch(page, widthM);
    return {
      async addItems(toolName: string, ...points: number[][]) {
        for (const point of points) {
          await selectTool(page, toolName);
          await tapAt(point);
        }
      },
      async dragDampSegment(from: number[], to: number[]) {
        await selectTool(page, 'Damp');
        await dragBetween(from, to);
      },
      async addReading(point: number[], valueText: string) {
        await selectTool(page, 'Reading');
        await tapAt(point);
        for (const name of [...valueText, 'Done']) await tapButton(name);
      },
    };
  }

  return { addProjection, createRoomTouch, startRoom, tapButton };
}
