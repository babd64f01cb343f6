import type { Reading } from '@/domain/moisture/schema';

export const STANDARD_HEIGHTS_MM = [150, 500, 1000, 1500];
export const MAX_HEIGHT_MM = 20_000;

const HORIZONTAL_SURFACE_PATTERN = /^(floor|ceiling)\b/i;

/**
 * Returns the height for the reading at `location` that follows `previousReading`: the next standard
 * height at the same location, or the lowest at another. Returns null above the highest standard
 * height, on a floor or a ceiling, and when `previousReading` has no height.
 */
export function suggestHeightMm(
  previousReading: Reading | undefined,
  location: string,
): number | null {
  const previousHeightMm = previousReading?.heightMm ?? null;
  if (previousHeightMm === null || HORIZONTAL_SURFACE_PATTERN.test(location)) return null;
  if (location.trim() !== previousReading?.location) return STANDARD_HEIGHTS_MM[0];
  return STANDARD_HEIGHTS_MM.find((heightMm) => heightMm > previousHeightMm) ?? null;
}
