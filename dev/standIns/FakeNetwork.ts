import type { NetworkStatus } from '../../src/platform/network';
import type { Unsubscribe } from '../../src/platform/subscription';

export class FakeNetwork implements NetworkStatus {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => {
      this.listeners.delete(listener);
    };
  }

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.isOnline) {
      this.isOnline = isOnline;
      this.listeners.forEach(listener => listener(isOnline));
    }
  }
}
