export interface Position {
  lat: number;
  lng: number;
  accuracyM: number | null;
}

/** A part that the geocoder did not return is an empty string. */
export interface GeocodedAddress {
  line1: string;
  town: string;
  postcode: string;
}

/** `getPosition` and `reverseGeocode` may never settle, so callers apply a timeout. */
export interface LocationProvider {
  /** Returns 'denied' also when location services are switched off. */
  requestPermission(): Promise<'precise' | 'approximate' | 'denied'>;
  getPosition(): Promise<Position>;
  /** Returns null when the geocoder has no address. Rejects or stays pending with no signal. */
  reverseGeocode(position: Position): Promise<GeocodedAddress | null>;
}
