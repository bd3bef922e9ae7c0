import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useConfirm } from '../../hooks/useConfirm';
import { useFocusGuard } from '../../hooks/useFocusGuard';
import type { OwnEntry } from '../../hooks/useOwnEntry';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../platform/ServicesProvider';
import { getErrorMessage } from '../../services/api/errorMessages';
import { listWrittenItems } from '../../services/sync/draft';
import { useAppDispatch } from '../../store/hooks';
import { deleteEntry, saveDraft } from '../../store/journal/entryThunks';
import { promptForRating } from '../../store/journal/promptForRating';
import { getLimitError } from './getLimitError';
import type { EntryForm } from './useEntryForm';

type ActionName = 'save' | 'delete';

interface EditorCallbacks {
  allowLeaving(): void;
  /** Called instead of saving when every item is blank. */
  onItemsMissing(): void;
}

interface EditorActions {
  /** Stays set after success, while the editor closes. */
  pendingAction?: ActionName;
  handleSave(): Promise<void>;
  handleDelete(): Promise<void>;
}

/** Saves or deletes the entry, and then closes the editor. */
export function useEditorActions(
  { date, entry, draft, savedVersion }: OwnEntry,
  form: EntryForm,
  { allowLeaving, onItemsMissing }: EditorCallbacks,
): EditorActions {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const runIfFocused = useFocusGuard();
  const { haptics } = useServices();
  const [pendingAction, setPendingAction] = useState<ActionName>();

  function closeEditor(screenCount = 1): void {
    allowLeaving();
    runIfFocused(() => navigation.dispatch(StackActions.pop(screenCount)));
  }

  function showFailure(message: string): void {
    setPendingAction(undefined);
    haptics.trigger('error');
    showToast(message, 'error');
  }

  async function handleSave(): Promise<void> {
    const { content } = form.version;
    if (listWrittenItems(content.items).length === 0) {
      haptics.trigger('error');
      return onItemsMissing();
    }
    const limitError = getLimitError(content);
    if (limitError !== undefined) {
      return showFailure(limitError);
    }
    // A new revision with the same content could only cause a conflict on another device.
    if (entry && !draft && !form.hasChanges) {
      return closeEditor();
    }

    setPendingAction('save');
    const error = await dispatch(saveDraft(date, form.version));
    if (error) {
      return showFailure(getErrorMessage(error));
    }
    haptics.trigger('success');
    closeEditor();
    await dispatch(promptForRating(new Date()));
  }

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this entry?',
      message: "Its photos, videos, likes and comments go with it. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }

    setPendingAction('delete');
    const error = await dispatch(deleteEntry(date, savedVersion?.baseRevision));
    if (error) {
      return showFailure(getErrorMessage(error));
    }
    showToast('Entry deleted');
    // The entry's post would only show as not available, so it closes too.
    const isAbovePost = navigation.getState()?.routes.at(-2)?.name === 'PostDetail';
    closeEditor(isAbovePost ? 2 : 1);
  }

  return { pendingAction, handleSave, handleDelete };
}
