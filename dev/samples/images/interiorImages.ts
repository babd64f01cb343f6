import { range } from 'es-toolkit';
import { createRandom } from '@/dev/samples/createRandom';
import {
  applyFilter,
  composeImage,
  defineGradient,
  drawEllipse,
  drawPlaster,
  drawRectangle,
  drawSkirting,
} from './svgParts';

const STAIN_STYLE =
  'fill="#8d6c35" fill-opacity=".2" stroke="#7a5622" stroke-opacity=".42" stroke-width="6"';

function drawStain(x: number, y: number, radiusX: number, radiusY: number): string {
  return (
    applyFilter(
      'stain',
      ...[1, 0.8, 0.52].map((scale) =>
        drawEllipse(x, y, radiusX * scale, radiusY * scale, STAIN_STYLE),
      ),
    ) +
    applyFilter(
      'wash',
      drawEllipse(x, y, radiusX * 0.7, radiusY * 0.6, 'fill="#4a4030" opacity=".25"'),
    )
  );
}

function drawFlakes(centres: [number, number][]): string {
  const flakes = centres.map(
    ([x, y]) =>
      drawEllipse(x + 2, y + 3, 46, 25, 'fill="#f3eee0"') +
      drawEllipse(x - 2, y - 2, 44, 23, 'fill="#5c4a36"') +
      drawEllipse(x, y, 43, 22, 'fill="#b39c84"'),
  );
  return applyFilter('masonry', applyFilter('flake', ...flakes));
}

function drawTideMark(): string {
  return composeImage('landscape', -3, [
    drawPlaster('#e6e0d0'),
    drawStain(380, 560, 720, 330),
    applyFilter('salts', drawEllipse(400, 290, 380, 34, 'opacity=".9"')),
    drawFlakes([
      [240, 420],
      [300, 445],
      [560, 380],
      [700, 470],
    ]),
    drawSkirting(530),
    applyFilter('wash', drawEllipse(330, 600, 220, 20, 'fill="#5d4420" opacity=".4"')),
  ]);
}

function drawChimneyBreast(): string {
  return composeImage('portrait', 2, [
    drawPlaster('#a9b3a6'),
    applyFilter('shadow', applyFilter('plaster', drawRectangle(70, -100, 560, 900, '#c6cfc1'))),
    drawStain(390, 250, 170, 150),
    applyFilter('salts', drawEllipse(390, 260, 150, 120, 'opacity=".8"')),
    drawSkirting(760),
    applyFilter('shadow', applyFilter('plaster', drawRectangle(150, 500, 400, 358, '#ebe7dc'))),
    applyFilter('shadow', drawRectangle(120, 470, 460, 34, 'url(#gloss)')),
    applyFilter(
      'masonry',
      drawRectangle(205, 570, 290, 288, '#35373a'),
      '<path d="M130 856h440l50 62H85z" fill="#494b4d"/>',
    ),
    '<path d="M255 858V700a95 95 0 0 1 190 0v158" fill="#0b0a0a" stroke="#55585c" stroke-width="9"/>',
    ...range(4).map((index) => drawRectangle(262, 780 + index * 19, 176, 7, '#3d3f42')),
  ]);
}

function drawMouldyCorner(): string {
  return composeImage('landscape', 0, [
    drawPlaster('#eeece5'),
    '<path d="M520 270 1060 90v800H520z" fill="#3d3a2c" opacity=".24"/><path d="M520 270-100 110v800h620z" fill="#6b6444" opacity=".13"/>',
    applyFilter(
      'wash',
      '<path d="M150 175 520 270 860 158M520 270v330" fill="none" stroke="#464630" stroke-width="130" opacity=".3"/>',
    ),
    applyFilter(
      'mould',
      '<path d="M120 168 520 270 900 145M520 270v380" fill="none" stroke="#000" stroke-width="74"/>',
      drawEllipse(515, 290, 140, 105, 'opacity=".75"'),
    ),
  ]);
}

