import { buildUser } from '../../../test/builders';
import { buildMessage } from '../../../test/chatBuilders';
import { buildMessageRows } from './buildMessageRows';

const USER = buildUser();

test('consecutive messages of one sender form a group', () => {
  const messages = [buildMessage({ sender: USER }), buildMessage(), buildMessage()];

  expect(buildMessageRows(messages, [], USER.id)).toMatchObject([
    { isFirstInGroup: true, isLastInGroup: true },
    { isFirstInGroup: false, isLastInGroup: true },
    { isFirstInGroup: true, isLastInGroup: false },
  ]);
});

test('a new day and an hour of silence each get a time label', () => {
  const localTimes = [
    '2026-01-16T01:30',
    '2026-01-16T00:30',
    '2026-01-16T00:01',
    '2026-01-15T23:59',
  ];
  const messages = localTimes.map(createdAt => buildMessage({ createdAt }));

  const rows = buildMessageRows(messages, [], USER.id);

  expect(rows.map(row => row.hasTimeLabel)).toEqual([true, false, true, true]);
});

test('a queued message that the history already holds appears once', () => {
  const message = buildMessage({ sender: USER });
  const { chatId, clientId, text, createdAt } = message;

  const rows = buildMessageRows([message], [{ chatId, clientId, text, createdAt }], USER.id);

  expect(rows).toMatchObject([{ message }]);
});

test("the first unread message is the oldest of another sender's above the read position", () => {
  const messages = [
    buildMessage({ sequenceNumber: 4 }),
    buildMessage({ sequenceNumber: 3 }),
    buildMessage({ sequenceNumber: 2, sender: USER }),
    buildMessage({ sequenceNumber: 1 }),
  ];

  const rows = buildMessageRows(messages, [], USER.id, 1);

  expect(rows.map(row => row.isFirstUnread)).toEqual([false, true, false, false]);
});

test('the first unread message starts a group', () => {
  const messages = [buildMessage({ sequenceNumber: 2 }), buildMessage({ sequenceNumber: 1 })];

  expect(buildMessageRows(messages, [], USER.id, 1)).toMatchObject([
    { isFirstInGroup: true },
    { isLastInGroup: true },
  ]);
});

test('no row is the first unread while no read message is loaded', () => {
  const messages = [buildMessage({ sequenceNumber: 60 }), buildMessage({ sequenceNumber: 59 })];

  const rows = buildMessageRows(messages, [], USER.id, 1);

  expect(rows.map(row => row.isFirstUnread)).toEqual([false, false]);
});
