import { normalizePostcode } from '@/domain/input/normalizePostcode';
import { joinParts } from './text';

export interface Address {
  propertyLine1: string;
  propertyLine2: string;
  town: string;
  postcode: string;
}

/** Returns, for example, "14 Albion Terrace, York YO10 4AB". */
export function formatAddress({ propertyLine1, propertyLine2, town, postcode }: Address): string {
  const locality = joinParts([town, normalizePostcode(postcode) ?? postcode], ' ');
  return joinParts([propertyLine1, propertyLine2, locality], ', ');
}

/** Five decimal places locate a point to about a metre. */
export function formatCoordinates(lat: number, lng: number): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
