import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
} from 'expo-location';
import type { LocationProvider } from '@/services/device/locationProvider';
import { convertGeocodedAddress } from './convertGeocodedAddress';

export function createExpoLocationProvider(): LocationProvider {
  return {
    async requestPermission() {
      if (!(await hasServicesEnabledAsync())) return 'denied';
      const { granted, ios, android } = await requestForegroundPermissionsAsync();
      if (!granted) return 'denied';
      return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse'
        ? 'approximate'
        : 'precise';
    },
    async getPosition() {
      const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
      return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
    },
    async reverseGeocode({ lat, lng }) {
      const [address] = await reverseGeocodeAsync({ latitude: lat, longitude: lng });
      return address ? convertGeocodedAddress(address) : null;
    },
  };
}
