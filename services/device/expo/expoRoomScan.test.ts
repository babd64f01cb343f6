import { requireOptionalNativeModule } from 'expo';
import { buildCapturedRoom, RECTANGLE_LINES } from '@/test/builders/scanBuilders';
import { createExpoRoomScan } from './expoRoomScan';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

function createAdapter(nativeModule) {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
  return createExpoRoomScan();
}

function scanWithResult(captureResult) {
  return createAdapter({ isSupported: true, captureRoom: async () => captureResult }).scanRoom();
}

function scanWalls(walls) {
  return scanWithResult({
    status: 'captured',
    capturedRoomJson: JSON.stringify(buildCapturedRoom({ walls })),
  });
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('is unavailable without the native module', () => {
  expect(createAdapter(null)).toBeNull();
});

test('is unavailable on an iPhone that RoomPlan does not support', () => {
  expect(createAdapter({ isSupported: false })).toBeNull();
});

test('converts a captured room to a plan', async () => {
  expect((await scanWalls(RECTANGLE_LINES)).plan.walls).toHaveLength(4);
});

test.each([{ status: 'cancelled' }, { status: 'failed', reason: 'deviceTooHot' }])(
  'passes on the native result %j',
  async (result) => {
    expect(await scanWithResult(result)).toEqual(result);
  },
);

test('reports a capture with no walls as an empty scan', async () => {
  expect(await scanWalls([])).toEqual({ status: 'failed', reason: 'emptyScan' });
});

test('reports a capture beyond the wall limit as too large', async () => {
  expect(await scanWalls(Array(201).fill([0, 0, 1, 0]))).toEqual({
    status: 'failed',
    reason: 'sceneTooLarge',
  });
});

test('reports truncated JSON as an unknown failure', async () => {
  expect(await scanWithResult({ status: 'captured', capturedRoomJson: '{"walls":' })).toEqual({
    status: 'failed',
    reason: 'unknown',
  });
});
