import type {
  GeocodedAddress,
  LocationProvider,
  Position,
} from '@/services/device/locationProvider';
import { createPendingPromise } from './pendingPromise';

interface LocationState {
  permission: 'precise' | 'approximate' | 'denied';
  /** Null leaves `getPosition` pending, like a phone with no satellite fix. */
  position: Position | null;
  address: GeocodedAddress | null;
  /** With no signal, the iOS geocoder rejects and the Android geocoder stays pending. */
  geocoderOutcome: 'resolved' | 'rejected' | 'pending';
}

export type FakeLocationProvider = LocationProvider & LocationState;

export function createFakeLocationProvider(
  state: Partial<LocationState> = {},
): FakeLocationProvider {
  const provider: FakeLocationProvider = {
    permission: 'precise',
    position: { lat: 53.8008, lng: -1.5491, accuracyM: 8 },
    address: { line1: '12 Example Street', town: 'Leeds', postcode: 'LS1 4AB' },
    geocoderOutcome: 'resolved',
    ...state,
    requestPermission: async () => provider.permission,
    async getPosition() {
      if (provider.permission === 'denied') throw new Error('Location permission is denied');
      return provider.position ?? createPendingPromise();
    },
    async reverseGeocode() {
      if (provider.geocoderOutcome === 'rejected') throw new Error('The geocoder is unreachable');
      return provider.geocoderOutcome === 'pending' ? createPendingPromise() : provider.address;
    },
  };
  return provider;
}
