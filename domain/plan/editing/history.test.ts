import { discardMergedStep, EMPTY_HISTORY, recordStep, redoStep, undoStep } from './history';

const INITIAL_STEP = { history: EMPTY_HISTORY, present: 'a' };

test('records no step for an unchanged state', () => {
  expect(recordStep(INITIAL_STEP, 'a').history.past).toEqual([]);
});

test('drops the redo steps after a new change', () => {
  const step = recordStep(undoStep(recordStep(INITIAL_STEP, 'b')), 'c');

  expect(redoStep(step).present).toBe('c');
});

test('discards a step with the same merge key', () => {
  expect(discardMergedStep(recordStep(INITIAL_STEP, 'b', 'width'), 'width')).toEqual(INITIAL_STEP);
});

test('keeps a step with another merge key', () => {
  expect(discardMergedStep(recordStep(INITIAL_STEP, 'b', 'width'), 'offset').present).toBe('b');
});
