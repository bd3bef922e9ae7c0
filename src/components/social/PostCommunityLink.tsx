import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Entry } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** Names the community that reads a post and its comments. Renders nothing for other posts. */
export function PostCommunityLink({ entry }: { entry: Entry }): ReactElement | null {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { communityId, communityName = 'a community' } = entry;
  if (communityId === undefined) {
    return null;
  }
  return (
    <Touchable
      aria-label={`Shared with ${communityName}`}
      style={styles.row}
      onPress={() => navigate('CommunityHome', { communityId })}
    >
      <Icon name="account-group-outline" size={18} color="primaryText" />
      <AppText variant="label" color="primaryText" numberOfLines={1} style={styles.name}>
        {communityName}
      </AppText>
      <Icon name="chevron-right" size={18} color="primaryText" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, minTouchSize, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: minTouchSize,
    marginTop: -spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  name: { flex: 1 },
}));
