import { useRef, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { formatCount } from '@/domain/format/text';
import { createAnnotationAt, createDraggedAnnotation } from '@/domain/photos/createAnnotation';
import type { Annotation, Photo } from '@/domain/photos/schema';
import type { Size } from '@/domain/plan/geometry/bounds';
import type { Point } from '@/domain/primitives';
import { PhotoImage } from './PhotoImage';

/** Where a screen reader's actions put an annotation. */
const NAMED_POINTS: Record<string, Point> = {
  centre: { x: 0.5, y: 0.5 },
  'top left': { x: 0.25, y: 0.25 },
  'top right': { x: 0.75, y: 0.25 },
  'bottom left': { x: 0.25, y: 0.75 },
  'bottom right': { x: 0.75, y: 0.75 },
};

interface AnnotationCanvasProps {
  photo: Photo;
  imageSize: Size;
  shape: Annotation['shape'];
  onAdd(annotation: Annotation): void;
}

/** A drag draws `shape` from its start to its end, and a tap adds one of the default size. */
export function AnnotationCanvas({
  photo,
  imageSize,
  shape,
  onAdd,
}: AnnotationCanvasProps): ReactElement {
  const [draggedAnnotation, setDraggedAnnotation] = useState<Annotation | null>(null);
  const touchStartRef = useRef({ x: 0, y: 0, pageX: 0, pageY: 0 });

  function startTouch({
    nativeEvent: { locationX, locationY, pageX, pageY },
  }: GestureResponderEvent): void {
    touchStartRef.current = {
      x: locationX / imageSize.width,
      y: locationY / imageSize.height,
      pageX,
      pageY,
    };
  }

  /** Uses page coordinates, because Android measures `locationX` from whichever view is under the pointer. */
  function readDrag({ nativeEvent }: GestureResponderEvent): Annotation | null {
    const { x, y, pageX, pageY } = touchStartRef.current;
    return createDraggedAnnotation(
      shape,
      { x, y },
      {
        x: x + (nativeEvent.pageX - pageX) / imageSize.width,
        y: y + (nativeEvent.pageY - pageY) / imageSize.height,
      },
    );
  }

  function endTouch(event: GestureResponderEvent): void {
    const { x, y } = touchStartRef.current;
    setDraggedAnnotation(null);
    onAdd(readDrag(event) ?? createAnnotationAt(shape, { x, y }));
  }

  const annotations = draggedAnnotation
    ? [...photo.annotations, draggedAnnotation]
    : photo.annotations;
  return (
    <View
      accessible
      role="img"
      aria-label={`Photo with ${formatCount(photo.annotations.length, 'mark')}`}
      accessibilityActions={Object.keys(NAMED_POINTS).map((name) => ({
        name,
        label: `Add ${shape} at the ${name}`,
      }))}
      onAccessibilityAction={({ nativeEvent }) =>
        onAdd(createAnnotationAt(shape, NAMED_POINTS[nativeEvent.actionName]))
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startTouch}
      onResponderMove={(event) => setDraggedAnnotation(readDrag(event))}
      onResponderRelease={endTouch}
      onResponderTerminate={() => setDraggedAnnotation(null)}
    >
      <PhotoImage photo={{ ...photo, annotations }} isFullSize style={imageSize} />
    </View>
  );
}
