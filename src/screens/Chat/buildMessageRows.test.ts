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
