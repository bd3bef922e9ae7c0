import type { ReactElement } from 'react';

import { AppText } from '../AppText';
import { Card, CardHeader } from '../Card';

/** Stands in for a card whose data is not stored on the device. That data loads on reconnect. */
export function OfflineCard({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Card>
      <CardHeader icon="cloud-off-outline" title={title} />
      <AppText color="textMuted">{message}</AppText>
    </Card>
  );
}
