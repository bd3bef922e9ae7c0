import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A drag that first travels this far sideways pages instead. */
const ACTIVATION_DISTANCE = 16;
const CLOSE_DISTANCE = 120;

interface DragToCloseProps {
  isEnabled: boolean;
  children: ReactNode;
}

/** Fills its parent. A downward drag moves `children` and, if long enough, closes the screen. */
export function DragToClose({ isEnabled, children }: DragToCloseProps): ReactElement {
  const { goBack } = useNavigation();
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const drag = Gesture.Pan()
    .withTestId('drag-to-close')
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .failOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, isCompleted) => {
      if (isCompleted && translationY >= CLOSE_DISTANCE) {
        scheduleOnRN(goBack);
      } else {
        offset.set(withTiming(0));
      }
    });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
