import type { Point } from '@/domain/primitives';
import { SIGNATURE_STROKES } from '@/dev/samples/signatureStrokes';

const LOGO_MARK =
  '<rect width="240" height="240" rx="48" fill="#134686"/><path d="M48 122l72-64 72 64M70 108v78h100v-78" fill="none" stroke="#fff" stroke-width="15" stroke-linecap="round" stroke-linejoin="round"/><path d="M120 106c14 19 22 29 22 40a22 22 0 0 1-44 0c0-11 8-21 22-40z" fill="#8DBDFA"/>';

function composeGraphic(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="Roboto, sans-serif" font-weight="700">${content}</svg>`;
}

function drawSignature(strokes: Point[][]): string {
  const lines = strokes.map(
    (stroke) => `<polyline points="${stroke.map(({ x, y }) => `${x},${y}`).join(' ')}"/>`,
  );
  return composeGraphic(
    580,
    230,
    `<g transform="scale(2)" fill="none" stroke="#000" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round">${lines.join('')}</g>`,
  );
}

export const GRAPHICS = {
  logo: (): string => composeGraphic(240, 240, LOGO_MARK),
  wideLogo: (): string =>
    composeGraphic(
      1200,
      80,
      `<g transform="scale(.333)">${LOGO_MARK}</g><text x="100" y="60" font-size="56" fill="#134686">EXAMPLE DAMP AND TIMBER SURVEYS</text>`,
    ),
  badge: (): string =>
    composeGraphic(
      200,
      200,
      '<circle cx="100" cy="100" r="98" fill="#1F6B57"/><circle cx="100" cy="100" r="86" fill="none" stroke="#fff" stroke-width="4"/><path d="M72 74l20 20 38-40" fill="none" stroke="#fff" stroke-width="13"/><text x="100" y="138" font-size="33" fill="#fff" text-anchor="middle">SAMPLE</text>',
    ),
  engineerSignature: (): string => drawSignature(SIGNATURE_STROKES.engineer),
  customerSignature: (): string => drawSignature(SIGNATURE_STROKES.customer),
};
