import { CHAT_ID } from '../../../test/chatBuilders';
import { connectSocket, startConnectedStore } from '../../../test/connectSocket';
import type { FakeSocketServer } from '../../../test/FakeSocketServer';
import { startTestStore } from '../../../test/startTestStore';
import { buildProblem } from '../../../test/stubApi';
import { stubUploads } from '../../../test/stubUploads';
import { waitUntil } from '../../../test/waitUntil';
import type { ProblemCode } from '../../services/api/generated';
import { endSession } from '../sessionThunks';
import type { AppStore } from '../startStore';
import { queueMessage } from './chatThunks';

function queueTexts(store: AppStore, texts: string[]) {
  texts.forEach(text => store.dispatch(queueMessage(CHAT_ID, { text })));
}

function listTexts(messages: { text?: string }[]) {
  return messages.map(message => message.text);
}

function refuseNextSend(server: FakeSocketServer, status: number, code: ProblemCode, fields = {}) {
  const error = buildProblem(status, code, fields).problem;
  jest.spyOn(server, 'answerSend').mockReturnValueOnce({ error });
}

function waitUntilQueueIsEmpty(store: AppStore) {
  return waitUntil(() => expect(store.getState().messageQueue).toEqual([]));
}

test('each message waits for the acknowledgement of the previous one', async () => {
  const { store, server } = await startConnectedStore();
  const queueLengths: number[] = [];
  server.answerSend = request => {
    queueLengths.push(store.getState().messageQueue.length);
    return server.storeRequest(request);
  };

  queueTexts(store, ['One', 'Two', 'Three']);

  await waitUntil(() => expect(queueLengths).toEqual([3, 2, 1]));
});

test('a message that cannot be stored is not sent', async () => {
  const { store, server, services } = await startConnectedStore();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  queueTexts(store, ['One']);

  await waitUntil(() =>
    expect(store.getState().messageQueue[0].failure?.code).toBe('storage_error'),
  );
  expect(server.sendRequests).toEqual([]);
});

test('after a lost acknowledgement and a restart, each message arrives once and in order', async () => {
  const { store, server, services, stop } = await startConnectedStore();
  jest
    .spyOn(server, 'answerSend')
    .mockImplementationOnce(request => void server.storeRequest(request));
  queueTexts(store, ['One', 'Two']);
  await waitUntil(() => expect(server.messages).toHaveLength(1));
  stop();

  const restarted = await startTestStore({ services });
  await connectSocket(restarted.store);

  await waitUntilQueueIsEmpty(restarted.store);
  expect(listTexts(server.messages)).toEqual(['One', 'Two']);
});

test('a message that was deleted after a lost acknowledgement leaves the queue', async () => {
  const { store, server } = await startConnectedStore();
  refuseNextSend(server, 404, 'not_found', { field: 'clientId' });

  queueTexts(store, ['One']);

  await waitUntil(() => expect(store.getState().messageQueue).toEqual([]));
});

test('an acknowledgement timeout resends the same request', async () => {
  const { store, server } = await startConnectedStore();
  jest.spyOn(server, 'answerSend').mockReturnValueOnce(undefined);

  queueTexts(store, ['One']);

  await waitUntilQueueIsEmpty(store);
  const [firstRequest] = server.sendRequests;
  expect(server.sendRequests).toEqual([firstRequest, firstRequest]);
});

test('a rate-limited message keeps its position', async () => {
  const { store, server } = await startConnectedStore();
  refuseNextSend(server, 429, 'rate_limited', { retryAfterSec: 1 });

  queueTexts(store, ['One', 'Two']);

  await waitUntilQueueIsEmpty(store);
  expect(listTexts(server.messages)).toEqual(['One', 'Two']);
});

test('a refused message stays on the device while later ones are sent', async () => {
  const { store, server } = await startConnectedStore();
  refuseNextSend(server, 403, 'cannot_message');

  queueTexts(store, ['One', 'Two']);

  await waitUntil(() => expect(listTexts(store.getState().messageQueue)).toEqual(['One']));
  expect(listTexts(server.messages)).toEqual(['Two']);
});

test('a forced sign-out keeps the queue for the next sign-in', async () => {
  const { store, services, stop } = await startTestStore();
  queueTexts(store, ['One']);
  await store.dispatch(endSession());
  stop();

  const restarted = await startTestStore({ services });

  expect(listTexts(restarted.store.getState().messageQueue)).toEqual(['One']);
});

test('a photo is uploaded, sent by its id and deleted from the device', async () => {
  const { store, server, services } = await startConnectedStore();
  const { mediaByClientId } = stubUploads(services.files);

  store.dispatch(queueMessage(CHAT_ID, { media: services.files.addPhoto() }));

  await waitUntil(() => expect(services.files.fileNames.size).toBe(0));
  const [uploadedMedia] = mediaByClientId.values();
  expect(server.sendRequests).toMatchObject([{ mediaId: uploadedMedia.id }]);
});

test('an expired upload is uploaded again', async () => {
  const { store, server, services } = await startConnectedStore();
  const { mediaByClientId } = stubUploads(services.files);
  refuseNextSend(server, 422, 'media_unavailable');

  store.dispatch(queueMessage(CHAT_ID, { media: services.files.addPhoto() }));

  await waitUntilQueueIsEmpty(store);
  expect(mediaByClientId.size).toBe(2);
});

test('a queued photo survives a restart', async () => {
  const { store, services, stop } = await startConnectedStore();
  const media = services.files.addPhoto();
  store.dispatch(queueMessage(CHAT_ID, { media }));
  await waitUntil(() => expect(store.getState().messageQueue[0].failure).toBeDefined());
  stop();

  await startTestStore({ services });

  expect(services.files.fileNames).toContain(media.fileName);
});
