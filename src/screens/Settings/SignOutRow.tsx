import { useState, type ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { useConfirm, type ConfirmOptions } from '../../hooks/useConfirm';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';
import type { RootState } from '../../store/types';

/** Counts the dates with a draft or autosaved text, both of which sign-out erases. */
function selectUnsentEntryCount({ autosaves, drafts }: RootState): number {
  const entries = [...Object.entries(autosaves), ...Object.entries(drafts)];
  return new Set(entries.filter(([, version]) => version !== undefined).map(([date]) => date)).size;
}

function getConfirmOptions(unsentEntryCount: number): ConfirmOptions {
  if (unsentEntryCount === 0) {
    return {
      title: 'Sign out?',
      message: 'Your journal will be here when you come back.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: 'You have unsent drafts',
    message:
      unsentEntryCount === 1
        ? '1 draft is only on this phone. Signing out deletes it.'
        : `${unsentEntryCount} drafts are only on this phone. Signing out deletes them.`,
    confirmLabel: 'Sign out anyway',
    isDestructive: true,
  };
}

export function SignOutRow(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unsentEntryCount = useAppSelector(selectUnsentEntryCount);
  const [isPending, setIsPending] = useState(false);

  async function handlePress(): Promise<void> {
    if (await confirm(getConfirmOptions(unsentEntryCount))) {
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
