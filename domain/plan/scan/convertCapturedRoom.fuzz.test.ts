import { attempt, sortBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { ZodError } from 'zod';
import { getWallLength } from '@/domain/plan/measurements';
import { planSchema } from '@/domain/plan/schema';
import { buildCapturedRoom } from '@/test/builders/scanBuilders';
import { convertCapturedRoom } from './convertCapturedRoom';

const FUZZ_PARAMETERS = { seed: 4, numRuns: 300 };
const TOLERANCE_M = 0.001;

// A coarse grid makes shared corners, duplicates and T-junctions likely, and noise makes near misses.
const coordinate = fc
  .tuple(
    fc.integer({ min: 0, max: 4 }),
    fc.oneof(fc.constant(0), fc.integer({ min: -120, max: 120 })),
  )
  .map(([metres, noiseMm]) => metres + noiseMm / 1000);
const wallLines = fc.array(fc.tuple(coordinate, coordinate, coordinate, coordinate), {
  maxLength: 14,
});
const parentIndex = fc.option(fc.nat(14), { nil: undefined });
const openingLines = fc.array(
  fc.tuple(coordinate, coordinate, coordinate, coordinate, parentIndex),
  { maxLength: 5 },
);
const capturedRoom = fc
  .record({
    walls: wallLines,
    doors: openingLines,
    windows: openingLines,
    openings: openingLines,
    rotationDeg: fc.integer({ min: -180, max: 180 }),
  })
  .map(buildCapturedRoom);

function assertForEveryScan(check) {
  fc.assert(
    fc.property(capturedRoom, (room) => void check(convertCapturedRoom(room), room)),
    FUZZ_PARAMETERS,
  );
}

test('returns a plan that its schema accepts', () => {
  assertForEveryScan((plan) => expect(planSchema.parse(plan)).toEqual(plan));
});

test('keeps every wall of 6 cm or more', () => {
  assertForEveryScan((plan, room) => {
    const expectedCount = room.walls.filter(({ dimensions }) => dimensions[0] >= 0.06).length;

    expect(plan.walls).toHaveLength(expectedCount);
  });
});

test('shortens no wall below the 5 cm that the editor allows', () => {
  assertForEveryScan(({ walls }) =>
    expect(walls.filter((wall) => getWallLength(wall) < 0.05)).toEqual([]),
  );
});

test('keeps the openings of each wall inside it and apart', () => {
  assertForEveryScan(({ walls, openings }) => {
    walls.forEach((wall, index) => {
      const wallOpenings = openings.filter(({ wallIndex }) => wallIndex === index);
      let endOffset = 0;
      for (const { offset, width } of sortBy(wallOpenings, ['offset'])) {
        expect(offset).toBeGreaterThan(endOffset - TOLERANCE_M);
        endOffset = offset + width;
      }
      expect(endOffset).toBeLessThan(getWallLength(wall) + TOLERANCE_M);
    });
  });
});

test('throws nothing but a ZodError when a field of a wall holds arbitrary JSON', () => {
  const fieldName = fc.constantFrom('identifier', 'parentIdentifier', 'dimensions', 'transform');
  const property = fc.property(fieldName, fc.jsonValue(), (name, value) => {
    const room = buildCapturedRoom();
    room.walls[0][name] = value;

    const [error] = attempt(() => convertCapturedRoom(room));

    expect(error === null || error instanceof ZodError).toBe(true);
  });

  fc.assert(property, FUZZ_PARAMETERS);
});
