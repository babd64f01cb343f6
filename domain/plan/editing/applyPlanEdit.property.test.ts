import { freeze } from '@reduxjs/toolkit';
import * as fc from 'fast-check';
import { drawRoom } from '@/domain/plan/drawing/drawRoom';
import { renderSvg } from '@/domain/plan/drawing/renderSvg';
import { calculateArea, getWallLength } from '@/domain/plan/measurements';
import { planSchema } from '@/domain/plan/schema';
import { buildPlan } from '@/test/builders/documentBuilders';
import { editChoiceArbitrary, planArbitrary, selectEdit } from '@/test/builders/planArbitraries';
import { editPlan } from '@/test/builders/planBuilders';
import { applyPlanEdit } from './applyPlanEdit';
import { EMPTY_HISTORY, recordStep, redoStep, undoStep } from './history';
import { getOpeningSpan } from './wallSpans';

const PARAMETERS = { seed: 20270108, numRuns: 150 };
const TOLERANCE_M = 0.002;

/** Each plan is frozen, so an edit that mutates its input throws. */
const editedStepArbitrary = fc
  .tuple(planArbitrary, fc.array(editChoiceArbitrary, { maxLength: 30, size: 'max' }))
  .map(([initialPlan, choices]) => {
    let step = { history: EMPTY_HISTORY, present: freeze(initialPlan, true) };
    for (const choice of choices) {
      const result = applyPlanEdit(step.present, selectEdit(step.present, choice));
      if (!('refusal' in result)) step = recordStep(step, freeze(result, true));
    }
    return { initialPlan, step };
  });

function listSpanFaults(spans, walls) {
  return spans.flatMap((span) => {
    const wall = walls[span.wallIndex];
    if (!wall) return ['span has no wall'];
    const end = span.offset + span.length;
    const isOverlapped = (other) =>
      other !== span &&
      other.wallIndex === span.wallIndex &&
      other.offset >= span.offset &&
      other.offset < end - TOLERANCE_M;
    return [
      span.length <= 0 && 'span has no length',
      (span.offset < 0 || end > getWallLength(wall) + TOLERANCE_M) && 'span leaves its wall',
      spans.some(isOverlapped) && 'spans overlap',
    ];
  });
}

function listPlanFaults(plan) {
  return [
    !planSchema.safeParse(plan).success && 'plan fails its schema',
    plan.walls.map(getWallLength).some((length) => length < 0.05 - TOLERANCE_M || length > 100) &&
      'wall length is out of range',
    ...listSpanFaults(plan.openings.map(getOpeningSpan), plan.walls),
    ...listSpanFaults(plan.dampSegments, plan.walls),
  ].filter(Boolean);
}

test('any sequence of edits leaves a valid plan at every step', () => {
  fc.assert(
    fc.property(editedStepArbitrary, ({ step }) => {
      expect([...step.history.past, step.present].flatMap(listPlanFaults)).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('undoing every edit restores the initial plan', () => {
  fc.assert(
    fc.property(editedStepArbitrary, ({ initialPlan, step }) => {
      expect(step.history.past.reduce(undoStep, step).present).toEqual(initialPlan);
    }),
    PARAMETERS,
  );
});

test('redoing every undone edit restores the final plan', () => {
  fc.assert(
    fc.property(editedStepArbitrary, ({ step }) => {
      const { past } = step.history;

      expect(past.reduce(redoStep, past.reduce(undoStep, step)).present).toEqual(step.present);
    }),
    PARAMETERS,
  );
});

test('any edited plan draws with finite coordinates', () => {
  fc.assert(
    fc.property(editedStepArbitrary, ({ step }) => {
      const drawing = drawRoom(
        { readings: [], equipment: [] },
        { plan: step.present },
        { width: 300, height: 250 },
      );

      expect(renderSvg(drawing)).not.toMatch(/NaN|Infinity/);
    }),
    PARAMETERS,
  );
});

test('a wall has the typed length whenever the edit is accepted', () => {
  fc.assert(
    fc.property(editedStepArbitrary, fc.nat(), ({ step: { present } }, wallChoice) => {
      fc.pre(present.walls.length > 0);
      const index = wallChoice % present.walls.length;
      const result = applyPlanEdit(present, { kind: 'setWallLength', index, lengthM: 3.33 });
      fc.pre(!('refusal' in result));

      expect(getWallLength(result.walls[index])).toBeCloseTo(3.33, 3);
    }),
    PARAMETERS,
  );
});

test('a rectangle stays a rectangle through any typed lengths', () => {
  const editArbitrary = fc.record({
    kind: fc.constant('setWallLength'),
    index: fc.nat(3),
    lengthM: fc.integer({ min: 5, max: 10_000 }).map((centimetres) => centimetres / 100),
  });

  fc.assert(
    fc.property(fc.array(editArbitrary), (edits) => {
      const plan = editPlan(buildPlan(), ...edits);

      expect(calculateArea(plan)).toBeCloseTo(
        getWallLength(plan.walls[0]) * getWallLength(plan.walls[1]),
        4,
      );
    }),
    PARAMETERS,
  );
});
