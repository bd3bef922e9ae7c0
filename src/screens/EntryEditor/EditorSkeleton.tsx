import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { useTheme } from '../../theme/useTheme';

/** The shape of the items card and the emotion card. */
export function EditorSkeleton(): ReactElement {
  const { radius } = useTheme();
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="60%" height={32} />
        {[0, 1, 2].map(index => (
          <SkeletonBlock key={index} height={52} borderRadius={radius.input} />
        ))}
      </Card>
      <SkeletonBlock height={102} borderRadius={radius.card} />
    </Skeleton>
  );
}
