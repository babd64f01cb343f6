// Redraws the images in assets/. Run it with `npx tsx dev/scripts/drawIcons.ts`.
import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';
import sharp from 'sharp';

const SIZE_PX = 1024;
const HOUSE_PATH = 'M512 214 776 436V792H248V436Z';
const WAVE_PATH = 'M160 604q88-72 176 0t176 0 176 0 176 0';

/** A house outline crossed by the line that rising damp leaves, scaled about the centre. */
function drawSymbol(scale: number, dampOpacity = 0.45): string {
  return `
    <clipPath id="house"><path d="${HOUSE_PATH}" /></clipPath>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
      <path d="${WAVE_PATH}V800H160Z" clip-path="url(#house)" fill="${DARK_COLORS.primary}" opacity="${dampOpacity}" />
      <path d="${HOUSE_PATH}${WAVE_PATH}" fill="none" stroke="${LIGHT_COLORS.onPrimary}"
        stroke-width="52" stroke-linecap="round" stroke-linejoin="round" />
    </g>`;
}

function createImage(content: string): ReturnType<typeof sharp> {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PX}" height="${SIZE_PX}">${content}</svg>`,
    ),
  );
}

void Promise.all([
  // The App Store rejects an icon with an alpha channel.
  createImage(drawSymbol(1))
    .flatten({ background: LIGHT_COLORS.primary })
    .toFile('assets/icon.png'),
  // Android's masks keep only a central circle, 61 % of the width.
  createImage(drawSymbol(0.66)).toFile('assets/adaptive-icon.png'),
  createImage(drawSymbol(0.66, 0)).toFile('assets/monochrome-icon.png'),
  createImage(drawSymbol(1.1)).toFile('assets/splash-icon.png'),
]);
