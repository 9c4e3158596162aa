import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

test('registers the defined task with an interval of 15 minutes', async () => {
  backgroundTask.define(async () => true);

  await backgroundTask.register();

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test.each([
  [true, 'Success'],
  [false, 'Failed'],
])('a run that resolves to %s is reported as %s', async (isSuccessful, resultName) => {
  backgroundTask.define(async () => isSuccessful);

  const [, executeTask] = defineTask.mock.lastCall;

  expect(await executeTask()).toBe(BackgroundTaskResult[resultName]);
});
