import { SerialQueue } from '@shared/async/SerialQueue';
import { sleep } from '@shared/async/timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('starts a task only after the previous one has settled', async () => {
  const queue = new SerialQueue();
  const secondTask = jest.fn();

  void queue.enqueue(() => sleep(1_000));
  void queue.enqueue(secondTask);

  await jest.advanceTimersByTimeAsync(999);
  expect(secondTask).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(secondTask).toHaveBeenCalled();
});

it('rejects only the task that failed', async () => {
  const queue = new SerialQueue();

  const results = await Promise.allSettled([
    queue.enqueue(() => Promise.reject(new Error('The first task failed'))),
    queue.enqueue(async () => 2),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 2 }]);
});
