import type { ButtonProps } from '../components/Button';
import { useServices } from '../platform/ServicesProvider';
import { useCurrentUser } from './useSession';
import { useToast } from './useToast';

/** Returns an empty state's button that copies a message with the user's handle. */
export function useInvitationAction(): ButtonProps {
  const showToast = useToast();
  const { clipboard } = useServices();
  const { handle } = useCurrentUser();

  function copyInvitation(): void {
    clipboard.copyText(`I write three good things a day on Threefold. Find me there as @${handle}`);
    showToast('Copied. Paste it in a message to a friend.');
  }

  return {
    label: 'Copy an invitation',
    icon: 'content-copy',
    variant: 'tonal',
    onPress: copyInvitation,
  };
}
