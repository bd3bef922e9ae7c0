import { useState } from 'react';
import { Keyboard } from 'react-native';

import {
  useCreateSuggestionsMutation,
  useGetSuggestionQuotaQuery,
} from '../../../services/api/generated';
import { limits } from '../../../services/api/limits.generated';
import { getLengthError } from '../../../utils/text';

const SUGGESTION_TIMEOUT_MS = 10_000;

export interface SuggestionState {
  note: string;
  /** True after a request with a blank note, until the note changes. */
  isNoteMissing: boolean;
  /** The last successful result, which a later failure does not remove. */
  suggestions: string[];
  /** Undefined until the server has reported it. */
  remainingRequestCount?: number;
  isLoading: boolean;
  hasFailed: boolean;
  changeNote(note: string): void;
  requestSuggestions(): Promise<void>;
}

/** The note lives in component state only, so that it is never stored. */
export function useSuggestions(isSheetOpen: boolean): SuggestionState {
  const [note, setNote] = useState('');
  const [isNoteMissing, setIsNoteMissing] = useState(false);
  const [suggestions, setSuggestions] = useState<string[]>([]);
  const [createSuggestions, { isLoading, isError }] = useCreateSuggestionsMutation();
  const { data: quota } = useGetSuggestionQuotaQuery(undefined, { skip: !isSheetOpen });

  function changeNote(newNote: string): void {
    setNote(newNote);
    setIsNoteMissing(false);
  }

  async function requestSuggestions(): Promise<void> {
    if (note.trim() === '') {
      setIsNoteMissing(true);
    } else if (getLengthError(note, limits.noteText.maxLength) === undefined) {
      Keyboard.dismiss();
      const request = createSuggestions({ suggestionRequest: { note: note.trim() } });
      const timer = setTimeout(() => request.abort(), SUGGESTION_TIMEOUT_MS);
      const { data } = await request;
      clearTimeout(timer);
      if (data) {
        setSuggestions(data.suggestions);
      }
    }
  }

  return {
    note,
    isNoteMissing,
    suggestions,
    remainingRequestCount: quota?.remainingRequestCount,
    isLoading,
    hasFailed: isError,
    changeNote,
    requestSuggestions,
  };
}
