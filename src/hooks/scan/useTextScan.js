import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { usePageRange } from './usePageRange';
import { useScanResult } from './useScanResult';
import { useServices } from '../../contexts/ServicesContext';
import { logWarning } from '../../utils/logging';
import { useOperation } from '../common/useOperation';

/** The state of Scan text: a file, then a running scan, then its result. */
export function useTextScan({ canInsertIntoBlock }) {
  const { scanService } = useServices();
  const pickOperation = useOperation();
  const scanOperation = useOperation({ keepsAwake: true });
  const isScanning = scanOperation.isRunning;
  const [scanFile, setScanFile] = useState(null);
  const [isPdfUnreadable, setIsPdfUnreadable] = useState(false);
  const pageRange = usePageRange(scanFile?.pageCount ?? 1);
  const { confirmDiscard, showResult, clearResult, ...resultEditor } = useScanResult({
    isScanning,
    canInsertIntoBlock,
  });
  const updateScanFile = (getChanges) =>
    setScanFile((current) => current && { ...current, ...getChanges(current) });

  const directoryUri = scanFile?.directoryUri;
  useEffect(
    () => directoryUri && (() => scanService.deleteScanFile({ directoryUri })),
    [scanService, directoryUri],
  );

  const runScan = (scannedFile, pageNumbers) =>
    scanOperation.runOperation(async (operationOptions) => {
      Keyboard.dismiss();
      clearResult();
      const result = await scanService.recognizeScanFile(scannedFile, {
        pageNumbers,
        ...operationOptions,
      });
      // The preview turns upright, and Rotate continues from there. Without text nothing was detected.
      if (result.text) {
        updateScanFile(() => ({ rotationDegrees: result.rotationDegrees }));
      }
      showResult({ ...result, pageNumbers });
    });

  const pickScanFile = (pickerName) =>
    pickOperation.runOperation(async ({ signal }) => {
      const pickedFile = await scanService.pickScanFile(pickerName);
      if (pickedFile && signal.aborted) {
        await scanService.deleteScanFile(pickedFile);
      } else if (pickedFile) {
        setIsPdfUnreadable(false);
        setScanFile(pickedFile);
        pageRange.resetRange();
        if (pickedFile.kind === 'image') {
          runScan(pickedFile);
        }
      }
    });

  function startScan() {
    const pageNumbers = scanFile.kind === 'pdf' ? pageRange.submitRange() : undefined;
    if (scanFile.kind === 'image' || pageNumbers) {
      runScan(scanFile, pageNumbers);
    }
  }

  /** Clears the result, after a confirmation if its text is unsaved, and calls `onDiscard`. */
  const discardResult = (onDiscard) =>
    pickOperation.runOperation(async () => {
      if (await confirmDiscard()) {
        clearResult();
        onDiscard?.();
      }
    });

  function rotateImage() {
    const applyRotation = () =>
      updateScanFile(({ rotationDegrees = 0 }) => ({
        rotationDegrees: (rotationDegrees + 90) % 360,
      }));
    // Unedited text is reproduced by scanning again, so only edits need a confirmation.
    if (resultEditor.result?.editedText === resultEditor.result?.text) {
      clearResult();
      applyRotation();
    } else {
      discardResult(applyRotation);
    }
  }

  function handlePdfError(error) {
    logWarning(`Displaying ${scanFile.uri} failed`, error);
    // After a successful load, the error concerns one page and the others can still be scanned.
    if (scanFile.pageCount === null) {
      setScanFile(null);
      setIsPdfUnreadable(true);
    }
  }

  function handlePdfLoad(pageCount) {
    if (pageCount > 0) {
      updateScanFile(() => ({ pageCount }));
    } else {
      handlePdfError(new RangeError(`pageCount must be positive, received ${pageCount}`));
    }
  }

  return {
    ...resultEditor,
    scanFile,
    pageRange,
    isPdfUnreadable,
    isPicking: pickOperation.isRunning,
    isScanning,
    progress: scanOperation.progress,
    pickScanFile,
    startScan,
    cancelScan: scanOperation.cancelOperation,
    rotateImage,
    changePages: () => discardResult(),
    closeScanFile: () => discardResult(() => setScanFile(null)),
    handlePdfLoad,
    handlePdfError,
  };
}
