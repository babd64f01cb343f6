import type { Point } from '@/domain/primitives';
import { measureStrokes } from '@/domain/signatures/strokes';
import type { SignaturePadProps } from '@/services/device/nativeViews';
import { useImperativeHandle, useState, type PointerEvent, type ReactElement } from 'react';

const PEN_WIDTH_PX = 3;
const PIXEL_RATIO = 2;

function buildPathData(strokes: Point[][]): string {
  return strokes
    .map((points) => `M${[points[0], ...points].map(({ x, y }) => `${x} ${y}`).join('L')}`)
    .join('');
}

function renderPngBase64(strokes: Point[][]): string {
  const { left, top, width, height } = measureStrokes(strokes);
  const canvas = document.createElement('canvas');
  canvas.width = (width + 2 * PEN_WIDTH_PX) * PIXEL_RATIO;
  canvas.height = (height + 2 * PEN_WIDTH_PX) * PIXEL_RATIO;

  const context = canvas.getContext('2d')!;
  Object.assign(context, { lineWidth: PEN_WIDTH_PX, lineCap: 'round', lineJoin: 'round' });
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.translate(PEN_WIDTH_PX - left, PEN_WIDTH_PX - top);
  context.stroke(new Path2D(buildPathData(strokes)));
  return canvas.toDataURL().split(',')[1];
}

function getPoint({ clientX, clientY, currentTarget }: PointerEvent): Point {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

export function BrowserSignaturePad({ ref, onStrokeEnd }: SignaturePadProps): ReactElement {
  const [strokes, setStrokes] = useState<Point[][]>([]);

  useImperativeHandle(ref, () => ({
    clearStrokes: () => setStrokes([]),
    captureSignature: async () =>
      strokes.length > 0 ? { strokes, pngBase64: renderPngBase64(strokes) } : null,
  }));

  function startStroke(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    setStrokes([...strokes, [getPoint(event)]]);
  }

  function extendStroke(event: PointerEvent): void {
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) return;
    const point = getPoint(event);
    setStrokes((current) => [...current.slice(0, -1), [...current[current.length - 1], point]]);
  }

  return (
    <svg
      data-testid="signature-pad"
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onLostPointerCapture={onStrokeEnd}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        touchAction: 'none',
        userSelect: 'none',
      }}
    >
      <path
        d={buildPathData(strokes)}
        fill="none"
        stroke="black"
        strokeWidth={PEN_WIDTH_PX}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
