export const IDLE_DELAY_MS = 5000;

/** Decides when to call `runBackup`: after a change, once the app is idle or enters the background. */
export function createBackupScheduler(changeService, runBackup) {
  let isStarted = false;
  let timerId = null;

  function cancelPendingRun() {
    clearTimeout(timerId);
    timerId = null;
  }

  function startPendingRun() {
    if (timerId !== null) {
      cancelPendingRun();
      runBackup();
    }
  }

  function scheduleRun() {
    cancelPendingRun();
    timerId = isStarted ? setTimeout(startPendingRun, IDLE_DELAY_MS) : null;
  }

  /** The first run backs up changes of the previous process. Returns a function that stops scheduling. */
  function startScheduling() {
    const listenerRemovers = [
      changeService.addChangeListener(scheduleRun),
      // Typing is not idle time.
      changeService.addTableListener('editorDrafts', () => timerId !== null && scheduleRun()),
    ];
    isStarted = true;
    scheduleRun();

    return function stopScheduling() {
      listenerRemovers.forEach((removeListener) => removeListener());
      isStarted = false;
      cancelPendingRun();
    };
  }

  return { startScheduling, scheduleRun, startPendingRun };
}
