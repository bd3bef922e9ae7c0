import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';

import { Composer } from '../../components/forms/Composer';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServices } from '../../platform/ServicesProvider';
import { useCreateCommentMutation } from '../../services/api/commentsApi';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { Comment } from '../../services/api/generated';
import { limits } from '../../services/api/limits.generated';
import { composerTextChanged, selectComposerText } from '../../store/chat/composerTextsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { AppThunk } from '../../store/types';
import { createUuid } from '../../utils/createUuid';

interface CommentComposerProps {
  ref: Ref<TextInput>;
  entryId: string;
  canComment: boolean;
  onSent(comment: Comment): void;
}

/** Keeps what was typed during the request. */
function removeSentText(threadId: string, sentText: string): AppThunk {
  return (dispatch, getState) => {
    const text = selectComposerText(getState(), threadId).replace(sentText, '').trimStart();
    dispatch(composerTextChanged({ threadId, text }));
  };
}

export function CommentComposer({
  ref,
  entryId,
  canComment,
  onSent,
}: CommentComposerProps): ReactElement | null {
  const { random } = useServices();
  const isOffline = useIsOffline();
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => selectComposerText(state, entryId));
  const [createComment, { error, isLoading, originalArgs }] = useCreateCommentMutation();
  const lastRequest = originalArgs?.createCommentRequest;
  const failedRequest = error && lastRequest?.text === value.trim() ? lastRequest : undefined;
  useDiscardGuard(value.trim() !== '', () => setValue(''));

  function setValue(text: string): void {
    dispatch(composerTextChanged({ threadId: entryId, text }));
  }

  async function handleSend(text: string): Promise<void> {
    // The server may have stored the failed request. Its clientId makes the retry idempotent.
    const createCommentRequest = failedRequest ?? { clientId: createUuid(random), text };
    const { data: comment } = await createComment({ id: entryId, createCommentRequest });
    if (comment) {
      dispatch(removeSentText(entryId, text));
      onSent(comment);
    }
  }

  // Typed text outlasts its post, until the user clears it.
  if (!canComment && value === '') {
    return null;
  }
  return (
    <Composer
      ref={ref}
      label="Comment"
      placeholder={isOffline ? 'Go online to comment' : 'Say something kind'}
      value={value}
      maxLength={limits.commentText.maxLength}
      error={failedRequest && getErrorMessage(error)}
      isPending={isLoading}
      disabled={isOffline}
      onChangeText={setValue}
      onSend={handleSend}
    />
  );
}
