import { StackActions, useNavigation } from '@react-navigation/native';

import { useConfirm } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { Entry } from '../../services/api/generated';
import type { Draft, EntryContent, EntryVersion } from '../../services/sync/draft';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { autosaveUpdated, selectAutosave } from '../../store/journal/autosavesSlice';
import { draftDiscarded } from '../../store/journal/draftsSlice';
import { saveDraft } from '../../store/journal/entryThunks';
import { cacheOwnEntry } from '../../store/journal/journalCache';
import { combineContents } from './combineContents';
import { omitDeletedMedia } from './omitDeletedMedia';

interface ConflictActions {
  keepLocalVersion(): Promise<void>;
  discardLocalVersion(): Promise<void>;
  combineVersions(remoteEntry: Entry): void;
}

export function useConflictActions({ date, content, failure }: Draft): ConflictActions {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const autosave = useAppSelector(state => selectAutosave(state, date));
  const currentEntry = failure?.currentEntry;
  const baseRevision = currentEntry?.revision;

  function rebaseContent(localContent: EntryContent): EntryVersion {
    return { content: omitDeletedMedia(localContent, currentEntry), baseRevision };
  }

  function confirmDiscard(title: string): Promise<boolean> {
    return confirm({
      title,
      message: "This can't be undone.",
      confirmLabel: 'Discard',
      isDestructive: true,
    });
  }

  async function keepLocalVersion(): Promise<void> {
    if (currentEntry && !(await confirmDiscard("Discard the other device's version?"))) {
      return;
    }
    const error = await dispatch(saveDraft(date, rebaseContent(content)));
    if (error) {
      return showToast(getErrorMessage(error), 'error');
    }
    // Saving clears the autosave, but these unsaved changes were not part of the choice.
    if (autosave) {
      dispatch(autosaveUpdated({ date, version: rebaseContent(autosave.content) }));
    }
    navigation.goBack();
  }

  async function discardLocalVersion(): Promise<void> {
    if (await confirmDiscard("Discard this phone's version?")) {
      dispatch(cacheOwnEntry(date, currentEntry));
      dispatch(draftDiscarded(date));
      navigation.goBack();
    }
  }

  function combineVersions(remoteEntry: Entry): void {
    // An autosave at the remote revision is an earlier combination that the user is still editing.
    if (autosave?.baseRevision !== baseRevision) {
      const combinedContent = combineContents(autosave?.content ?? content, remoteEntry);
      dispatch(autosaveUpdated({ date, version: rebaseContent(combinedContent) }));
    }
    navigation.dispatch(StackActions.replace('EntryEditor', { date }));
  }

  return { keepLocalVersion, discardLocalVersion, combineVersions };
}
