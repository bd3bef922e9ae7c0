import { useState, type ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/routes';
import type { ReportTargetType } from '../../services/api/generated';
import { ReportForm } from './ReportForm';
import { ReportReceipt } from './ReportReceipt';

const TITLES: Record<ReportTargetType, string> = {
  entry: 'Report post',
  comment: 'Report comment',
  message: 'Report message',
  user: 'Report profile',
  community: 'Report community',
};

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactElement {
  const { targetType, targetId, user } = route.params;
  const [isSent, setIsSent] = useState(false);
  return (
    <Screen>
      <StackHeader
        title={TITLES[targetType]}
        subtitle={user && `@${user.handle}`}
        backVariant="close"
      />
      {isSent ? (
        <ReportReceipt author={user} onDone={navigation.goBack} />
      ) : (
        <ReportForm targetType={targetType} targetId={targetId} onSent={() => setIsSent(true)} />
      )}
    </Screen>
  );
}
