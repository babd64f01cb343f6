import { meanBy } from 'es-toolkit';
import type { Annotation } from './schema';

/** Which part of a cropped axis stays visible, in the words of SVG's `preserveAspectRatio`. */
export type CropAlignment = 'Min' | 'Mid' | 'Max';

/** Returns the alignment on `axis` that keeps what `annotations` point at inside a thumbnail. */
export function getCropAlignment(annotations: Annotation[], axis: 'x' | 'y'): CropAlignment {
  if (annotations.length === 0) return 'Mid';
  const position = meanBy(annotations, ({ shape, start, end }) =>
    shape === 'arrow' ? end[axis] : (start[axis] + end[axis]) / 2,
  );
  if (position < 0.4) return 'Min';
  return position > 0.6 ? 'Max' : 'Mid';
}
