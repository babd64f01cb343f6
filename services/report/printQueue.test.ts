import { createPendingPromise } from '@/dev/fakes/pendingPromise';
import { describeError } from '@/services/errors';
import { createPrintQueue } from './printQueue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('starts no job while another is printing', async () => {
  const printToPdf = jest.fn(createPendingPromise);
  const printHtml = createPrintQueue({ printToPdf });

  void printHtml('first');
  void printHtml('second');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(printToPdf).toHaveBeenCalledTimes(1);
});

test('rejects a job that does not settle within 30 seconds', async () => {
  const message = createPrintQueue({ printToPdf: createPendingPromise })('page').catch(
    describeError,
  );

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await message).toMatch(/took too long/);
});

test('allows a large page more time', async () => {
  const onRejected = jest.fn();
  createPrintQueue({ printToPdf: createPendingPromise })('x'.repeat(10_000_000)).catch(onRejected);

  await jest.advanceTimersByTimeAsync(100_000);

  expect(onRejected).not.toHaveBeenCalled();
});

test('prints the next job after a timeout', async () => {
  const printToPdf = jest
    .fn()
    .mockImplementationOnce(createPendingPromise)
    .mockResolvedValue('file:///second.pdf');
  const printHtml = createPrintQueue({ printToPdf });

  const results = Promise.allSettled([printHtml('first'), printHtml('second')]);
  await jest.advanceTimersByTimeAsync(30_000);

  expect((await results)[1]).toEqual({ status: 'fulfilled', value: 'file:///second.pdf' });
});

test('reports a full disk as the cause of a failed job', async () => {
  const printHtml = createPrintQueue({ printToPdf: () => Promise.reject(new Error('ENOSPC')) });

  expect(await printHtml('page').catch(describeError)).toMatch(/storage is full/);
});
