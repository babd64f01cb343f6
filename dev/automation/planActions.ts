import type { Point } from '@/domain/primitives';
import { expect, type Page } from '@playwright/test';
import { startTouchDrag } from './startTouchDrag';

const STABLE_FRAME_COUNT = 20;

interface PlanTouch {
  convertPoints(points: number[][]): Promise<Point[]>;
  tapAt(point: number[]): Promise<void>;
  dragBetween(from: number[], to: number[]): Promise<void>;
}

/** Returns the page rectangle of the walls' centre lines, once the viewport has stopped moving. */
export function measureWalls(page: Page): Promise<Point & { width: number; height: number }> {
  const wallLayer = page.getByTestId('plan-layer-walls').first();
  return wallLayer.evaluate(async (path: SVGPathElement, frameCount) => {
    for (let stableCount = 0; stableCount < frameCount;) {
      const pathData = path.getAttribute('d');
      await new Promise(requestAnimationFrame);
      stableCount = pathData === path.getAttribute('d') ? stableCount + 1 : 0;
    }
    const { x, y, width, height } = path.getBBox();
    const { left, top } = path.ownerSVGElement!.getBoundingClientRect();
    return { x: x + left, y: y + top, width, height };
  }, STABLE_FRAME_COUNT);
}

/** Returns touch actions in metres from the top left of the walls, which span `widthM` across. */
export function createPlanTouch(page: Page, widthM: number): PlanTouch {
  async function convertPoints(points: number[][]): Promise<Point[]> {
    const walls = await measureWalls(page);
    const scale = walls.width / widthM;
    return points.map(([x, y]) => ({ x: walls.x + x * scale, y: walls.y + y * scale }));
  }

  return {
    convertPoints,
    async tapAt(point: number[]) {
      const [{ x, y }] = await convertPoints([point]);
      await page.touchscreen.tap(x, y);
    },
    async dragBetween(from: number[], to: number[]) {
      const endDrag = await startTouchDrag(page, await convertPoints([from, to]));
      // Ending a moving touch starts a fling, and Chromium drops the tap that interrupts it.
      await measureWalls(page);
      await endDrag();
    },
  };
}

export async function selectTool(page: Page, name: string): Promise<void> {
  const tool = page.getByRole('radiogroup', { name: 'Tool' }).getByRole('radio', { name });
  await tool.tap();
  await expect(tool).toBeChecked();
}

/** Counts React commits through the hook that React DevTools uses. Call it before the app loads. */
export async function installCommitCounter(page: Page): Promise<() => Promise<number>> {
  await page.addInitScript(`
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => window.commitCount++,
    };
  `);
  return () => page.evaluate<number>('window.commitCount');
}
