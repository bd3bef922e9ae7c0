import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';

import { useServices } from '../platform/ServicesProvider';
import { useGetMeQuery } from '../services/api/generated';
import { useAppSelector } from './hooks';
import { openStore } from './openStore';
import { selectSessionStatus } from './sessionSlice';
import type { AppStore } from './startStore';

/** Subscribes to the account, so that it is refetched at start, on reconnect and on foreground. */
function AccountSubscription(): null {
  useGetMeQuery(undefined, { skip: useAppSelector(selectSessionStatus) === 'signed-out' });
  return null;
}

/**
 * Renders `children` once the stored state is restored. A read error goes to the enclosing
 * `ErrorBoundary`, whose reset tries again.
 */
export function StoreProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    openStore(services).then(runningStore => setStore(runningStore.store), showBoundary);
  }, [services, showBoundary]);

  if (store === null) {
    return null;
  }
  return (
    <Provider store={store}>
      <AccountSubscription />
      {children}
    </Provider>
  );
}
