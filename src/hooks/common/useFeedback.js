import { useMemo } from 'react';

import { useFeedbackActions } from '../../contexts/FeedbackContext';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { ErrorCode } from '../../domain/errors';
import { logWarning } from '../../utils/logging';

const PERMISSION_ERROR_CODES = [
  ErrorCode.CAMERA_PERMISSION_DENIED,
  ErrorCode.NOTIFICATION_PERMISSION_DENIED,
];

/** Returns the actions of FeedbackContext and the standard dialogs built on them. */
export function useFeedback() {
  const actions = useFeedbackActions();
  const { translateMessage, getErrorMessage } = useLocalizer();
  const { device } = useServices().adapters;

  return useMemo(() => {
    async function requestConfirmation({
      title,
      message,
      confirmLabel,
      cancelLabel = translateMessage('common.cancel'),
      isDestructive,
    }) {
      const choices = [{ label: cancelLabel }, { label: confirmLabel, value: true, isDestructive }];
      return (await actions.requestChoice({ title, message, choices })) === true;
    }

    /** `section` is a section of the string tables with `deleteTitle` and `deleteMessage`. */
    function confirmDeletion(section, values) {
      return requestConfirmation({
        title: translateMessage(`${section}.deleteTitle`),
        message: translateMessage(`${section}.deleteMessage`, values),
        confirmLabel: translateMessage('common.delete'),
        isDestructive: true,
      });
    }

    /** `section` is a section of the string tables with `discardTitle` and `discardMessage`. */
    function confirmDiscard(section) {
      return requestConfirmation({
        title: translateMessage(`${section}.discardTitle`),
        message: translateMessage(`${section}.discardMessage`),
        confirmLabel: translateMessage('editor.discard'),
        cancelLabel: translateMessage('editor.keepEditing'),
        isDestructive: true,
      });
    }

    function confirmReopening() {
      return requestConfirmation({
        title: translateMessage('report.reopenTitle'),
        message: translateMessage('report.reopenMessage'),
        confirmLabel: translateMessage('report.reopen'),
      });
    }

    function showAlert({ title, message }) {
      const choices = [{ label: translateMessage('common.ok') }];
      return actions.requestChoice({ title, message, choices });
    }

    async function showError(error) {
      logWarning('A user action failed', error);
      const message = getErrorMessage(error);
      const confirmLabel = translateMessage('common.openSettings');
      if (!PERMISSION_ERROR_CODES.includes(error.code)) {
        await showAlert({ message });
      } else if (await requestConfirmation({ message, confirmLabel })) {
        await device.openSystemSettings().catch(showError);
      }
    }

    return {
      ...actions,
      requestConfirmation,
      confirmDeletion,
      confirmDiscard,
      confirmReopening,
      showAlert,
      showError,
    };
  }, [actions, device, getErrorMessage, translateMessage]);
}
