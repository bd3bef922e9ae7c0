import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { CommunityCover } from '../../components/communities/CommunityCover';
import { createStyles } from '../../theme/createStyles';
import type { ChatDetails } from './useChatDetails';

const PICTURE_SIZE = 88;

/** Shows whom the first message will reach. */
export function EmptyChatState({ chat: { peer, community } }: { chat: ChatDetails }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {peer && <Avatar user={peer} size={PICTURE_SIZE} />}
      {community && <CommunityCover community={community} style={styles.cover} />}
      <AppText role="heading" variant="sectionTitle" align="center" style={styles.title}>
        Say hello
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {community
          ? 'Every member can read this chat, including those who join later.'
          : 'A kind word is a good way to start.'}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  cover: { width: 2 * PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radius.card },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 264 },
}));
