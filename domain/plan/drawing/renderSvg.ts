import { escape } from 'es-toolkit';
import { LIGHT_COLORS } from '@/constants/theme';
import {
  type Drawing,
  getTextAttributes,
  type PathPrimitive,
  type TextPrimitive,
} from './primitives';

function renderElement(
  name: string,
  attributes: Record<string, string | number | undefined>,
  markup = '',
): string {
  const attributeMarkup = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([attributeName, value]) => ` ${attributeName}="${escape(String(value))}"`)
    .join('');
  return `<${name}${attributeMarkup}>${markup}</${name}>`;
}

function renderPath({ pathData, fill, stroke, strokeWidth }: PathPrimitive): string {
  return renderElement('path', {
    d: pathData,
    fill: fill ? LIGHT_COLORS[fill] : 'none',
    stroke: stroke && LIGHT_COLORS[stroke],
    'stroke-width': strokeWidth?.toFixed(2),
  });
}

function renderText(primitive: TextPrimitive): string {
  const attributes = {
    ...getTextAttributes(primitive),
    fill: LIGHT_COLORS[primitive.color],
    'font-size': primitive.fontSize,
    'font-weight': primitive.isBold ? 600 : 400,
    'text-anchor': primitive.anchor,
  };
  return renderElement('text', attributes, escape(primitive.text));
}

/** Returns `drawing` as inline SVG that fills its container's width and inherits its font. */
export function renderSvg({ width, height, primitives }: Drawing): string {
  const elements = primitives.map((primitive) =>
    primitive.kind === 'path' ? renderPath(primitive) : renderText(primitive),
  );
  return renderElement(
    'svg',
    { viewBox: `0 0 ${width} ${height}`, width: '100%' },
    elements.join(''),
  );
}
