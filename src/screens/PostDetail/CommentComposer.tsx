import { useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { Composer } from '../../components/forms/Composer';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServices } from '../../platform/ServicesProvider';
import { useCreateCommentMutation } from '../../services/api/commentsApi';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { Comment } from '../../services/api/generated';
import { limits } from '../../services/api/limits.generated';
import { createUuid } from '../../utils/createUuid';

interface CommentComposerProps {
  ref: Ref<TextInput>;
  entryId: string;
  isEntryAvailable: boolean;
  onSent(comment: Comment): void;
}

export function CommentComposer({
  ref,
  entryId,
  isEntryAvailable,
  onSent,
}: CommentComposerProps): ReactElement | null {
  const { random } = useServices();
  const isOffline = useIsOffline();
  const [value, setValue] = useState('');
  const [createComment, { error, isLoading, originalArgs }] = useCreateCommentMutation();
  useDiscardGuard(value.trim() !== '');

  async function handleSend(text: string): Promise<void> {
    // The server may have stored the failed request. Its clientId makes the retry idempotent.
    const failedRequest = error && originalArgs?.createCommentRequest;
    const createCommentRequest =
      failedRequest?.text === text ? failedRequest : { clientId: createUuid(random), text };
    const { data: comment } = await createComment({ id: entryId, createCommentRequest });
    if (comment) {
      // Keeps what was typed during the request.
      setValue(currentValue => currentValue.replace(text, '').trimStart());
      onSent(comment);
    }
  }

  // Typed text outlasts its post, until the user clears it.
  if (!isEntryAvailable && value === '') {
    return null;
  }
  return (
    <Composer
      ref={ref}
      label="Comment"
      placeholder={isOffline ? 'Go online to comment' : 'Say something kind'}
      value={value}
      maxLength={limits.commentText.maxLength}
      error={error && getErrorMessage(error)}
      isPending={isLoading}
      disabled={isOffline}
      onChangeText={setValue}
      onSend={handleSend}
    />
  );
}
