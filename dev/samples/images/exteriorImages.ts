import { range } from 'es-toolkit';
import {
  applyFilter,
  composeImage,
  defineGradient,
  drawBrickwork,
  drawEllipse,
  drawRectangle,
} from './svgParts';

const STONE_COLOR = '#d3cab6';

function drawSashWindow(x: number, y: number, width: number, height: number): string {
  return [
    applyFilter(
      'masonry',
      drawRectangle(x - 9, y - 20, width + 18, 20, STONE_COLOR),
      drawRectangle(x - 7, y + height, width + 14, 10, STONE_COLOR),
    ),
    drawRectangle(x, y, width, height, 'url(#glass)'),
    drawRectangle(x, y, width / 5, height, '#e8e2d250'),
    drawRectangle(x + width * 0.8, y, width / 5, height, '#e8e2d250'),
    `<path d="M${x + 3} ${y + 3}h${width - 6}v${height - 6}h${6 - width}zm0 ${height / 2 - 3}h${width - 6}" fill="none" stroke="#eeede8" stroke-width="5"/>`,
    `<path d="M${x + 2} ${y + height}V${y + 2}h${width - 2}M${x - 5} ${y + height + 12}h${width + 14}" fill="none" stroke="#000" stroke-opacity=".3" stroke-width="4"/>`,
  ].join('');
}

function drawHouseFront(x: number, doorColor: string): string {
  const doorPanels = range(4).map(
    (index) =>
      `<rect x="${354 + (index % 2) * 31}" y="${482 + Math.floor(index / 2) * 78}" width="22" height="64" fill="#00000026" stroke="#ffffff26" stroke-width="2"/>`,
  );
  return `<g transform="translate(${x} 0)">${[
    applyFilter(
      'masonry',
      drawRectangle(-40, 38, 80, 74, '#7d4a39'),
      drawRectangle(-45, 44, 90, 9, '#673b2e'),
      ...[-30, -7, 16].map((potX) => drawRectangle(potX, 12, 14, 27, '#b0704c')),
    ),
    drawSashWindow(115, 215, 110, 125),
    drawSashWindow(340, 215, 80, 125),
    applyFilter(
      'shadow',
      applyFilter(
        'masonry',
        drawRectangle(48, 410, 244, 235, STONE_COLOR),
        '<path d="M38 412l50-36h164l50 36z" fill="#50565f"/>',
      ),
    ),
    drawSashWindow(60, 440, 42, 135),
    drawSashWindow(122, 440, 96, 138),
    drawSashWindow(238, 440, 42, 135),
    drawRectangle(228, 412, 64, 233, '#00000030'),
    applyFilter('masonry', `<path d="M330 645V460a50 50 0 0 1 100 0v185z" fill="${STONE_COLOR}"/>`),
    '<path d="M344 462a36 36 0 0 1 72 0z" fill="url(#glass)"/>',
    drawRectangle(344, 468, 72, 170, doorColor),
    ...doorPanels,
    drawRectangle(369, 550, 22, 6, '#c9a850'),
    applyFilter('shadow', drawRectangle(-5, 170, 10, 475, 'url(#pipe)')),
  ].join('')}</g>`;
}

function drawTerrace(): string {
  const slateCourses = range(8).map(
    (row) =>
      `<path d="M${-100 - (row % 2) * 9} ${96 + row * 10}h1200" stroke="#59606a" stroke-width="8.5" stroke-dasharray="17 1"/>`,
  );
  return composeImage('landscape', -1.5, [
    defineGradient('sky', ['#8fb0d4', '#dde6ee']),
    drawBrickwork(22),
    drawRectangle(-100, -100, 1160, 200, 'url(#sky)'),
    applyFilter('wash', drawEllipse(420, 20, 260, 26, 'fill="#fff"')),
    applyFilter('masonry', drawRectangle(-100, 90, 1160, 82, '#343940'), ...slateCourses),
    applyFilter('wash', drawRectangle(-100, 150, 1160, 40, '#15100c50')),
    applyFilter('shadow', drawRectangle(-100, 168, 1160, 10, '#17181a')),
    drawHouseFront(-240, '#5d1f24'),
    drawHouseFront(240, '#1f3f55'),
    drawHouseFront(720, '#2c4632'),
    applyFilter('wash', drawRectangle(-100, 620, 1160, 60, '#262b1870')),
    applyFilter('masonry', drawRectangle(-100, 643, 1160, 200, '#8d8b86')),
    ...range(12).map(
      (index) =>
        `<path d="M${index * 90} 643L${index * 120 - 160} 760" stroke="#55534e" stroke-width="1.5"/>`,
    ),
  ]);
}

function drawRaisedPath(): string {
  const holes = range(21).map((index) =>
    drawRectangle(398 + (index % 7) * 27, 402 + Math.floor(index / 7) * 30, 15, 18, '#150e0a'),
  );
  return composeImage('landscape', 4, [
    drawBrickwork(210),
    applyFilter(
      'masonry',
      applyFilter('chipped', drawRectangle(380, 386, 212, 130, '#a65d3c'), ...holes),
    ),
    applyFilter('wash', drawRectangle(-100, 300, 1160, 260, '#17130c70')),
    applyFilter(
      'masonry',
      applyFilter(
        'chipped',
        drawRectangle(-100, 478, 1160, 400, '#8c8a83'),
        '<path d="M-100 480h1160M250 480 90 800M700 480l130 320M-100 640h1160" stroke="#35332b" stroke-width="7"/>',
      ),
    ),
    applyFilter('wash', drawEllipse(480, 530, 420, 44, 'fill="#23261f" opacity=".45"')),
    applyFilter(
      'moss',
      drawRectangle(-100, 435, 460, 85, '#000'),
      drawRectangle(620, 440, 440, 75, '#000'),
    ),
  ]);
}

function drawLeakingGutter(): string {
  return composeImage('portrait', -7, [
    drawBrickwork(105),
    applyFilter('wash', '<path d="M270 150h200l80 850H190z" fill="#12140c" opacity=".55"/>'),
    applyFilter('moss', '<path d="M300 180h130l50 620H260z" opacity=".75"/>'),
    applyFilter('salts', drawEllipse(570, 620, 26, 230), drawEllipse(160, 700, 24, 180)),
    drawRectangle(-100, -100, 1000, 190, '#d3dde6'),
    applyFilter('masonry', drawRectangle(-100, 60, 1000, 50, '#4b5159')),
    applyFilter('shadow', drawRectangle(-100, 110, 1000, 90, 'url(#gloss)')),
    applyFilter(
      'shadow',
      drawRectangle(-100, 104, 1000, 56, '#1d1f22'),
      drawRectangle(-100, 112, 1000, 5, '#61666c'),
      drawRectangle(335, 160, 58, 900, 'url(#pipe)'),
      drawRectangle(310, 100, 108, 78, 'url(#pipe)'),
      drawRectangle(326, 520, 76, 44, 'url(#pipe)'),
    ),
  ]);
}

export const EXTERIOR_IMAGES = {
  terrace: drawTerrace,
  raisedPath: drawRaisedPath,
  leakingGutter: drawLeakingGutter,
};
