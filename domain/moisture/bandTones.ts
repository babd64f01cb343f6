import { TONE_COLORS, type ColorName, type Tone } from '@/constants/theme';
import type { MoistureBand } from './schema';

const BAND_TONES: Record<MoistureBand, Tone> = {
  dry: 'success',
  atRisk: 'warning',
  wet: 'error',
};

export function getBandTone(band: MoistureBand | null): Tone {
  return band === null ? 'neutral' : BAND_TONES[band];
}

export function getBandColor(band: MoistureBand | null): ColorName {
  return TONE_COLORS[getBandTone(band)].foreground;
}

export function getBandBackground(band: MoistureBand): ColorName {
  return TONE_COLORS[getBandTone(band)].background;
}
