import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAttachmentImport } from './useAttachmentImport';
import { useDeferredDeletion } from './useDeferredDeletion';
import { useRejectionAlert } from './useRejectionAlert';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useFeedback } from '../common/useFeedback';
import { useRouteResult } from '../common/useRouteResult';

/**
 * Adds, changes and removes the `attachments` of an editor draft through its `updateContent`.
 * `onAdded` is called after each import.
 */
export function useAttachmentEditor({ attachments, updateContent, restoredContent, onAdded }) {
  const { attachmentService } = useServices();
  const showRejections = useRejectionAlert();
  const { translateMessage } = useLocalizer();
  const { showMessage, hideMessage } = useFeedback();
  const scheduleDeletion = useDeferredDeletion();
  const { progress, addAttachments } = useAttachmentImport({
    service: attachmentService,
    currentAttachments: attachments,
    updateContent,
    restoredContent,
    onFinished({ rejectedFiles }) {
      onAdded();
      showRejections(rejectedFiles);
    },
  });

  const updateAttachments = (getAttachments) =>
    updateContent((content) => ({ attachments: getAttachments(content.attachments) }));

  // Undo lasts while this editor is in front, and the removed files until it closes.
  useFocusEffect(useCallback(() => hideMessage, [hideMessage]));

  useRouteResult('changedAttachment', (attachment) =>
    updateAttachments((items) =>
      items.map((item) => (item.id === attachment.id ? attachment : item)),
    ),
  );

  function removeAttachment(attachment) {
    const index = attachments.indexOf(attachment);
    scheduleDeletion([attachment]);
    updateAttachments((items) => items.filter(({ id }) => id !== attachment.id));
    showMessage(translateMessage('attachments.removed', attachment), {
      label: translateMessage('common.undo'),
      onPress: () =>
        updateAttachments((items) => [...items.slice(0, index), attachment, ...items.slice(index)]),
    });
  }

  return {
    attachments,
    progress,
    isImporting: progress !== null,
    removeAttachment,
    addAttachments(pickerName) {
      // Undo after an addition could exceed the limit.
      hideMessage();
      return addAttachments(pickerName);
    },
  };
}
