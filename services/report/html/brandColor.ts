import { sum } from 'es-toolkit';

// The constants of WCAG 2's relative luminance and contrast ratio.
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const MIN_CONTRAST_RATIO = 4.5;

const DARKENING_FACTOR = 0.96;

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function calculateContrastWithWhite(channels: number[]): number {
  const luminance = sum(
    channels.map((channel, index) => linearizeChannel(channel) * LUMINANCE_WEIGHTS[index]),
  );
  return 1.05 / (luminance + 0.05);
}

/** Returns `hexColor` (`#RRGGBB`), darkened only as far as text on white paper needs. */
export function getLegibleColor(hexColor: string): string {
  let channels = [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
  while (calculateContrastWithWhite(channels) < MIN_CONTRAST_RATIO) {
    channels = channels.map((channel) => Math.floor(channel * DARKENING_FACTOR));
  }
  return `rgb(${channels.join(', ')})`;
}
