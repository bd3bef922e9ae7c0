import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';

export function ChartsSkeleton({ count }: { count: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width="55%" height={28} />
          <SkeletonBlock height={110} />
        </Card>
      ))}
    </Skeleton>
  );
}
