import type {
  PushBackend,
  PushGateway,
  PushListener,
  PushMessage,
} from '../../src/platform/pushGateway';
import type { Unsubscribe } from '../../src/platform/subscription';

/** Prints each push and emits it as a local event. */
export class FakePushGateway implements PushGateway {
  token: string | null = null;
  private backend: PushBackend | null = null;
  private readonly listeners = new Set<PushListener>();
  private readonly print: (line: string) => void;

  constructor(print: (line: string) => void) {
    this.print = print;
  }

  /** Also stores tokens on the server and emits its pushes, so that they follow real activity. */
  connect(backend: PushBackend): this {
    this.backend = backend;
    return this;
  }

  async register(token: string): Promise<void> {
    await this.backend?.storeToken(token);
    this.token = token;
    this.print('[push] registered');
  }

  async unregister(): Promise<void> {
    await this.backend?.deleteToken();
    this.token = null;
    this.print('[push] unregistered');
  }

  onMessage(listener: PushListener): Unsubscribe {
    const printAndForward: PushListener = message => {
      this.print(`[push] ${message.title}: ${message.body}`);
      listener(message);
    };
    this.listeners.add(printAndForward);
    const unsubscribeFromBackend = this.backend?.subscribeToMessages(printAndForward);
    return () => {
      this.listeners.delete(printAndForward);
      unsubscribeFromBackend?.();
    };
  }

  emitMessage(message: PushMessage): void {
    this.listeners.forEach(listener => listener(message));
  }
}

export function createPrintingPushGateway(backend: PushBackend): PushGateway {
  return new FakePushGateway(console.info).connect(backend);
}
