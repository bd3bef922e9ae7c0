import type { IconName } from '../../components/Icon';
import type { ReportReason } from '../../services/api/generated';

export const REPORT_REASONS: readonly { reason: ReportReason; icon: IconName; title: string }[] = [
  { reason: 'spam', icon: 'email-alert-outline', title: 'Spam or a scam' },
  { reason: 'harassment', icon: 'account-alert-outline', title: 'Harassment or bullying' },
  { reason: 'hate', icon: 'comment-alert-outline', title: 'Hate speech' },
  { reason: 'sexual_content', icon: 'eye-off-outline', title: 'Sexual content' },
  { reason: 'violence', icon: 'alert-octagon-outline', title: 'Violence or threats' },
  { reason: 'self_harm', icon: 'lifebuoy', title: 'Self-harm or suicide' },
  { reason: 'other', icon: 'dots-horizontal-circle-outline', title: 'Something else' },
];
