import { useEffect, useRef } from 'react';

import { useServices } from '../../contexts/ServicesContext';

/**
 * Returns `scheduleDeletion(attachments)`. Their files are deleted when the editor closes, unless a
 * row or an editor draft references them then.
 */
export function useDeferredDeletion() {
  const { attachmentStore } = useServices();
  const attachmentsRef = useRef([]);

  useEffect(() => {
    const attachments = attachmentsRef.current;
    return () => {
      attachmentStore.deleteUnreferencedFiles(attachments);
    };
  }, [attachmentStore]);

  return (attachments) => attachmentsRef.current.push(...attachments);
}
