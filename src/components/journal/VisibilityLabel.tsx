import type { ReactElement } from 'react';

import { VISIBILITY_ICONS, VISIBILITY_LABELS, type Audience } from '../../utils/visibility';
import { IconLabel } from '../IconLabel';

export function VisibilityLabel({ audience }: { audience: Audience }): ReactElement {
  const { visibility, communityName } = audience;
  return (
    <IconLabel
      icon={VISIBILITY_ICONS[visibility]}
      label={communityName ?? VISIBILITY_LABELS[visibility]}
      numberOfLines={1}
    />
  );
}
