import type { ReactElement, ReactNode } from 'react';

import { isMissingContentError } from '../../services/api/apiError';
import type { QueryResult } from '../../services/api/queryResult';
import { ScreenScrollView } from '../ScreenScrollView';
import { ErrorState } from './ErrorState';
import { CardsSkeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactElement;
  /** Omits the scroll view around the loading and error states, for use inside another. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, error or not-available state. */
export function QueryView<Data>({
  query,
  skeleton = <CardsSkeleton count={2} />,
  isInline = false,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { currentData, error, isFetching, refetch } = query;
  if (currentData !== undefined && !isMissingContentError(error)) {
    return children(currentData);
  }
  const state = error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
  return isInline ? state : <ScreenScrollView>{state}</ScreenScrollView>;
}
