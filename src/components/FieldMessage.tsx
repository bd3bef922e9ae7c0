import type { ReactElement } from 'react';

import { AppText } from './AppText';

interface FieldMessageProps {
  error?: string;
  /** Shown while there is no `error`. */
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  if (error) {
    return (
      <AppText role="alert" aria-live="polite" variant="metadata" color="error">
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
