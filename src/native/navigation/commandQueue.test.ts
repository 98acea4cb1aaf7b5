import {COMMAND_TIMEOUT_MS, CommandQueue} from './commandQueue';

const createPendingPromise = () => new Promise(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [COMMAND_TIMEOUT_MS - 1, 0],
  [COMMAND_TIMEOUT_MS, 1],
])('CommandQueue, %i ms into a pending command, has run the next one %i times', async (elapsedMs, expectedCount) => {
  const queue = new CommandQueue();
  const nextCommand = jest.fn(async () => {});
  queue.add(createPendingPromise);
  queue.add(nextCommand);

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(nextCommand).toHaveBeenCalledTimes(expectedCount);
});

test('CommandQueue runs the next command after a rejection', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const queue = new CommandQueue();
  const nextCommand = jest.fn(async () => {});
  queue.add(() => Promise.reject(new Error('Nothing to pop')));
  queue.add(nextCommand);

  await jest.advanceTimersByTimeAsync(0);

  expect(nextCommand).toHaveBeenCalledTimes(1);
});

test('CommandQueue.clear drops a command that has not started', async () => {
  const queue = new CommandQueue();
  const nextCommand = jest.fn(async () => {});
  queue.add(createPendingPromise);
  queue.add(nextCommand);

  queue.clear();
  await jest.runAllTimersAsync();

  expect(nextCommand).not.toHaveBeenCalled();
});
