import type { ReactElement } from 'react';

import { hasErrorCode, isMissingContentError } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { EmptyState } from './EmptyState';
import { NotAvailableState } from './NotAvailableState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** A failed load with Retry, or the not-available state for hidden or deleted content. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  if (isMissingContentError(error)) {
    return <NotAvailableState />;
  }
  return (
    <EmptyState
      icon={hasErrorCode(error, 'network_error') ? 'wifi-off' : 'alert-circle-outline'}
      title="We couldn't load this"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
