import { useCallback, useMemo } from 'react';

import { limits } from '../../services/api/limits.generated';
import type { EntryContent, EntryVersion } from '../../services/sync/draft';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  autosaveDiscarded,
  autosaveUpdated,
  selectAutosave,
} from '../../store/journal/autosavesSlice';
import type { AppThunk } from '../../store/types';
import type { LocalDate } from '../../utils/dates';

type ContentUpdate = (content: EntryContent) => Partial<EntryContent>;

export interface EntryForm {
  /** Always has three items, some of which may be blank. */
  version: EntryVersion;
  hasChanges: boolean;
  /** Keeps its identity while the user types, so that memoized fields do not re-render. */
  updateContent(update: ContentUpdate): void;
}

function padItems({ content, baseRevision }: EntryVersion): EntryVersion {
  const items = Array.from(
    { length: limits.entryItems.maxItems },
    (_, index) => content.items[index] ?? '',
  );
  return { content: { ...content, items }, baseRevision };
}

function applyUpdate(
  date: LocalDate,
  initialVersion: EntryVersion,
  update: ContentUpdate,
): AppThunk {
  return (dispatch, getState) => {
    const { content, baseRevision } = padItems(selectAutosave(getState(), date) ?? initialVersion);
    const version = { content: { ...content, ...update(content) }, baseRevision };
    const isUnchanged = JSON.stringify(version) === JSON.stringify(padItems(initialVersion));
    dispatch(isUnchanged ? autosaveDiscarded(date) : autosaveUpdated({ date, version }));
  };
}

/**
 * The form's state is the date's autosave in the store, so each change is stored and a sync can
 * advance its revision. Until the first change, the form follows `initialVersion`.
 */
export function useEntryForm(date: LocalDate, initialVersion: EntryVersion): EntryForm {
  const dispatch = useAppDispatch();
  const autosave = useAppSelector(state => selectAutosave(state, date));
  const version = useMemo(() => padItems(autosave ?? initialVersion), [autosave, initialVersion]);
  const updateContent = useCallback(
    (update: ContentUpdate) => dispatch(applyUpdate(date, initialVersion, update)),
    [dispatch, date, initialVersion],
  );
  return { version, hasChanges: autosave !== undefined, updateContent };
}
