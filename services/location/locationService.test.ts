import { createFakeLocationProvider } from '@/dev/fakes/fakeLocationProvider';
import { createLocationService } from './locationService';

function findAddress(state, onPosition = jest.fn()) {
  const device = { locationProvider: createFakeLocationProvider(state) };
  return createLocationService({ device }).findAddress(onPosition);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('normalises the postcode of a found address', async () => {
  const result = await findAddress({
    address: { line1: '1 Sample Street', town: 'York', postcode: 'yo17hh' },
  });

  expect(result.address.postcode).toBe('YO1 7HH');
});

test('omits a partial postcode', async () => {
  const result = await findAddress({
    address: { line1: '1 Sample Street', town: 'York', postcode: 'YO1' },
  });

  expect(result.address.postcode).toBe('');
});

test.each([[{ permission: 'approximate' }], [{ position: { lat: 53, lng: -1, accuracyM: 101 } }]])(
  'returns only the town for %j',
  async (state) => {
    expect(await findAddress(state)).toEqual({
      status: 'approximate',
      address: { line1: '', town: 'Leeds', postcode: '' },
    });
  },
);

test('times out after 15 seconds without a position', async () => {
  const result = findAddress({ position: null });

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: 'timeout' });
});

test.each(['rejected', 'pending'])(
  'reports the position and no signal when the geocoder is %s',
  async (geocoderOutcome) => {
    const onPosition = jest.fn();
    const result = findAddress({ geocoderOutcome }, onPosition);

    await jest.advanceTimersByTimeAsync(8_000);

    expect(await result).toEqual({ status: 'noSignal' });
    expect(onPosition).toHaveBeenCalledWith({ lat: 53.8008, lng: -1.5491, accuracyM: 8 });
  },
);
