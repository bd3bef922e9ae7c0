// Makes the app's requests and sockets fail as in airplane mode while the offline switch is on.
import { isSwitchOn, subscribeToSwitches } from '../standIns/previewSwitches';

class SwitchableRequest extends XMLHttpRequest {
  override send(body?: XMLHttpRequestBodyInit | null): void {
    if (isSwitchOn('offline')) {
      this.dispatchEvent(new ProgressEvent('error'));
    } else {
      super.send(body);
    }
  }
}

class SwitchableSocket extends WebSocket {
  constructor(url: string, protocols?: string | string[]) {
    super(url, protocols);
    const closeIfOffline = (): void => {
      if (isSwitchOn('offline')) {
        this.close();
      }
    };
    const unsubscribe = subscribeToSwitches(closeIfOffline);
    this.addEventListener('close', unsubscribe);
    closeIfOffline();
  }
}

Object.assign(window, { XMLHttpRequest: SwitchableRequest, WebSocket: SwitchableSocket });
