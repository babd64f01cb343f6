import { attemptAsync, withTimeout } from 'es-toolkit';
import { normalizePostcode } from '@/domain/input/normalizePostcode';
import type { GeocodedAddress, Position } from '@/services/device/locationProvider';
import type { ServiceContext } from '@/services/serviceContext';

const POSITION_TIMEOUT_MS = 15_000;
const GEOCODE_TIMEOUT_MS = 8_000;
const MAX_STREET_ACCURACY_M = 100;

export type LocationResult =
  | { status: 'found' | 'approximate'; address: GeocodedAddress }
  | { status: 'denied' | 'timeout' | 'noSignal' | 'noAddress' };

export interface LocationService {
  /** Calls `onPosition` before the address lookup starts, because that lookup needs signal. */
  findAddress(onPosition: (position: Position) => void): Promise<LocationResult>;
}

export function createLocationService({ device }: ServiceContext): LocationService {
  return {
    async findAddress(onPosition) {
      const { locationProvider } = device;
      const permission = await locationProvider.requestPermission();
      if (permission === 'denied') return { status: 'denied' };

      const [, position] = await attemptAsync(() =>
        withTimeout(() => locationProvider.getPosition(), POSITION_TIMEOUT_MS),
      );
      if (position === null) return { status: 'timeout' };
      onPosition(position);

      const [geocodeError, address] = await attemptAsync(() =>
        withTimeout(() => locationProvider.reverseGeocode(position), GEOCODE_TIMEOUT_MS),
      );
      if (address === null) return { status: geocodeError ? 'noSignal' : 'noAddress' };

      if (permission === 'approximate' || (position.accuracyM ?? 0) > MAX_STREET_ACCURACY_M) {
        return { status: 'approximate', address: { line1: '', town: address.town, postcode: '' } };
      }
      return {
        status: 'found',
        address: { ...address, postcode: normalizePostcode(address.postcode) ?? '' },
      };
    },
  };
}
