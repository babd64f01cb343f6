import { range } from 'es-toolkit';
import { createRandom } from '@/dev/samples/createRandom';

/** Returns a filter that lights its source as a rough surface. */
function defineSurfaceFilter(id: string, frequency: number, depth: number): string {
  return `<filter id="${id}" x="0" y="0" width="1" height="1">
    <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="5"/>
    <feDiffuseLighting surfaceScale="${depth}" diffuseConstant="1.16"><feDistantLight azimuth="235" elevation="56"/></feDiffuseLighting>
    <feComposite in2="SourceGraphic" operator="arithmetic" k1="1"/></filter>`;
}

/** Returns a filter that gives its source an irregular outline. */
function defineEdgeFilter(id: string, frequency: number, scale: number, blur: number): string {
  return `<filter id="${id}" filterUnits="userSpaceOnUse" x="-200" y="-200" width="1400" height="1400">
    <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="5" seed="7"/>
    <feDisplacementMap in="SourceGraphic" scale="${scale}" xChannelSelector="R" yChannelSelector="G"/>
    <feGaussianBlur stdDeviation="${blur}"/></filter>`;
}

/** Returns a filter that breaks its source into spots, which thin out towards the outline. */
function defineSpotFilter(id: string, frequency: number, color: string): string {
  return `<filter id="${id}" filterUnits="userSpaceOnUse" x="-200" y="-200" width="1400" height="1400">
    <feGaussianBlur in="SourceAlpha" stdDeviation="42" result="density"/>
    <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="4" seed="3"/>
    <feComposite in2="density" operator="arithmetic" k1="1.1" k2="2.4" k3="0.6" k4="-1.95" result="spots"/>
    <feFlood flood-color="${color}"/><feComposite in2="spots" operator="in"/></filter>`;
}

export function defineGradient(id: string, colors: string[], isHorizontal = false): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="${Number(isHorizontal)}" y2="${Number(!isHorizontal)}">${stops.join('')}</linearGradient>`;
}

const DEFINITIONS = [
  defineSurfaceFilter('plaster', 0.03, 0.7),
  defineSurfaceFilter('masonry', 0.07, 2.6),
  defineEdgeFilter('stain', 0.007, 150, 1.6),
  defineEdgeFilter('wash', 0.009, 170, 16),
  defineEdgeFilter('flake', 0.03, 55, 0.4),
  defineEdgeFilter('chipped', 0.06, 7, 0.4),
  defineSpotFilter('mould', 0.085, '#1b2016'),
  defineSpotFilter('salts', 0.05, '#fbfaf4'),
  defineSpotFilter('moss', 0.045, '#3c4a1e'),
  '<filter id="shadow" filterUnits="userSpaceOnUse" x="-200" y="-200" width="1400" height="1400"><feDropShadow dx="7" dy="9" stdDeviation="8" flood-opacity=".5"/></filter>',
  defineGradient('daylight', ['#ffffff30', '#00000000', '#1a120840'], true),
  defineGradient('gloss', [
    '#8f8a7e',
    '#fbf9f2',
    '#cfcabd',
    '#efece3',
    '#e9e5da',
    '#e2ddd0',
    '#d8d2c3',
    '#bdb6a4',
  ]),
  defineGradient('glass', ['#9db1c2', '#4b5b68', '#20282f']),
  defineGradient('pipe', ['#0c0d0f', '#565b61', '#1d1f22', '#08090a'], true),
  '<radialGradient id="vignette" r=".78"><stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".42"/></radialGradient>',
].join('');

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  attributes = '',
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" ${attributes}/>`;
}

export function applyFilter(filterId: string, ...shapes: string[]): string {
  return `<g filter="url(#${filterId})">${shapes.join('')}</g>`;
}

export function drawPlaster(color: string): string {
  return applyFilter('plaster', drawRectangle(-100, -100, 1160, 1160, color));
}

export function drawBrickwork(brickWidth: number): string {
  const getRandom = createRandom(brickWidth);
  const courseHeight = brickWidth / 3;
  const jointWidth = Math.max(1.3, brickWidth / 22);
  const bricks = range(Math.ceil(1160 / courseHeight)).flatMap((row) =>
    range(Math.ceil(1160 / brickWidth) + 1).map((column) =>
      drawRectangle(
        (column - (row % 2) / 2) * brickWidth - 100,
        row * courseHeight - 100,
        brickWidth - jointWidth,
        courseHeight - jointWidth,
        `hsl(${11 + getRandom() * 11}, ${30 + getRandom() * 16}%, ${33 + getRandom() * 15}%)`,
      ),
    ),
  );
  const faces = `<g stroke="#2b1c14" stroke-opacity=".35" stroke-width="${jointWidth / 3}">${bricks.join('')}</g>`;
  return applyFilter(
    'masonry',
    drawRectangle(-100, -100, 1160, 1160, '#a59a88'),
    brickWidth > 60 ? applyFilter('chipped', faces) : faces,
  );
}

/** Returns a skirting board whose top edge is at `y`, and the floorboards beneath it. */
export function drawSkirting(y: number): string {
  const boards = range(-8, 16).map((index) => {
    const getEdge = (edgeIndex: number): [string, string] => [
      `${edgeIndex * 95},${y + 96}`,
      `${edgeIndex * 190 - 450},${y + 400}`,
    ];
    return `<polygon points="${[...getEdge(index), ...getEdge(index + 1).reverse()].join(' ')}" fill="hsl(28, 36%, ${29 + ((index * index) % 7) * 2}%)" stroke="#24170c" stroke-width="2.5"/>`;
  });
  return (
    applyFilter('plaster', ...boards) +
    applyFilter('shadow', drawRectangle(-100, y, 1160, 96, 'url(#gloss)'))
  );
}

/** Returns `layers` as a hand-held camera sees them: slightly skewed, unevenly lit and vignetted. */
export function composeImage(
  orientation: 'landscape' | 'portrait',
  skewDeg: number,
  layers: string[],
): string {
  const [width, height] = orientation === 'landscape' ? [960, 720] : [720, 960];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" color-interpolation-filters="sRGB">
    <defs>${DEFINITIONS}</defs>
    <g transform="translate(${width / 2} 0) skewY(${skewDeg}) translate(${-width / 2} 0)">${layers.join('')}</g>
    ${drawRectangle(0, 0, width, height, 'url(#daylight)')}${drawRectangle(0, 0, width, height, 'url(#vignette)')}</svg>`;
}
