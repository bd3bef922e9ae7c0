import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Community } from '../../services/api/generated';
import { useTheme } from '../../theme/useTheme';
import { MediaImage } from '../media/MediaImage';
import { buildLandscape, LANDSCAPE_HEIGHT, LANDSCAPE_WIDTH } from './buildLandscape';

interface CommunityCoverProps {
  community: Pick<Community, 'id' | 'coverUrl'>;
  /** Sets the size and the corners. The picture is cropped to fill them. */
  style: StyleProp<ViewStyle>;
}

/** Decorative. The drawing stays behind the photo, and so shows while it loads or if it fails. */
export function CommunityCover({ community, style }: CommunityCoverProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <LandscapeDrawing communityId={community.id} />
      {community.coverUrl !== undefined && (
        <MediaImage
          isThumbnail
          url={community.coverUrl}
          hasPlaceholder={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const LandscapeDrawing = memo(function LandscapeDrawing({
  communityId,
}: {
  communityId: string;
}): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const { palette, sun, stars, birdsPath, ridgePaths, treesPath } = buildLandscape(communityId);
  const [, , nearRidgeColor] = palette.ridges;
  const haloOpacity = palette.isNight ? 0.07 : 0.18;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${LANDSCAPE_WIDTH} ${LANDSCAPE_HEIGHT}`}
      preserveAspectRatio="xMidYMax slice"
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.1" stopColor={palette.sky[0]} />
          <Stop offset="0.72" stopColor={palette.sky[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={LANDSCAPE_WIDTH} height={LANDSCAPE_HEIGHT} fill={`url(#${gradientId})`} />
      <G fill={colors.onScrim}>
        {stars.map(({ x, y, radius }) => (
          <Circle key={x} cx={x} cy={y} r={radius} opacity={0.75} />
        ))}
        <Circle cx={sun.x} cy={sun.y} r={40} opacity={haloOpacity} />
        <Circle cx={sun.x} cy={sun.y} r={29} opacity={haloOpacity} />
        <Circle cx={sun.x} cy={sun.y} r={19} opacity={0.9} />
      </G>
      <Path
        d={birdsPath}
        fill="none"
        stroke={nearRidgeColor}
        strokeWidth={1.1}
        strokeLinecap="round"
        strokeLinejoin="round"
        opacity={0.7}
      />
      {palette.ridges.map((color, index) => (
        <Path key={color} d={ridgePaths[index]} fill={color} />
      ))}
      <Path d={treesPath} fill={nearRidgeColor} />
    </Svg>
  );
});

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