function drawWetWindow(): string {
  const getRandom = createRandom(5);
  const droplets = range(900).map(() => {
    const [x, y, radius] = [
      getRandom() * 960,
      480 - getRandom() ** 1.6 * 460,
      1.2 + getRandom() ** 3 * 5,
    ];
    return drawEllipse(x, y, radius, radius * 1.25, 'fill="url(#droplet)"');
  });
  const trails = range(22).map(() =>
    drawRectangle(getRandom() * 960, 120 + getRandom() * 280, 4, 400, '#46564e70'),
  );
  return composeImage('landscape', 4, [
    defineGradient('outside', ['#dfe8ef', '#b8c6cc', '#8e9d93', '#87928a']),
    defineGradient('droplet', ['#3d4a48', '#a9b7ba', '#ffffff']),
    drawRectangle(-100, -100, 1160, 700, 'url(#outside)'),
    applyFilter(
      'wash',
      drawEllipse(200, 300, 220, 150, 'fill="#61785a" opacity=".5"'),
      drawRectangle(640, 130, 400, 300, '#96736580'),
    ),
    applyFilter('chipped', ...trails),
    ...droplets,
    '<path d="M-100 484h668V-100h84v584h410v40H-100z" fill="#23262a"/><path d="M-100 492h676V-100h68v592h420v110H-100z" fill="#dfe0dd"/>',
    applyFilter('plaster', drawRectangle(-100, 640, 1160, 200, '#d6d0c0')),
    applyFilter('shadow', drawRectangle(-100, 570, 1160, 100, 'url(#gloss)')),
    applyFilter('mould', drawRectangle(60, 500, 820, 66, '#000')),
  ]);
}

function drawExtractorFan(): string {
  const louvres = range(9).map((index) =>
    drawRectangle(345, 215 + index * 31, 270, 17, 'url(#slot)'),
  );
  return composeImage('landscape', -4, [
    defineGradient('slot', ['#14120f', '#39342b', '#9a9382']),
    defineGradient('plastic', ['#f6f3e8', '#ddd8c6']),
    drawPlaster('#d5dee0'),
    '<path d="M-100 40h1160M-100 330h1160M-100 620h1160M120-100v960M480-100v960M840-100v960" stroke="#9a9d94" stroke-width="6"/>',
    applyFilter(
      'shadow',
      '<rect x="300" y="165" width="360" height="370" rx="22" fill="url(#plastic)" stroke="#fffdf6" stroke-width="3"/>',
    ),
    applyFilter('chipped', ...louvres),
    applyFilter('wash', drawEllipse(480, 350, 130, 125, 'fill="#7d735c" opacity=".4"')),
    applyFilter('shadow', drawRectangle(622, 535, 3, 300, '#f0ecdf')),
  ]);
}

function drawCeilingStain(): string {
  return composeImage('landscape', 7, [
    drawPlaster('#f0eee8'),
    drawStain(470, 310, 300, 170),
    drawFlakes([
      [450, 320],
      [505, 300],
    ]),
    applyFilter('plaster', drawRectangle(-100, 590, 1160, 300, '#b9c2c9')),
    applyFilter('shadow', drawRectangle(-100, 530, 1160, 70, 'url(#gloss)')),
  ]);
}

function drawNewPlaster(): string {
  return composeImage('landscape', 3, [
    drawPlaster('#e6e0d0'),
    applyFilter('plaster', applyFilter('chipped', drawRectangle(-100, 150, 1160, 420, '#cba58f'))),
    applyFilter(
      'wash',
      drawEllipse(300, 430, 300, 90, 'fill="#96705c" opacity=".5"'),
      drawEllipse(760, 300, 150, 60, 'fill="#e2c4b2" opacity=".7"'),
    ),
    drawSkirting(540),
  ]);
}

export const INTERIOR_IMAGES = {
  tideMark: drawTideMark,
  chimneyBreast: drawChimneyBreast,
  mouldyCorner: drawMouldyCorner,
  wetWindow: drawWetWindow,
  extractorFan: drawExtractorFan,
  ceilingStain: drawCeilingStain,
  newPlaster: drawNewPlaster,
};
