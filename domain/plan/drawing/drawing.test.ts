import { range } from 'es-toolkit';
import { createBounds, doBoundsOverlap } from '@/domain/plan/geometry/bounds';
import { createBayPlan, createRectanglePlan } from '@/domain/plan/shapes';
import {
  buildDocument,
  buildMarker,
  buildPlan,
  buildReading,
  buildRoom,
} from '@/test/builders/documentBuilders';
import { buildOpening, buildWalls } from '@/test/builders/planBuilders';
import { getMarkerColor } from './drawMarkers';
import { drawRoom } from './drawRoom';
import { drawStorey } from './drawStorey';
import { renderSvg } from './renderSvg';
import { getScaleBar } from './scaleBar';
import { buildRoomScene, cutOpenings } from './scene';
import { estimateTextWidth } from './textMetrics';

const PAGE_SIZE = { width: 640, height: 400 };

function buildSizedRoom(name, widthM, lengthM, markers = []) {
  return buildRoom({
    id: name,
    name,
    plan: { ...createRectanglePlan({ widthM, lengthM }), markers },
  });
}

function drawRooms(...rooms) {
  return drawStorey(buildDocument({ rooms }), 0, PAGE_SIZE);
}

function listTexts({ primitives }) {
  return primitives.filter(({ kind }) => kind === 'text').map(({ text }) => text);
}

function listOverlappingLabels({ primitives }) {
  const labels = primitives
    .filter(({ anchor }) => anchor === 'middle')
    .map(({ text, position, fontSize, isVertical }) => {
      const width = estimateTextWidth(text, fontSize);
      return {
        text,
        bounds: createBounds(
          position,
          isVertical ? { width: fontSize, height: width } : { width, height: fontSize },
        ),
      };
    });
  return labels.filter((label) =>
    labels.some((other) => other !== label && doBoundsOverlap(label.bounds, other.bounds)),
  );
}

test('cuts a door through the coincident wall of the next room', () => {
  const { openings } = buildRoomScene(
    buildPlan({ openings: [buildOpening({ wallIndex: 1, offset: 1, width: 1 })] }),
  );

  expect(cutOpenings(buildWalls([4, 3], [4, 0]), openings)).toEqual([
    ...buildWalls([4, 3], [4, 2]),
    ...buildWalls([4, 1], [4, 0]),
  ]);
});

test('opens a door into a room that was drawn anticlockwise', () => {
  const plan = buildPlan({
    walls: buildWalls([0, 0], [0, 3], [4, 3], [4, 0], [0, 0]),
    openings: [buildOpening()],
  });

  expect(buildRoomScene(plan).openings[0].swing.side).toBe('left');
});

test('colours a marker by the worst of its readings', () => {
  const readings = [buildReading({ id: 'dry', value: 10 }), buildReading({ id: 'wet', value: 30 })];

  expect(
    getMarkerColor(buildMarker({ readingIds: ['dry', 'wet'] }), { readings, equipment: [] }),
  ).toBe('error');
});

test('labels a storey with names, areas, markers, a legend and a scale', () => {
  const plan = buildPlan({
    markers: [buildMarker()],
    dampSegments: [{ wallIndex: 0, offset: 0, length: 2 }],
  });

  expect(listTexts(drawRooms(buildRoom({ plan })))).toEqual([
    'Living room',
    '12.0 m²',
    '1',
    'Dry',
    'At risk',
    'Wet',
    'Damp area',
    '0.5 m',
  ]);
});

test('keeps every label apart on a storey with a WC and a 30 m warehouse', () => {
  const markers = range(8).map((index) =>
    buildMarker({ label: String(index + 1), x: 0.4, y: 0.4 }),
  );

  const drawing = drawRooms(
    buildSizedRoom('Warehouse', 30, 20),
    buildSizedRoom('WC', 0.9, 1.4, markers),
    buildSizedRoom('Meter cupboard', 1, 1),
  );

  expect(listOverlappingLabels(drawing)).toEqual([]);
});

test('names a room that is too small for its label in a note', () => {
  const drawing = drawRooms(
    buildSizedRoom('Warehouse', 30, 20),
    buildSizedRoom('Meter cupboard', 1, 1),
  );

  expect(listTexts(drawing)).toEqual(expect.arrayContaining(['R1', 'R1: Meter cupboard 1.0 m²']));
});

test('states the length of a wall that is too short for its label', () => {
  const plan = createBayPlan({ widthM: 30, lengthM: 20, bayWidthM: 1.2, bayDepthM: 0.3 });

  expect(listTexts(drawRoom(buildDocument(), { plan }, PAGE_SIZE))).toContain(
    'B: 0.42 m · C: 0.60 m · D: 0.42 m',
  );
});

test('labels a damp segment with its length', () => {
  const plan = buildPlan({ dampSegments: [{ wallIndex: 1, offset: 0, length: 2.35 }] });

  expect(listTexts(drawRoom(buildDocument(), { plan }, PAGE_SIZE))).toContain('2.35 m');
});

test('sizes the scale bar to a round length', () => {
  expect(getScaleBar(18)).toEqual({ label: '5 m', widthPx: 90 });
});

test('escapes a room name in the SVG', () => {
  expect(renderSvg(drawRooms(buildSizedRoom('<b>Tŷ & "den"', 4, 3)))).toContain(
    '>&lt;b&gt;Tŷ &amp; &quot;den&quot;</text>',
  );
});
