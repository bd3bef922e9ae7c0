import type { Unsubscribe } from './subscription';

/** Holds no entry, comment or message text. */
export interface PushMessage {
  notificationId: string;
  action: string;
  targetId: string;
  title: string;
  body: string;
  createdAt: string;
}

export type PushListener = (message: PushMessage) => void;

export interface PushGateway {
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  onMessage(listener: PushListener): Unsubscribe;
}

/** The authenticated calls to the server that the app provides to a gateway. */
export interface PushBackend {
  /** `PUT /me/push-token` */
  storeToken(token: string): Promise<void>;
  /** `DELETE /me/push-token` */
  deleteToken(): Promise<void>;
  /** The socket's `push:message` event. */
  subscribeToMessages(listener: PushListener): Unsubscribe;
}

export type PushGatewayFactory = (backend: PushBackend) => PushGateway;
