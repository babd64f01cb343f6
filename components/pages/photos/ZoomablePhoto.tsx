import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Photo } from '@/domain/photos/schema';
import { PhotoImage } from './PhotoImage';
import type { ViewportSizes } from './PhotoViewport';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE_PT = 60;
const FITTED_TRANSFORM = { x: 0, y: 0, scale: 1 };

type Transform = typeof FITTED_TRANSFORM;

interface ZoomablePhotoProps extends ViewportSizes {
  photo: Photo;
  /** `indexStep` is 1 for the next photo and -1 for the previous one. */
  onSwipe(indexStep: number): void;
}

/** A pinch or a double tap zooms. A drag pans a zoomed photo, and swipes one that is not. */
export function ZoomablePhoto({
  photo,
  imageSize,
  viewportSize,
  onSwipe,
}: ZoomablePhotoProps): ReactElement {
  const transform = useSharedValue(FITTED_TRANSFORM);
  const isSwiping = useSharedValue(false);
  const { width, height } = viewportSize;

  const clampTranslation = ({ x, y, scale }: Transform): Transform => {
    'worklet';
    const maxX = Math.max(0, (imageSize.width * scale - width) / 2);
    const maxY = Math.max(0, (imageSize.height * scale - height) / 2);
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale };
  };

  /** Keeps the part of the photo at the viewport's point (`focalX`, `focalY`) where it is. */
  const calculateZoom = (factor: number, focalX: number, focalY: number): Transform => {
    'worklet';
    const current = transform.get();
    const scale = clamp(current.scale * factor, 1, MAX_SCALE);
    const growth = scale / current.scale - 1;
    return clampTranslation({
      x: current.x + (current.x + width / 2 - focalX) * growth,
      y: current.y + (current.y + height / 2 - focalY) * growth,
      scale,
    });
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      isSwiping.set(false);
      transform.set(calculateZoom(scaleChange, focalX, focalY));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({ x, y }) => {
      transform.set(
        withTiming(
          transform.get().scale > 1 ? FITTED_TRANSFORM : calculateZoom(DOUBLE_TAP_SCALE, x, y),
        ),
      );
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onActivate: () => {
      isSwiping.set(transform.get().scale === 1);
    },
    onUpdate: ({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      transform.set(
        isSwiping.get()
          ? { x: x + changeX, y, scale }
          : clampTranslation({ x: x + changeX, y: y + changeY, scale }),
      );
    },
    onDeactivate: ({ translationX }) => {
      if (!isSwiping.get()) return;
      if (Math.abs(translationX) > MIN_SWIPE_DISTANCE_PT) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
      transform.set(withTiming(FITTED_TRANSFORM));
    },
  });
  const gesture = useSimultaneousGestures(pinch, doubleTap, pan);

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={photo.caption || 'Photo'} style={styles.touchArea}>
        <Animated.View style={animatedStyle}>
          <PhotoImage photo={photo} isFullSize style={imageSize} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' },
});
