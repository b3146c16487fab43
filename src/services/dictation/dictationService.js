import { createDictationMachine } from './dictationMachine';
import { logWarning } from '../../utils/logging';

export function createDictationService({
  speechRecognizer,
  device,
  settingsService,
  getCurrentTime,
}) {
  /** Whether audio may leave the phone. An agreement is stored; a refusal is not. */
  async function obtainConsent(requestConsent) {
    if ((await settingsService.getSettings()).allowsOnlineSpeech) {
      return true;
    }
    const hasAgreed = await requestConsent();
    if (hasAgreed) {
      await settingsService
        .updateSettings({ allowsOnlineSpeech: true })
        .catch((error) => logWarning('Storing allowsOnlineSpeech failed', error));
    }
    return hasAgreed;
  }

  /** Returns how the recognizer must run, or the `stopReason` for which it must not. */
  async function prepareRecognition(locale, requestConsent) {
    const modelStatus = await speechRecognizer.getModelStatus(locale);
    const canUseServer = modelStatus !== 'installed';
    if (canUseServer && !speechRecognizer.isAvailable()) {
      return { stopReason: 'unavailable' };
    }
    if (canUseServer && !(await obtainConsent(requestConsent))) {
      return { stopReason: 'consentDeclined' };
    }
    if (!(await speechRecognizer.requestPermission())) {
      return { stopReason: 'permissionDenied' };
    }
    const isOffline = canUseServer && !(await device.isOnline());
    return { isOnDevice: modelStatus !== 'absent', canUseServer, isOffline };
  }

  /** `requestConsent()` asks the user whether audio may leave the phone. */
  function createMachine({ locale, requestConsent }) {
    return createDictationMachine({
      speechRecognizer,
      locale,
      getTimeMs: () => getCurrentTime().getTime(),
      prepareRecognition: () =>
        prepareRecognition(locale, requestConsent).catch((error) => {
          logWarning('Preparing the speech recognizer failed', error);
          return { stopReason: 'unavailable' };
        }),
    });
  }

  return { createMachine };
}
