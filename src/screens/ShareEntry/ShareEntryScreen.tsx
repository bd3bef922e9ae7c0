import type { ReactElement } from 'react';

import { OwnEntrySkeleton } from '../../components/journal/OwnEntrySkeleton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { NotAvailableState } from '../../components/states/NotAvailableState';
import { QueryView } from '../../components/states/QueryView';
import { useOwnEntry } from '../../hooks/useOwnEntry';
import type { ScreenProps } from '../../navigation/routes';
import { ShareForm } from './ShareForm';

export function ShareEntryScreen({ route }: ScreenProps<'ShareEntry'>): ReactElement {
  const query = useOwnEntry(route.params.date);
  return (
    <Screen>
      <StackHeader title="Share as image" backVariant="close" />
      <QueryView query={query} skeleton={<OwnEntrySkeleton />}>
        {({ date, savedVersion }) =>
          savedVersion ? (
            <ShareForm date={date} content={savedVersion.content} />
          ) : (
            <NotAvailableState />
          )
        }
      </QueryView>
    </Screen>
  );
}
