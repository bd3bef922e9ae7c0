import { io, type Socket } from 'socket.io-client';

import type { ApiClient } from '../api/apiClient';
import { NETWORK_ERROR, type ApiResult } from '../api/apiError';
import type {
  Chat,
  ChatUnreadEvent,
  ClientEvents,
  Message,
  Problem,
  ServerEvents,
  SocketError,
} from '../api/generated';

/** Longer than the server's 10 s deadline for an event, so that its answer arrives first. */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 12_000;
const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 15_000;

/** `connecting` turns into `interrupted` when an attempt fails for more than an expired token. */
export type SocketStatus = 'closed' | 'connecting' | 'connected' | 'interrupted';

export interface Acknowledgements {
  'chat:join': Chat;
  'chat:send': Message;
  'chat:read': ChatUnreadEvent;
}

export interface SocketListener {
  onEvent<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]): void;
  onStatusChange(status: SocketStatus): void;
}

/** Keeps one authenticated Socket.IO connection between `open` and `close`. */
export class SocketClient {
  private readonly socketUrl: string;
  private readonly apiClient: ApiClient;
  private listener: SocketListener | null = null;
  private socket: Socket | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(socketUrl: string, apiClient: ApiClient) {
    this.socketUrl = socketUrl;
    this.apiClient = apiClient;
  }

  open(listener: SocketListener): void {
    this.listener = listener;
    this.failureCount = 0;
    listener.onStatusChange('connecting');
    this.connect();
  }

  close(): void {
    this.discardSocket();
    this.listener?.onStatusChange('closed');
    this.listener = null;
  }

  /** Starts the next attempt now, if one is scheduled. */
  skipBackoff(): void {
    if (this.retryTimer !== undefined) {
      this.connect();
    }
  }

  /** Resolves to the acknowledgement. After `network_error`, the event may or may not have arrived. */
  async emit<Name extends keyof ClientEvents>(
    name: Name,
    payload: ClientEvents[Name],
  ): Promise<ApiResult<Acknowledgements[Name]>> {
    const { socket } = this;
    if (!socket?.connected) {
      return { error: NETWORK_ERROR };
    }
    try {
      const reply: Acknowledgements[Name] | SocketError = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck<string>(name, payload);
      return 'error' in reply ? { error: reply.error } : { data: reply };
    } catch {
      // The server answers every event, so a timeout means that the connection is dead.
      if (socket === this.socket) {
        this.scheduleRetry('connecting');
      }
      return { error: NETWORK_ERROR };
    }
  }

  // The library's reconnection stops after a refused handshake and resends buffered events, so
  // each attempt gets a new socket instead.
  private connect(): void {
    this.discardSocket();
    const token = this.apiClient.getAccessToken();
    const socket = io(this.socketUrl, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
    });
    socket.on('connect', () => {
      this.failureCount = 0;
      this.listener?.onStatusChange('connected');
    });
    socket.on('connect_error', (error: Error & { data?: Problem }) =>
      this.handleFailedAttempt(token, error.data),
    );
    // The library emits no `connect_error` for a connection that closes during the handshake.
    socket.io.engine.once('close', () => {
      if (socket.active && !socket.connected) {
        void this.handleFailedAttempt(token);
      }
    });
    socket.on('disconnect', () => this.scheduleRetry('connecting'));
    socket.onAny((name, payload) => this.listener?.onEvent(name, payload));
    this.socket = socket;
  }

  private async handleFailedAttempt(token: string | null, refusal?: Problem): Promise<void> {
    const { socket } = this;
    const refresh =
      refusal?.status === 401 ? await this.apiClient.refreshAccessToken(token) : undefined;
    if (socket === this.socket) {
      const isTokenRenewal = refresh?.data !== undefined && this.failureCount === 0;
      this.scheduleRetry(isTokenRenewal ? 'connecting' : 'interrupted');
      this.failureCount += 1;
    }
  }

  private scheduleRetry(status: SocketStatus): void {
    this.discardSocket();
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    // The jitter spreads out the clients of a restarted server.
    this.retryTimer = setTimeout(() => this.connect(), delayMs * (0.5 + Math.random()));
    this.listener?.onStatusChange(status);
  }

  private discardSocket(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    this.socket?.off().offAny().disconnect();
    this.socket = null;
  }
}
