// Runs the app's store, socket client and queue against real server processes.
// It needs Go, PostgreSQL and Redis.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import axios from 'axios';

import { generatedApi } from '../../src/services/api/generated';
import { getChatHistory, selectChatHistory } from '../../src/store/chat/chatHistoryApi';
import { queueMessage } from '../../src/store/chat/chatThunks';
import { selectIsSocketConnected, serverEvents } from '../../src/store/realtime/socketSlice';
import { openSocket } from '../../src/store/realtime/socketThunks';
import { subscribeToAction } from '../../src/store/realtime/subscribeToAction';
import { signIn } from '../../src/store/sessionThunks';
import { startStore, type AppStore } from '../../src/store/startStore';
import { createFakeServices } from '../fakes/createFakeServices';
import { waitUntil } from '../waitUntil';
import { ServerProcess } from './ServerProcess';
import { startProxy } from './startProxy';

const BATCH_COUNT = 20;
const MESSAGES_PER_BATCH = 50;
const RESTART_BATCH_INDEX = 10;
// Includes compiling the server with an empty cache.
const TEST_TIMEOUT_MS = 900_000;

const cleanupSteps: (() => unknown)[] = [];

afterEach(async () => {
  for (const runStep of cleanupSteps.splice(0).reverse()) {
    await runStep();
  }
});

async function startServer(command: string[], variables: Record<string, string>) {
  const server = await ServerProcess.create([...command, '-seed=false'], variables);
  cleanupSteps.push(() => server.stop('SIGINT'));
  await server.start();
  return server;
}

/** The first process creates the storage and removes it on exit. The second shares it. */
async function startTwoServers() {
  const directory = mkdtempSync(join(tmpdir(), 'threefold-delivery-'));
  cleanupSteps.push(() => rmSync(directory, { recursive: true }));
  const executablePath = join(directory, 'server');
  execFileSync('go', ['-C', 'server', 'build', '-o', executablePath, './dev']);

  const firstServer = await startServer([executablePath, '-ephemeral'], { TMPDIR: directory });
  // An ephemeral media directory has the name of its database and Redis prefix.
  const [storageName] = readdirSync(directory).filter(name => name.startsWith('threefold_'));
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  databaseUrl.pathname = `/${storageName}`;
  const secondServer = await startServer([executablePath], {
    DATABASE_URL: databaseUrl.href,
    REDIS_PREFIX: storageName,
    MEDIA_DIRECTORY: join(directory, storageName),
  });
  return [firstServer, secondServer];
}

async function startDevice(handle: string, server: ServerProcess, dropTexts: string[]) {
  const apiUrl = server.getUrl('HTTP');
  const { data: tokens } = await axios.post(`${server.getUrl('CONTROL')}/dev/tokens`, {
    email: `${handle}@example.com`,
  });
  const { data: user } = await axios.post(
    `${apiUrl}/me/profile`,
    { handle, displayName: handle, isPrivate: false, termsAccepted: true },
    { headers: { Authorization: `Bearer ${tokens.accessToken}` } },
  );

  const proxy = await startProxy(server.getUrl('SOCKET'), dropTexts);
  const { store, stop } = await startStore(createFakeServices({ apiUrl, socketUrl: proxy.url }));
  await store.dispatch(signIn(tokens));
  cleanupSteps.push(proxy.stop, stop, store.dispatch(openSocket()));
  return { store, proxy, userId: user.id as string };
}

function listLoadedTexts(store: AppStore, chatId: string) {
  return selectChatHistory(store.getState(), chatId)
    ?.results.map(message => message.text)
    .reverse();
}

test(
  '1,000 messages across 20 disconnections and a server restart each arrive once and in order',
  async () => {
    const batches = Array.from({ length: BATCH_COUNT }, (_, batchIndex) =>
      Array.from({ length: MESSAGES_PER_BATCH }, (_, index) => `Message ${batchIndex}.${index}`),
    );
    const [receiverServer, senderServer] = await startTwoServers();
    // In each batch, the receiver loses an event and the sender an acknowledgement.
    const receiver = await startDevice(
      'receiver',
      receiverServer,
      batches.map(batch => batch[10]),
    );
    const sender = await startDevice(
      'sender',
      senderServer,
      batches.map(batch => batch[40]),
    );
    const { chatId } = await sender.store
      .dispatch(
        generatedApi.endpoints.openConversation.initiate({
          openConversationRequest: { userId: receiver.userId },
        }),
      )
      .unwrap();
    await receiver.store.dispatch(getChatHistory.initiate(chatId));
    const restart = new Promise<void>(resolve => {
      const restartText = batches[RESTART_BATCH_INDEX][25];
      sender.store.dispatch(
        subscribeToAction(
          serverEvents['chat:message'],
          ({ text }) => text === restartText && resolve(),
        ),
      );
    })
      .then(() => senderServer.stop('SIGKILL'))
      .then(() => senderServer.start());

    for (const batch of batches) {
      await waitUntil(() => expect(selectIsSocketConnected(receiver.store.getState())).toBe(true));
      batch.forEach(text => sender.store.dispatch(queueMessage(chatId, { text })));
      await waitUntil(() => expect(sender.store.getState().messageQueue.length).toBe(0));
    }

    await restart;
    await waitUntil(() => expect(listLoadedTexts(receiver.store, chatId)).toEqual(batches.flat()));
    expect(sender.proxy.countDisconnections()).toBe(BATCH_COUNT);
  },
  TEST_TIMEOUT_MS,
);
