/** Upper bounds, set well above real use. Input beyond one is refused with a message. */
export const LIMITS = {
  shortTextLength: 500,
  longTextLength: 50_000,
  roomCount: 100,
  wallCount: 200,
  readingCount: 2_000,
  defectCount: 500,
  fanCount: 100,
  costLineCount: 500,
  treatmentCount: 200,
  photoCount: 50,
  photoEdgePx: 2_000,
  accreditationCount: 12,
} as const;
