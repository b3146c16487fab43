import { useEffect, useRef, useState } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useFeedback } from '../common/useFeedback';
import { useFileActions } from '../common/useFileActions';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useOperation } from '../common/useOperation';

/**
 * Asks before a `file` with the supervisor's signature is left without Save or Share. Deletes it when
 * it is replaced or left, unless another app can still be reading it. Returns the file's actions.
 */
export function useExportActions(file, isSigned) {
  const { exportService, adapters } = useServices();
  const { translateMessage } = useLocalizer();
  const { requestConfirmation } = useFeedback();
  const { runOperation } = useOperation();
  const [deliveredFile, setDeliveredFile] = useState(null);
  const openedFileRef = useRef(null);
  const handleDelivery = () => setDeliveredFile(file);
  const { shareFile, ...saveActions } = useFileActions(file, {
    onSaved: handleDelivery,
    onShared: handleDelivery,
  });
  useLeaveGuard(isSigned && deliveredFile !== file, () =>
    requestConfirmation({
      title: translateMessage('exportResult.discardTitle'),
      message: translateMessage('exportResult.discardMessage'),
      confirmLabel: translateMessage('editor.discard'),
      isDestructive: true,
    }),
  );

  useEffect(
    () => () => {
      if (file?.hasSupervisorSignature && openedFileRef.current !== file) {
        exportService.deleteExport(file);
      }
    },
    [exportService, file],
  );

  function openInOtherApp(openFile) {
    openedFileRef.current = file;
    return openFile();
  }

  return {
    ...saveActions,
    shareFile: () => openInOtherApp(shareFile),
    printFile: () => openInOtherApp(() => runOperation(() => adapters.printer.printFile(file.uri))),
  };
}
