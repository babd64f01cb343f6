import { TONE_COLORS, type ColorName, type Tone } from '@/constants/theme';
import type { MoistureBand } from '@/domain/moisture/schema';
import { BAND_TONES } from '@/domain/plan/drawing/drawMarkers';

export function getBandTone(band: MoistureBand | null): Tone {
  return band === null ? 'neutral' : BAND_TONES[band];
}

export function getBandColor(band: MoistureBand | null): ColorName {
  return TONE_COLORS[getBandTone(band)].foreground;
}
