import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server, type Socket } from 'socket.io';

import type {
  Chat,
  ChatJoinRequest,
  ChatReadRequest,
  ChatSendRequest,
  Message,
  MessagePage,
  ServerEvents,
  SocketError,
} from '../src/services/api/generated';
import { buildMedia, buildUser } from './builders';
import { buildChat, buildMessage } from './chatBuilders';
import { buildProblem, stubApiDefaults, type StubRequest } from './stubApi';

type SendReply = Message | SocketError | undefined;

const runningServers: Server[] = [];

afterEach(() => Promise.all(runningServers.splice(0).map(server => server.close())));

/** A Socket.IO server on loopback with the contract's events. It also serves its messages' history. */
export class FakeSocketServer {
  /** Oldest first. */
  messages: Message[] = [];
  readonly handshakeTokens: string[] = [];
  readonly joinRequests: ChatJoinRequest[] = [];
  readonly sendRequests: ChatSendRequest[] = [];
  readonly readRequests: ChatReadRequest[] = [];
  readonly expiredTokens = new Set<string>();
  /** While false, handshakes are refused with 503. */
  isAvailable = true;
  /** Returns the acknowledgement of `chat:join`. */
  answerJoin = (request: ChatJoinRequest): Chat | Promise<Chat> =>
    buildChat({ id: request.chatId });
  /** Returns the acknowledgement of `chat:send`, or undefined to send none. */
  answerSend = (request: ChatSendRequest): SendReply | Promise<SendReply> =>
    this.storeRequest(request);

  private readonly httpServer = createServer();
  private readonly server = new Server(this.httpServer, { transports: ['websocket'] });
  private lastSequenceNumber = 0;

  /** The server stops when the test ends. */
  static async start() {
    const fake = new FakeSocketServer();
    fake.server.use((socket, next) => next(fake.checkHandshake(socket.handshake.auth.token)));
    fake.server.on('connection', socket => fake.addHandlers(socket));
    stubApiDefaults({ 'GET /chats/:id/messages': request => fake.listMessages(request) });
    runningServers.push(fake.server);
    await once(fake.httpServer.listen(0, '127.0.0.1'), 'listening');
    return fake;
  }

  get url() {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  get socketCount() {
    return this.server.sockets.sockets.size;
  }

  emit<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]) {
    this.server.emit<string>(name, payload);
  }

  /** Closes the transports, as the real server does when a token expires. */
  closeSockets() {
    this.server.sockets.sockets.forEach(socket => socket.conn.close());
  }

  closeDuringHandshakes() {
    this.server.use(socket => socket.conn.close());
  }

  /** Appends a message to the history, and emits nothing. */
  storeMessage(fields: Partial<Message> = {}) {
    this.lastSequenceNumber += 1;
    const message = buildMessage({ sequenceNumber: this.lastSequenceNumber, ...fields });
    this.messages.push(message);
    return message;
  }

  /** Stores the signed-in user's message once per `clientId`. */
  storeRequest({ mediaId, text, ...fields }: ChatSendRequest) {
    const media = mediaId === undefined ? undefined : buildMedia({ id: mediaId });
    return (
      this.messages.find(message => message.clientId === fields.clientId) ??
      this.storeMessage({ ...fields, text, media, sender: buildUser() })
    );
  }

  private checkHandshake(token: string) {
    this.handshakeTokens.push(token);
    if (this.isAvailable && !this.expiredTokens.has(token)) {
      return undefined;
    }
    const { problem } = this.isAvailable
      ? buildProblem(401, 'unauthenticated')
      : buildProblem(503, 'unavailable');
    return Object.assign(new Error(problem.code), { data: problem });
  }

  private addHandlers(socket: Socket) {
    socket.on('chat:join', async (request: ChatJoinRequest, acknowledge) => {
      this.joinRequests.push(request);
      acknowledge(await this.answerJoin(request));
    });
    socket.on('chat:send', async (request: ChatSendRequest, acknowledge) => {
      this.sendRequests.push(request);
      const reply = await this.answerSend(request);
      if (reply !== undefined) {
        acknowledge(reply);
      }
    });
    socket.on('chat:read', (request: ChatReadRequest, acknowledge) => {
      this.readRequests.push(request);
      acknowledge({ chatId: request.chatId, unreadCount: 0 });
    });
  }

  private listMessages({ params, query }: StubRequest): MessagePage {
    const { before = Infinity, limit } = query;
    const messages = this.messages
      .filter(message => message.chatId === params.id && message.sequenceNumber < before)
      .reverse();
    return {
      results: messages.slice(0, limit),
      nextCursor: messages.length > limit ? String(messages[limit - 1].sequenceNumber) : undefined,
    };
  }
}
