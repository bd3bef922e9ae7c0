import type { ReactElement } from 'react';

import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import { AppText } from '../AppText';

interface FieldMessageProps {
  error?: string;
  /** Shown while there is no `error`. */
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  useScreenReaderAnnouncement(error);
  if (error) {
    return (
      <AppText role="alert" variant="metadata" color="error">
        {error}
      </AppText>
    );
  }
  return hint ? (
    <AppText variant="metadata" color="textSubtle">
      {hint}
    </AppText>
  ) : null;
}
