import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { name } from '../app.json';
import { App } from './App';
import type { Services } from './platform/services';
import { runBackgroundTask } from './runBackgroundTask';

/** Runs whenever a phone loads the bundle, also in the background, where nothing is rendered. */
export function registerApp(services: Services): void {
  function Root(): ReactElement {
    return <App services={services} />;
  }
  AppRegistry.registerComponent(name, () => Root);
  services.backgroundFetch.registerTask(() => runBackgroundTask(services));
}
