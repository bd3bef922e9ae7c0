import type { JoinMode } from '../../services/api/generated';
import type { IconName } from '../Icon';

export const JOIN_MODES: Record<JoinMode, { icon: IconName; title: string; subtitle: string }> = {
  approval: {
    icon: 'account-check-outline',
    title: 'By approval',
    subtitle: 'A Leader or Co-Leader lets each person in.',
  },
  open: {
    icon: 'earth',
    title: 'Open to all',
    subtitle: 'Anyone can join and read everything.',
  },
};
