import { renderAsync } from '@testing-library/react-native';

import { App } from '../src/App';
import { FakeSocketServer } from './FakeSocketServer';
import { startTestProcess, type DeviceOptions } from './startTestStore';

/** Mounts the whole app, as an entry point does. */
export async function renderApp(options: DeviceOptions = {}) {
  const { services, killProcess } = await startTestProcess(options);
  const socketServer = await FakeSocketServer.start();
  services.config.socketUrl = socketServer.url;
  const view = await renderAsync(<App services={services} />);

  async function killApp() {
    await view.unmountAsync();
    await killProcess();
  }
  return { services, socketServer, killApp };
}
