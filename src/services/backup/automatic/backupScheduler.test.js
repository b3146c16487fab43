import { createBackupScheduler, IDLE_DELAY_MS } from './backupScheduler';
import { createChangeService } from '../../changeService';

jest.useFakeTimers();

function startScheduler() {
  const listeners = new Set();
  const changeService = createChangeService({
    addCommitListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  });
  const runBackup = jest.fn();
  const scheduler = createBackupScheduler(changeService, runBackup);
  return {
    ...scheduler,
    runBackup,
    stopScheduling: scheduler.startScheduling(),
    commitWrite: (tableName) => listeners.forEach((listener) => listener([tableName])),
  };
}

test('the first run waits until neither data nor editor drafts are being written', () => {
  const { runBackup, commitWrite } = startScheduler();

  for (const tableName of ['editorDrafts', 'blocks', 'editorDrafts']) {
    jest.advanceTimersByTime(IDLE_DELAY_MS - 1);
    commitWrite(tableName);
  }
  expect(runBackup).not.toHaveBeenCalled();

  jest.advanceTimersByTime(IDLE_DELAY_MS);
  ['editorDrafts', 'backupState'].forEach(commitWrite);
  jest.runAllTimers();
  expect(runBackup).toHaveBeenCalledTimes(1);
});

test('leaving the screen starts a pending run without a timer, and only once', () => {
  const { runBackup, commitWrite, startPendingRun } = startScheduler();
  commitWrite('blocks');

  startPendingRun();
  expect(runBackup).toHaveBeenCalledTimes(1);

  startPendingRun();
  jest.runAllTimers();
  expect(runBackup).toHaveBeenCalledTimes(1);
});

test('a stopped scheduler starts no run', () => {
  const { runBackup, commitWrite, scheduleRun, stopScheduling } = startScheduler();

  stopScheduling();
  commitWrite('blocks');
  scheduleRun();
  jest.runAllTimers();

  expect(runBackup).not.toHaveBeenCalled();
});
