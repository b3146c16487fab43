import { createPrintQueue } from './printQueue';
import { ErrorCode } from '../../../domain/errors';
import { createTemporaryFileService } from '../../temporaryFileService';

const DAY_JOB = { html: 'x'.repeat(20_000) };
const YEAR_JOB = { html: 'x'.repeat(2_000_000) };

let pendingJobs;
let deletedUris;
let printHtml;

beforeEach(() => {
  jest.useFakeTimers();
  pendingJobs = [];
  deletedUris = [];
  const fileSystem = {
    readBytes: async (uri) => `bytes of ${uri}`,
    deleteFile: async (uri) => deletedUris.push(uri),
  };
  printHtml = createPrintQueue({
    printer: { printToFile: () => new Promise((finishJob) => pendingJobs.push(finishJob)) },
    fileSystem,
    temporaryFileService: createTemporaryFileService({ fileSystem, createId: () => 'launch' }),
  });
});

afterEach(() => jest.useRealTimers());

test.each([
  ['lost', 1],
  ['slow', 0],
])('a %s job is started again after 11 s, and the first result is used', async (_, jobIndex) => {
  const result = printHtml(DAY_JOB);
  await jest.advanceTimersByTimeAsync(10_999);
  expect(pendingJobs).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1);

  pendingJobs[jobIndex]('first.pdf');
  expect(await result).toBe('bytes of first.pdf');
  pendingJobs[1 - jobIndex]('late.pdf');
  await jest.advanceTimersByTimeAsync(0);
  expect(deletedUris).toEqual(['first.pdf', 'late.pdf']);
});

test('a job that is lost twice fails, and the next one starts at once', async () => {
  const outcome = printHtml(DAY_JOB).catch((error) => error.code);
  await jest.runAllTimersAsync();
  expect(await outcome).toBe(ErrorCode.PRINT_FAILED);
  expect(pendingJobs).toHaveLength(2);

  printHtml(DAY_JOB);
  await jest.advanceTimersByTimeAsync(0);
  expect(pendingJobs).toHaveLength(3);
});

test('a cancelled job is not retried, and delays the next by at most the timeout of that one', async () => {
  const controller = new AbortController();
  const cancelledResult = printHtml(YEAR_JOB, controller.signal);
  await jest.advanceTimersByTimeAsync(0);
  controller.abort();
  await expect(cancelledResult).rejects.toMatchObject({ code: ErrorCode.CANCELLED });

  const result = printHtml(DAY_JOB);
  await jest.advanceTimersByTimeAsync(10_999);
  expect(pendingJobs).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1);
  pendingJobs[1]('day.pdf');
  expect(await result).toBe('bytes of day.pdf');
  await jest.runAllTimersAsync();
  expect(pendingJobs).toHaveLength(2);
});
