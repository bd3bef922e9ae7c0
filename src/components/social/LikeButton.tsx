import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServices } from '../../platform/ServicesProvider';
import type { Entry } from '../../services/api/generated';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPendingToggle } from '../../store/social/togglesSlice';
import { setLike } from '../../store/social/toggleThunks';
import { formatCompactNumber, formatCount } from '../../utils/formatCount';
import { PillButton } from '../Pill';

export function LikeButton({ entry }: { entry: Entry }): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const isOffline = useIsOffline();
  const showError = useErrorToast();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const isLiked = useAppSelector(state => selectPendingToggle(state, entry.id)) ?? entry.isLiked;
  const likeCount = entry.likeCount - Number(entry.isLiked) + Number(isLiked);

  function handlePress(): void {
    if (!isLiked) {
      haptics.trigger('impact');
      scale.set(withSequence(withTiming(1.18, { duration: 90 }), withSpring(1)));
    }
    dispatch(setLike(entry.id, !isLiked)).catch(showError);
  }

  return (
    <Animated.View style={scaleStyle}>
      <PillButton
        icon={isLiked ? 'heart' : 'heart-outline'}
        tone={isLiked ? 'tonal' : 'neutral'}
        label={formatCompactNumber(likeCount)}
        aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
        disabled={isOffline}
        onPress={handlePress}
      />
    </Animated.View>
  );
}
