import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

const HEART_PATH =
  'M0-4C-7-13-24-21-24-35c0-8 6-13 12.5-13C-6-48-2-45 0-41c2-4 6-7 11.5-7C18-48 24-43 24-35 24-21 7-13 0-4Z';

/** Clockwise from the top. */
const HEART_COLORS: ColorName[] = ['primary', 'logoSecondary', 'logoTertiary'];

interface LogoMarkProps {
  size: number;
  /** How many hearts are filled, 0 to 3. A change animates. */
  filledCount?: number;
}

export function LogoMark({ size, filledCount = 3 }: LogoMarkProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {HEART_COLORS.map((color, index) => (
        <Heart key={color} color={color} angle={index * 120} isFilled={index < filledCount} />
      ))}
    </View>
  );
}

interface HeartProps {
  color: ColorName;
  angle: number;
  isFilled: boolean;
}

function Heart({ color, angle, isFilled }: HeartProps): ReactElement {
  const { colors } = useTheme();
  const transform = `rotate(${angle})`;
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isFilled ? 1 : 0),
    transform: [{ scale: withSpring(isFilled ? 1 : 0.6) }],
  }));
  return (
    <>
      {!isFilled && (
        <HeartShape transform={transform} fill={colors.surface} stroke={colors.logoSecondary} />
      )}
      <Animated.View style={[StyleSheet.absoluteFill, fillStyle]}>
        <HeartShape transform={transform} fill={colors[color]} stroke={colors[color]} />
      </Animated.View>
    </>
  );
}

function HeartShape(pathProps: PathProps): ReactElement {
  return (
    <Svg viewBox="-53 -57 106 106" width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Path d={HEART_PATH} strokeWidth={2.5} strokeLinejoin="round" {...pathProps} />
    </Svg>
  );
}
