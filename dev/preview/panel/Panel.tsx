import { ApiProvider } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';

import { CodesSection } from './CodesSection';
import { controlApi } from './controlApi';
import { LoginsSection } from './LoginsSection';
import { SwitchesSection } from './SwitchesSection';

export function Panel(): ReactElement {
  return (
    <ApiProvider api={controlApi}>
      <h1>Threefold preview</h1>
      <LoginsSection />
      <CodesSection />
      <SwitchesSection />
    </ApiProvider>
  );
}
