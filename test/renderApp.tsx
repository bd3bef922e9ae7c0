import { renderAsync } from '@testing-library/react-native';

import { App } from '../src/App';
import { prepareDevice, type DeviceOptions } from './startTestStore';

/** Mounts the whole app, as an entry point does. */
export async function renderApp(options: DeviceOptions = {}) {
  const services = await prepareDevice(options);
  const view = await renderAsync(<App services={services} />);
  return { services, killApp: view.unmountAsync };
}
