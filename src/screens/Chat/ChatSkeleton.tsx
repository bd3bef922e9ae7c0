import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';

const SKELETON_BUBBLES = [
  { alignItems: 'flex-start', width: '64%', height: 66 },
  { alignItems: 'flex-end', width: '48%', height: 44 },
  { alignItems: 'flex-start', width: '40%', height: 44 },
  { alignItems: 'flex-end', width: '70%', height: 66 },
  { alignItems: 'flex-start', width: '56%', height: 44 },
] as const;

export function ChatSkeleton(): ReactElement {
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

const styles = StyleSheet.create({ skeleton: { flexGrow: 1, justifyContent: 'flex-end' } });
