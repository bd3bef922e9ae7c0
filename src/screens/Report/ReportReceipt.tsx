import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card, CardHeader } from '../../components/Card';
import { FieldMessage } from '../../components/forms/FieldMessage';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { EmptyState } from '../../components/states/EmptyState';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { UserSummary } from '../../services/api/generated';
import { useBlockUserMutation } from '../../services/api/usersApi';

interface ReportReceiptProps {
  author?: UserSummary;
  onDone: () => void;
}

export function ReportReceipt({ author, onDone }: ReportReceiptProps): ReactElement {
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon="shield-check-outline"
          title="Thanks for telling us"
          message="A moderator will check it against our community rules."
        />
        {author && <BlockOffer user={author} />}
      </ScreenScrollView>
      <BottomBar>
        <Button label="Done" onPress={onDone} />
      </BottomBar>
    </>
  );
}

function BlockOffer({ user }: { user: UserSummary }): ReactElement {
  const [blockUser, { error, isLoading, isSuccess }] = useBlockUserMutation();
  return (
    <Card aria-live="polite">
      <CardHeader
        leading={<Avatar user={user} size={40} />}
        title={isSuccess ? `${user.displayName} is blocked` : `Block ${user.displayName}?`}
      />
      <AppText color="textMuted">
        You won't see each other's posts, comments or messages. You can unblock them in Settings.
      </AppText>
      <FieldMessage error={error && getErrorMessage(error)} />
      {!isSuccess && (
        <Button
          label="Block"
          icon="account-cancel-outline"
          variant="tonal"
          size="small"
          isPending={isLoading}
          onPress={() => blockUser({ id: user.id })}
        />
      )}
    </Card>
  );
}
