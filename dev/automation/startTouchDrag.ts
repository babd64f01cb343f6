import { getVector, translatePoint } from '@/domain/plan/geometry/vectors';
import type { Point } from '@/domain/primitives';
import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

const MOVES_PER_SEGMENT = 10;

/** Returns the position of each touch event along `path`. */
function interpolatePath(path: Point[]): Point[] {
  const positions = path
    .slice(1)
    .flatMap((end, index) =>
      range(1, MOVES_PER_SEGMENT + 1).map((step) =>
        translatePoint(path[index], getVector(path[index], end), step / MOVES_PER_SEGMENT),
      ),
    );
  return [path[0], ...positions];
}

/**
 * Moves one touch along each of `paths`, which are in page coordinates and have the same number of
 * points. Returns a function that ends the touches.
 */
export async function startTouchDrag(
  page: Page,
  ...paths: Point[][]
): Promise<() => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  const positionsByTouch = paths.map(interpolatePath);
  for (const index of range(positionsByTouch[0].length)) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: positionsByTouch.map((positions, id) => ({ id, ...positions[index] })),
    });
  }
  return async () => {
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  };
}
