/** Colours on and around a photo. They are the same in both themes and in the PDF. */
export const PHOTO_COLORS = {
  annotation: '#E5252F',
  annotationOutline: '#FFFFFF',
  backdrop: '#05080D',
  scrim: 'rgba(5, 8, 13, 0.72)',
  onScrim: '#FFFFFF',
} as const;
