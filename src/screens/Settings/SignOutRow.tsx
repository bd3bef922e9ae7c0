import { useState, type ReactElement } from 'react';

import { ListRow } from '../../components/lists/ListRow';
import { Spinner } from '../../components/states/Spinner';
import { useConfirm, type ConfirmOptions } from '../../hooks/useConfirm';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnsentDates } from '../../store/journal/selectUnsentDates';
import { signOut } from '../../store/sessionThunks';
import type { RootState } from '../../store/types';
import { formatCount } from '../../utils/formatCount';

function selectUnsentMessageCount({ composerTexts, messageQueue }: RootState): number {
  return messageQueue.length + Object.values(composerTexts).filter(text => text?.trim()).length;
}

function getConfirmOptions(entryCount: number, messageCount: number): ConfirmOptions {
  const unsentKinds = [
    entryCount > 0 && formatCount(entryCount, 'draft'),
    messageCount === 1 && '1 message or comment',
    messageCount > 1 && `${messageCount} messages or comments`,
  ].filter(Boolean);
  if (unsentKinds.length === 0) {
    return {
      title: 'Sign out?',
      message: 'Your journal will be here when you come back.',
      confirmLabel: 'Sign out',
    };
  }
  const subject = unsentKinds.join(' and ');
  return {
    title: entryCount > 0 ? 'You have unsent drafts' : 'You have unsent messages',
    message:
      entryCount + messageCount === 1
        ? `${subject} is only on this phone. Signing out deletes it.`
        : `${subject} are only on this phone. Signing out deletes them.`,
    confirmLabel: 'Sign out anyway',
    isDestructive: true,
  };
}

export function SignOutRow(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unsentEntryCount = useAppSelector(state => selectUnsentDates(state).length);
  const unsentMessageCount = useAppSelector(selectUnsentMessageCount);
  const [isPending, setIsPending] = useState(false);

  async function handlePress(): Promise<void> {
    if (await confirm(getConfirmOptions(unsentEntryCount, unsentMessageCount))) {
      setIsPending(true);
      await dispatch(signOut());
    }
  }

  return (
    <ListRow
      icon="logout"
      title="Sign out"
      disabled={isPending}
      trailing={isPending ? <Spinner /> : null}
      onPress={handlePress}
    />
  );
}
