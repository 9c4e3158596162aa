import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampTransform, getFittedSize, MIN_SCALE, scaleTransform } from './zoomGeometry';

const IDENTITY_TRANSFORM = { scale: MIN_SCALE, x: 0, y: 0 };
const DOUBLE_TAP_SCALE = 3;
const SWIPE_DISTANCE = 64;
const SWIPE_VELOCITY = 800;
// withTiming follows the system's Reduce Motion setting by default.
const TIMING = { duration: 180 };

/**
 * Pinch, pan and double-tap gestures for one photo. While the photo is not zoomed, a horizontal
 * pan calls `onSwipe` with 1 (next photo) or -1 (previous photo).
 */
export function usePhotoZoom({ viewportSize, imageSize, onSwipe }) {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const swipeOffset = useSharedValue(0);
  const [scale, setScale] = useState(MIN_SCALE);
  const layout = { viewportSize, fittedSize: getFittedSize(imageSize, viewportSize) };

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const current = transform.get();
      const focalPoint = { x: focalX, y: focalY };
      transform.set(scaleTransform(current, current.scale * scaleChange, focalPoint, layout));
    })
    .onEnd(() => scheduleOnRN(setScale, transform.get().scale));

  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      const current = transform.get();
      if (current.scale > MIN_SCALE) {
        const moved = { scale: current.scale, x: current.x + changeX, y: current.y + changeY };
        transform.set(clampTransform(moved, layout));
      } else if (numberOfPointers === 1) {
        swipeOffset.set(swipeOffset.get() + changeX);
      }
    })
    .onEnd(({ velocityX }) => {
      const offset = swipeOffset.get();
      const isSwipe = Math.abs(offset) > SWIPE_DISTANCE || Math.abs(velocityX) > SWIPE_VELOCITY;
      if (offset !== 0 && isSwipe) scheduleOnRN(onSwipe, -Math.sign(offset));
      swipeOffset.set(withTiming(0, TIMING));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const current = transform.get();
      const targetScale = current.scale > MIN_SCALE ? MIN_SCALE : DOUBLE_TAP_SCALE;
      transform.set(withTiming(scaleTransform(current, targetScale, { x, y }, layout), TIMING));
      scheduleOnRN(setScale, targetScale);
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: transform.get().x + swipeOffset.get() },
      { translateY: transform.get().y },
      { scale: transform.get().scale },
    ],
  }));

  function multiplyScale(factor) {
    const center = { x: viewportSize.width / 2, y: viewportSize.height / 2 };
    const target = scaleTransform(transform.get(), scale * factor, center, layout);
    transform.set(withTiming(target, TIMING));
    setScale(target.scale);
  }

  function resetZoom() {
    transform.set(IDENTITY_TRANSFORM);
    swipeOffset.set(0);
    setScale(MIN_SCALE);
  }

  const gesture = Gesture.Simultaneous(pinch, pan, doubleTap);
  return { gesture, animatedStyle, scale, multiplyScale, resetZoom };
}
