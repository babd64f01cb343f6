import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { memoize } from 'es-toolkit';
import * as fc from 'fast-check';
import { editChoiceArbitrary, planArbitrary, selectEdit } from '@/test/builders/planArbitraries';
import { applyPlanEdit } from './editing/applyPlanEdit';

// Jest and the browser run worklets as plain functions, which hides faults that crash a phone.

const uiRuntime = createContext({});

/** Rebuilds a worklet from its compiled source and its captured values, as the UI runtime does. */
const loadWorklet = memoize((worklet) => {
  if (worklet.__workletHash === undefined) throw new Error(`${worklet.name} is not a worklet.`);
  const closure = (worklet.__closure ?? []).map((value) => {
    if (value === undefined) {
      throw new Error(`${worklet.name} captures a value that is declared after it.`);
    }
    return typeof value === 'function' ? loadWorklet(value) : value;
  });
  return runInContext(worklet.__initData.code, uiRuntime).bind({ __closure: closure });
});

function listExportedWorklets() {
  return readdirSync(__dirname, { recursive: true })
    .filter((fileName) => /(?<!\.test)\.ts$/.test(fileName))
    .flatMap((fileName) => Object.values(jest.requireActual(path.join(__dirname, fileName))))
    .filter((value) => value.__workletHash !== undefined);
}

test('every worklet captures only worklets and initialised values', () => {
  expect(listExportedWorklets().map((worklet) => loadWorklet(worklet))).not.toHaveLength(0);
});

test('an edit has the same result in an isolated runtime', () => {
  fc.assert(
    fc.property(planArbitrary, editChoiceArbitrary, (plan, choice) => {
      const edit = selectEdit(plan, choice);

      expect(loadWorklet(applyPlanEdit)(plan, edit)).toEqual(applyPlanEdit(plan, edit));
    }),
    { seed: 1, numRuns: 300 },
  );
});
