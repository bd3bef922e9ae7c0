import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useCurrentUser } from '../../hooks/useSession';
import type { FollowStatus, ListedUser } from '../../services/api/generated';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPendingToggle } from '../../store/social/togglesSlice';
import { setFollow } from '../../store/social/toggleThunks';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { PillButton } from '../Pill';

const APPEARANCES = {
  none: { label: 'Follow', icon: 'account-plus-outline', tone: 'primary' },
  pending: { label: 'Requested', icon: 'clock-outline', tone: 'tonal' },
  accepted: { label: 'Following', icon: 'account-check-outline', tone: 'tonal' },
} as const;

interface FollowButtonProps {
  user: ListedUser & { isFollower?: boolean };
  /** `pill` suits a row, `button` a profile. */
  variant?: 'pill' | 'button';
  style?: StyleProp<ViewStyle>;
}

function predictStatus(user: ListedUser, pendingValue: boolean | undefined): FollowStatus {
  if (pendingValue === undefined) {
    return user.followStatus;
  }
  if (!pendingValue) {
    return 'none';
  }
  return user.isPrivate ? 'pending' : 'accepted';
}

/** Follow, Requested or Following. Renders nothing for the current user. */
export function FollowButton({
  user,
  variant = 'pill',
  style,
}: FollowButtonProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const isNarrow = useIsNarrowScreen();
  const isOffline = useIsOffline();
  const currentUser = useCurrentUser();
  const status = useAppSelector(state => predictStatus(user, selectPendingToggle(state, user.id)));

  function confirmUnfollow(): Promise<boolean> {
    return confirm({
      title: `Unfollow ${user.displayName}?`,
      message: "Their account is private, so you'd need to ask to follow again.",
      confirmLabel: 'Unfollow',
      isDestructive: true,
    });
  }

  async function handlePress(): Promise<void> {
    const losesApproval = status === 'accepted' && user.isPrivate;
    if (!losesApproval || (await confirmUnfollow())) {
      dispatch(setFollow(user, status === 'none')).catch(showError);
    }
  }

  if (user.id === currentUser.id) {
    return null;
  }
  const { icon, tone } = APPEARANCES[status];
  const label = status === 'none' && user.isFollower ? 'Follow back' : APPEARANCES[status].label;
  const buttonProps = {
    label,
    style,
    'aria-label': `${label} ${user.displayName}`,
    disabled: isOffline,
    onPress: handlePress,
  };
  if (variant === 'button') {
    return <Button {...buttonProps} icon={isNarrow ? undefined : icon} variant={tone} />;
  }
  const color = tone === 'primary' ? 'onPrimary' : 'primaryText';
  return isNarrow ? (
    <IconButton {...buttonProps} icon={icon} variant={tone} color={color} />
  ) : (
    <PillButton {...buttonProps} tone={tone} />
  );
}
