import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { expoBackgroundTask } from '@/services/backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(),
}));

function defineHandler(handler) {
  expoBackgroundTask.defineHandler(handler);
  const [taskName, runTask] = defineTask.mock.lastCall;
  return { taskName, runTask };
}

it('registers the task that it defined, with an interval in minutes', async () => {
  const { taskName } = defineHandler(async () => undefined);

  await expoBackgroundTask.scheduleRuns();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 30 });
});

it('reports success when the handler resolves', async () => {
  const { runTask } = defineHandler(async () => undefined);

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
});

it('reports failure when the handler rejects', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const { runTask } = defineHandler(() => Promise.reject(new Error('database is locked')));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});
