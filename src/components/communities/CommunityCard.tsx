import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { Community, Membership } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { formatCount } from '../../utils/formatCount';
import { ROLE_LABELS } from '../../utils/membership';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconLabel } from '../IconLabel';
import { Pill } from '../Pill';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';
import { CommunityCover } from './CommunityCover';
import { CommunityDescription } from './CommunityDescription';

type CardVariant = 'summary' | 'full';

interface CommunityCardProps {
  community: Community;
  /** `summary` has a lower cover and truncates the texts. */
  variant: CardVariant;
  /** Shown across from the member count. */
  detail?: ReactNode;
  children?: ReactNode;
}

export function CommunityCard({
  community,
  variant,
  detail,
  children,
}: CommunityCardProps): ReactElement {
  const styles = useStyles();
  const coverStyle = useCoverStyle(variant);
  const { name, description, memberCount, membership } = community;
  const isSummary = variant === 'summary';
  const numberOfLines = isSummary ? 2 : undefined;
  return (
    <Card style={styles.card}>
      <CommunityCover community={community} style={coverStyle} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <AppText
            role={isSummary ? undefined : 'heading'}
            variant={isSummary ? 'cardTitle' : 'tabTitle'}
            numberOfLines={numberOfLines}
            style={styles.name}
          >
            {name}
          </AppText>
          {membership && <MembershipPill membership={membership} />}
        </View>
        {description !== '' &&
          (isSummary ? (
            <AppText color="textMuted" numberOfLines={numberOfLines}>
              {description}
            </AppText>
          ) : (
            <CommunityDescription text={description} />
          ))}
        <View style={styles.detailRow}>
          <IconLabel icon="account-group-outline" label={formatCount(memberCount, 'member')} />
          {detail}
        </View>
        {children}
      </View>
    </Card>
  );
}

function useCoverStyle(variant: CardVariant): StyleProp<ViewStyle> {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  return [styles.cover, variant === 'summary' || isNarrow ? styles.lowCover : styles.highCover];
}

export function formatMembership({ role, status }: Membership): string {
  return status === 'pending' ? 'Requested' : ROLE_LABELS[role];
}

function MembershipPill({ membership }: { membership: Membership }): ReactElement {
  const tone = membership.status === 'pending' ? 'warning' : 'tonal';
  return <Pill size="small" tone={tone} label={formatMembership(membership)} />;
}

export function CommunityCardsSkeleton({ variant }: { variant: CardVariant }): ReactElement {
  const styles = useStyles();
  const coverStyle = useCoverStyle(variant);
  return (
    <Skeleton>
      {Array.from({ length: variant === 'summary' ? 3 : 1 }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={[coverStyle, styles.coverPlaceholder]} />
          <View style={[styles.body, styles.skeletonBody]}>
            <SkeletonBlock width="50%" height={18} />
            <SkeletonBlock width="85%" />
            <SkeletonBlock width="30%" />
            {variant === 'full' && <SkeletonBlock height={52} borderRadius={26} />}
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: { gap: 0, padding: 0 },
  // The radius inside the card's border.
  cover: { borderTopLeftRadius: radius.card - 1, borderTopRightRadius: radius.card - 1 },
  lowCover: { aspectRatio: 3.3 },
  highCover: { aspectRatio: 2.65 },
  coverPlaceholder: { backgroundColor: colors.divider },
  body: { gap: spacing.xs, padding: spacing.lg, paddingTop: 14 },
  skeletonBody: { gap: spacing.md },
  // A long name takes the whole line, and the pill moves below it.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  name: { flexShrink: 1, maxWidth: '100%' },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
}));
