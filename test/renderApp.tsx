import { renderAsync } from '@testing-library/react-native';

import { App } from '../src/App';
import { FakeSocketServer } from './FakeSocketServer';
import { prepareDevice, type DeviceOptions } from './startTestStore';

/** Mounts the whole app, as an entry point does. */
export async function renderApp(options: DeviceOptions = {}) {
  const services = await prepareDevice(options);
  const socketServer = await FakeSocketServer.start();
  services.config.socketUrl = socketServer.url;
  const view = await renderAsync(<App services={services} />);
  return { services, socketServer, killApp: view.unmountAsync };
}
