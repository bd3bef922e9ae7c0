import { useEffect, useEffectEvent, useRef } from 'react';

import { useConfirm } from '../../hooks/useConfirm';
import { useCurrentUser } from '../../hooks/useSession';
import { describeAudience, isSameAudience, type Audience } from '../../utils/visibility';
import type { EntryForm } from './useEntryForm';

/**
 * When Post opens an entry that has another audience, asks once whether to change it.
 * `communityAudience` is undefined unless the editor was opened by Post.
 */
export function useCommunityPostConfirmation(
  communityAudience: Audience | undefined,
  form: EntryForm,
): void {
  const confirm = useConfirm();
  const { isPrivate } = useCurrentUser();
  const hasAsked = useRef(false);

  const askToChangeAudience = useEffectEvent(async (audience: Audience) => {
    const { content } = form.version;
    if (hasAsked.current || isSameAudience(content, audience)) {
      return;
    }
    hasAsked.current = true;
    const isConfirmed = await confirm({
      title: 'Change who can see this entry?',
      message: `Right now ${describeAudience(content, isPrivate)} can see it. After you save, ${describeAudience(audience, isPrivate)} will see it instead.`,
      confirmLabel: 'Change',
      cancelLabel: 'Keep as is',
    });
    if (isConfirmed) {
      form.updateContent(() => audience);
    }
  });

  // The revision changes if another device's entry arrives after the editor has opened.
  const { baseRevision } = form.version;
  useEffect(() => {
    if (communityAudience?.communityName !== undefined) {
      void askToChangeAudience(communityAudience);
    }
  }, [communityAudience, baseRevision]);
}
