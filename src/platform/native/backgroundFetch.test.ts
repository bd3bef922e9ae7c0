import Scheduler from 'react-native-background-fetch';

import { createBackgroundFetch } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const scheduler = jest.mocked(Scheduler);

function registerTask(task: () => Promise<void>) {
  const reportError = jest.fn();
  createBackgroundFetch({ reportError }).registerTask(task);
  const [, onEvent, onTimeout] = scheduler.configure.mock.lastCall!;
  const [onHeadlessEvent] = scheduler.registerHeadlessTask.mock.lastCall!;
  return { onEvent, onTimeout, onHeadlessEvent, reportError };
}

beforeEach(() => jest.clearAllMocks());

test('finishes only after the task has run', async () => {
  const { onEvent } = registerTask(async () => {});

  const pendingEvent = onEvent('fetch');
  expect(scheduler.finish).not.toHaveBeenCalled();

  await pendingEvent;
  expect(scheduler.finish).toHaveBeenCalledWith('fetch');
});

test('runs the task while the Android app is closed', async () => {
  const task = jest.fn(async () => {});

  await registerTask(task).onHeadlessEvent({ taskId: 'fetch', timeout: false });

  expect(task).toHaveBeenCalledTimes(1);
});

test('reports a failed task and still finishes', async () => {
  const error = new Error('task failed');
  const { onEvent, reportError } = registerTask(() => Promise.reject(error));

  await onEvent('fetch');

  expect(reportError).toHaveBeenCalledWith(error);
  expect(scheduler.finish).toHaveBeenCalledWith('fetch');
});

test('finishes on a timeout without running the task again', async () => {
  const task = jest.fn(async () => {});
  const { onTimeout, onHeadlessEvent } = registerTask(task);

  onTimeout?.('open');
  await onHeadlessEvent({ taskId: 'closed', timeout: true });

  expect(scheduler.finish.mock.calls).toEqual([['open'], ['closed']]);
  expect(task).not.toHaveBeenCalled();
});
