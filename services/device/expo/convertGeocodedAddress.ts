import { compact } from 'es-toolkit';
import type { LocationGeocodedAddress } from 'expo-location';
import { normalizePostcode } from '@/domain/input/normalizePostcode';
import type { GeocodedAddress } from '@/services/device/locationProvider';

/** Android formats a UK address as "12 Example Street, Leeds LS1 4AB, UK", often with no `city`. */
function findPostTown({
  formattedAddress,
  postalCode,
}: LocationGeocodedAddress): string | undefined {
  if (!formattedAddress || !postalCode) return undefined;
  const townPart = formattedAddress.split(',').find((part) => part.includes(postalCode));
  return townPart?.replace(postalCode, '').trim();
}

export function convertGeocodedAddress(address: LocationGeocodedAddress): GeocodedAddress {
  const { streetNumber, street, city, district, subregion, postalCode } = address;
  return {
    line1: street ? compact([streetNumber, street]).join(' ') : '',
    town: city || findPostTown(address) || district || subregion || '',
    postcode: normalizePostcode(postalCode ?? '') ?? '',
  };
}
