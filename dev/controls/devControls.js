import { isControlOption } from './controlOptions';
import { updateControl } from './controlQuery';
import { listBackupFiles, listStoredFiles } from '../adapters/opfs';

/** Creates `window.devControls`, which the control panel and the Playwright tests call. */
export function createDevControls({ devState, appLifecycle, notificationClient }) {
  /** Takes effect at once. A null `value` restores the normal behavior. */
  async function setControl(name, value = null) {
    if (value !== null && !isControlOption(name, value)) {
      throw new RangeError(`${name}=${value} is not in CONTROL_OPTIONS`);
    }
    updateControl(devState, name, value);
    if (name === 'sample') {
      await appLifecycle.startApp();
    } else if (name === 'install') {
      updateControl(devState, 'sample', null);
      // The database's files can be deleted only before it is opened.
      window.location.reload();
    }
  }

  return {
    getState: devState.getState,
    addListener: devState.addListener,
    setControl,
    /** Adds the records of a dataset (see `seedDataset`), then remounts App. */
    loadDataset: appLifecycle.loadDataset,
    /** `{ method, nonPersonalized }` per `loadNative` or `loadRewarded` call. */
    getAdRequests: () => devState.getState().adRequests,
    /** `{ method: 'setKeepAwake', isEnabled }` or `{ method: 'openSystemSettings' }` per call. */
    getDeviceRequests: () => devState.getState().deviceRequests,
    /** `{ uri, fileName, sizeBytes }` per opened print dialog. */
    getPrintRequests: () => devState.getState().printRequests,
    /** `{ locale, isOnDevice }` per `startRecognition` call. */
    getSpeechRequests: () => devState.getState().speechRequests,
    /** The `reminders` of the latest `replaceSchedule` call. */
    getReminderSchedule: () => devState.getState().reminderSchedule,
    pressReminder: notificationClient.simulatePress,
    listStoredFiles,
    listBackupFiles,
    waitUntilStorageIdle: appLifecycle.waitUntilStorageIdle,
  };
}
