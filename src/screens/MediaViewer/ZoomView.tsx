import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampTranslation,
  IDENTITY_TRANSFORM,
  scaleAroundPoint,
  type Point,
  type Size,
  type ZoomTransform,
} from './zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 16;

export interface ZoomProps {
  /** Changing it to false resets the zoom. */
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

interface ZoomViewProps extends ZoomProps {
  /** The aspect ratio of the content, which is fitted inside the view. */
  aspectRatio: number;
  children: ReactNode;
}

/** Fills its parent, and zooms `children` by pinch or double tap. */
export function ZoomView({
  aspectRatio,
  isZoomed,
  onZoomChange,
  children,
}: ZoomViewProps): ReactElement {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const transform = useSharedValue({ ...IDENTITY_TRANSFORM });
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  useEffect(() => {
    if (!isZoomed) {
      transform.set(withTiming({ ...IDENTITY_TRANSFORM }));
    }
  }, [isZoomed, transform]);

  function computeScaledTransform(factor: number, focalPoint: Point): ZoomTransform {
    'worklet';
    const scaledTransform = scaleAroundPoint(transform.get(), factor, focalPoint, viewport);
    return clampTranslation(scaledTransform, aspectRatio, viewport);
  }

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(computeScaledTransform(scaleChange, { x: focalX, y: focalY }));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));

  // While it is disabled, a drag reaches the pager.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(
        clampTranslation({ scale, x: x + changeX, y: y + changeY }, aspectRatio, viewport),
      );
    });

  const doubleTap = Gesture.Tap()
    .withTestId('double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(tapPoint => {
      if (!isZoomed) {
        transform.set(withTiming({ ...computeScaledTransform(DOUBLE_TAP_SCALE, tapPoint) }));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onLayout={event => setViewport(event.nativeEvent.layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
