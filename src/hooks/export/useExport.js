import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useExportActions } from './useExportActions';
import { useFittedExport } from './useFittedExport';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useMountEffect } from '../common/useMountEffect';
import { useOperation } from '../common/useOperation';
import { useSettingsEditor } from '../profile/useSettingsEditor';

/** Generates the file of a period's `request`, or the daily PDF of `reportId`. Unmounting cancels. */
export function useExport({ reportId, request: periodRequest }) {
  const navigation = useNavigation();
  const { exportService } = useServices();
  const { settings, bindSetting } = useSettingsEditor();
  const localizer = useLocalizer();
  const exportWithinLimit = useFittedExport();
  const generation = useOperation({ isErrorInline: true, keepsAwake: true });
  // A request stays pending after a failure, so that Retry keeps a signature.
  const [pendingRequest, setPendingRequest] = useState(
    periodRequest ?? {
      reportIds: [reportId],
      fileType: 'pdf',
      appendsPdfs: settings.appendsDailyPdfs,
    },
  );
  const [result, setResult] = useState(null);
  const request = pendingRequest ?? result.request;

  function cancelGeneration() {
    generation.cancelOperation();
    if (result) {
      setPendingRequest(null);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const generateFile = (nextRequest, loadedDocument) =>
    generation.runOperation(async (operationOptions) => {
      setPendingRequest(nextRequest);
      const operation = { ...operationOptions, localizer };
      const reportDocument =
        loadedDocument ?? (await exportService.loadDocument(nextRequest, operation));
      const fittedExport = await exportWithinLimit(reportDocument, nextRequest, operation);
      if (fittedExport) {
        setResult({ ...fittedExport, reportDocument });
        setPendingRequest(null);
      } else {
        cancelGeneration();
      }
    });
  useMountEffect(() => generateFile(request));

  function changeAppendsPdfs(appendsPdfs) {
    bindSetting('appendsDailyPdfs').onChange(appendsPdfs);
    generateFile({ ...request, appendsPdfs });
  }

  const isSigned = Boolean(request.supervisorSignature);
  const reportDocument = result?.reportDocument;
  const hasPdfs = reportDocument?.evidence.some(({ attachment }) => attachment.kind === 'pdf');

  // The switch is remembered, so a failure that it can have caused must not hide it.
  const offersAppendSwitch =
    !periodRequest && !isSigned && (hasPdfs || (generation.error && request.appendsPdfs));

  return {
    fileType: request.fileType,
    file: pendingRequest ? null : result.file,
    progress: generation.progress,
    error: generation.error,
    cancelGeneration,
    // The supervisor signs the document that was shown, so it is not loaded again.
    retryGeneration: () => generateFile(request, isSigned ? reportDocument : null),
    signFile: (supervisorSignature) =>
      generateFile({ ...request, supervisorSignature }, reportDocument),
    canSign:
      !pendingRequest && request.fileType === 'pdf' && reportDocument.form.signers.length > 0,
    appendsPdfsBinding: offersAppendSwitch
      ? { value: request.appendsPdfs, onChange: changeAppendsPdfs }
      : null,
    fileActions: useExportActions(result?.file, isSigned),
  };
}
