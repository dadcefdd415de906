import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

function clampValue(value, min, max) {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** Limits an offset from the center so that the content does not leave the edge of the frame. */
function clampOffset(offset, contentLength, frameLength) {
  "worklet";
  const maxOffset = Math.max(0, (contentLength - frameLength) / 2);
  return clampValue(offset, -maxOffset, maxOffset);
}

/**
 * Pinch, double tap and drag for content of `contentSize` that is centered in `frameSize`.
 * A horizontal swipe without zoom calls `onSwipe(1)` for the next item or `onSwipe(-1)`.
 */
export function useZoomGesture({ contentSize, frameSize, onSwipe }) {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function clampTransform({ scale, x, y }) {
    "worklet";
    return {
      scale,
      x: clampOffset(x, contentSize.width * scale, frameSize.width),
      y: clampOffset(y, contentSize.height * scale, frameSize.height),
    };
  }

  /** Returns the transform at `scale` that keeps the content under the focal point in position. */
  function getZoomedTransform(scale, focalX, focalY) {
    "worklet";
    const current = transform.get();
    const ratio = scale / current.scale;
    const originX = focalX - frameSize.width / 2;
    const originY = focalY - frameSize.height / 2;
    return clampTransform({
      scale,
      x: originX + (current.x - originX) * ratio,
      y: originY + (current.y - originY) * ratio,
    });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const scale = clampValue(transform.get().scale * scaleChange, 1, MAX_SCALE);
    transform.set(getZoomedTransform(scale, focalX, focalY));
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onEnd(({ x, y }) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(getZoomedTransform(scale, x, y)));
    });

  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }));
    })
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe = transform.get().scale === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE;
      if (isCompleted && isSwipe) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, doubleTap, drag), zoomStyle };
}
