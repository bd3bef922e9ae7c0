import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CardHeader } from '../../components/Card';
import { TextField } from '../../components/forms/TextField';
import { Sheet } from '../../components/overlays/Sheet';
import { TextButton } from '../../components/TextButton';
import { useConfirmedRequest } from '../../hooks/useConfirmedRequest';
import { getErrorMessage } from '../../services/api/errorMessages';
import {
  usePinCommunityPromptMutation,
  useUnpinCommunityPromptMutation,
  type Community,
} from '../../services/api/generated';
import { limits } from '../../services/api/limits.generated';
import { countCodePoints } from '../../utils/text';

const { maxLength } = limits.communityPrompt;

interface PromptSheetProps {
  community: Community;
  isOpen: boolean;
  onClose: () => void;
}

/** Typed text outlives the sheet, so an accidental swipe loses nothing. */
export function PromptSheet({ community, isOpen, onClose }: PromptSheetProps): ReactElement {
  const sendConfirmedRequest = useConfirmedRequest();
  const [pinPrompt, { error, isLoading }] = usePinCommunityPromptMutation();
  const [unpinPrompt] = useUnpinCommunityPromptMutation();
  const [editedText, setEditedText] = useState<string>();
  const { id, prompt } = community;
  const text = editedText ?? prompt ?? '';

  async function handlePin(): Promise<void> {
    const result = await pinPrompt({ id, communityPromptRequest: { text: text.trim() } });
    if (!result.error) {
      onClose();
      setEditedText(undefined);
    }
  }

  function handleUnpin(): Promise<void> {
    onClose();
    return sendConfirmedRequest({
      title: 'Unpin this prompt?',
      message: 'Members will no longer see it. Their posts stay.',
      confirmLabel: 'Unpin',
      isDestructive: true,
      sendRequest: () => unpinPrompt({ id }),
      successMessage: 'Prompt unpinned',
      onSuccess: () => setEditedText(undefined),
    });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <CardHeader icon="pin-outline" title="Ask your community" />
      <TextField
        label="Prompt"
        placeholder="Who helped you this week?"
        hint="Members see it here, and when they post."
        multiline
        value={text}
        maxLength={maxLength}
        error={error && getErrorMessage(error)}
        onChangeText={setEditedText}
      />
      <Button
        label="Pin prompt"
        disabled={text.trim() === '' || countCodePoints(text) > maxLength}
        isPending={isLoading}
        onPress={handlePin}
      />
      {prompt !== undefined && (
        <TextButton label="Unpin prompt" color="error" onPress={handleUnpin} />
      )}
    </Sheet>
  );
}
