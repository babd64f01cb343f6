import {
  type Bounds,
  getBounds,
  getSize,
  listCorners,
  type Size,
} from '@/domain/plan/geometry/bounds';
import { listEndpoints } from '@/domain/plan/geometry/segments';
import { listKeys } from '@/domain/primitives';
import { getDoorPoints, LAYER_COLORS, traceLayers } from './layers';
import type { Drawing } from './primitives';
import type { RoomScene, Scene } from './scene';
import { fitViewport } from './viewport';

/** Returns the bounds of the area that each door sweeps. */
export function listDoorBounds({ openings }: RoomScene): Bounds[] {
  return openings
    .filter(({ type }) => type === 'door')
    .map((door) => getBounds(Object.values(getDoorPoints(door))));
}

export function getSceneBounds(scene: RoomScene): Bounds {
  return getBounds([
    ...listEndpoints(scene.walls),
    ...scene.markers,
    ...listDoorBounds(scene).flatMap(listCorners),
  ]);
}

/** Draws `scene` without text, as large as fits `maxSize`. The height is cropped to the content. */
export function drawScene(scene: Scene, maxSize: Size, marginPx: number): Drawing {
  const bounds = getSceneBounds(scene);
  const frame = {
    left: marginPx,
    top: marginPx,
    right: maxSize.width - marginPx,
    bottom: maxSize.height - marginPx,
  };
  const { x, scale } = fitViewport(bounds, frame);
  const viewport = { x, y: marginPx - bounds.top * scale, scale };
  const layers = traceLayers(scene, viewport);
  return {
    viewport,
    width: maxSize.width,
    height: Math.round(getSize(bounds).height * scale + 2 * marginPx),
    primitives: listKeys(LAYER_COLORS)
      .filter((name) => layers[name].pathData !== '')
      .map((name) => ({ kind: 'path', ...LAYER_COLORS[name], ...layers[name] })),
  };
}
