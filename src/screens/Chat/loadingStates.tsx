import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '../../components/states/Banner';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { Spinner } from '../../components/states/Spinner';
import { TextButton } from '../../components/TextButton';
import { createStyles } from '../../theme/createStyles';

const SKELETON_BUBBLES = [
  { alignItems: 'flex-start', width: '64%', height: 66 },
  { alignItems: 'flex-end', width: '48%', height: 44 },
  { alignItems: 'flex-start', width: '40%', height: 44 },
  { alignItems: 'flex-end', width: '70%', height: 66 },
  { alignItems: 'flex-start', width: '56%', height: 44 },
] as const;

export function ChatSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      {SKELETON_BUBBLES.map(({ alignItems, ...size }, index) => (
        <View key={index} style={{ alignItems }}>
          <SkeletonBlock {...size} borderRadius={20} />
        </View>
      ))}
    </Skeleton>
  );
}

interface OlderMessagesStatusProps {
  request: { isLoading: boolean; isError: boolean };
  onLoad(): void;
}

export function OlderMessagesStatus({ request, onLoad }: OlderMessagesStatusProps): ReactElement {
  const styles = useStyles();
  if (request.isError) {
    // One line, as high as the spinner that it replaces: more would start above the visible rows.
    return (
      <Banner
        variant="inset"
        icon="alert-circle-outline"
        message="We couldn't load more."
        action={{ label: 'Retry', onPress: onLoad }}
      />
    );
  }
  return (
    <View style={styles.status}>
      {request.isLoading ? (
        <Spinner />
      ) : (
        <TextButton label="Show earlier messages" onPress={onLoad} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ minTouchSize }) => ({
  skeleton: { flexGrow: 1, justifyContent: 'flex-end' },
  status: { alignItems: 'center', justifyContent: 'center', minHeight: minTouchSize },
}));
