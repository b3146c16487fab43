import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { usePageRange } from './usePageRange';
import { useScanResult } from './useScanResult';
import { useServices } from '../../contexts/ServicesContext';
import { logWarning } from '../../utils/logging';
import { useKeepAwake } from '../common/useKeepAwake';
import { useOperation } from '../common/useOperation';

/** The state of Scan text: a source, then a running scan, then its result. */
export function useTextScan({ canInsertIntoBlock }) {
  const { scanService } = useServices();
  const pickOperation = useOperation();
  const scanOperation = useOperation();
  const isScanning = scanOperation.isRunning;
  const [source, setSource] = useState(null);
  const [isPdfUnreadable, setIsPdfUnreadable] = useState(false);
  const pageRange = usePageRange(source?.pageCount ?? 1);
  const { confirmDiscard, showResult, clearResult, ...resultEditor } = useScanResult({
    isScanning,
    canInsertIntoBlock,
  });
  const updateSource = (getChanges) =>
    setSource((current) => current && { ...current, ...getChanges(current) });

  useKeepAwake(isScanning);

  const directoryUri = source?.directoryUri;
  useEffect(
    () => directoryUri && (() => scanService.deleteSource({ directoryUri })),
    [scanService, directoryUri],
  );

  const runScan = (scannedSource, pageNumbers) =>
    scanOperation.runOperation(async (operationOptions) => {
      Keyboard.dismiss();
      clearResult();
      const result = await scanService.scanSource(scannedSource, {
        pageNumbers,
        ...operationOptions,
      });
      showResult({ ...result, pageNumbers });
    });

  const pickSource = (pickerName) =>
    pickOperation.runOperation(async ({ signal }) => {
      const pickedSource = await scanService.pickSource(pickerName);
      if (pickedSource && signal.aborted) {
        await scanService.deleteSource(pickedSource);
      } else if (pickedSource) {
        setIsPdfUnreadable(false);
        setSource(pickedSource);
        pageRange.resetRange();
        if (pickedSource.kind === 'image') {
          runScan(pickedSource);
        }
      }
    });

  function startScan() {
    const pageNumbers = source.kind === 'pdf' ? pageRange.submitRange() : undefined;
    if (source.kind === 'image' || pageNumbers) {
      runScan(source, pageNumbers);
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
      updateSource(({ rotationDegrees }) => ({ rotationDegrees: (rotationDegrees + 90) % 360 }));
    // Unedited text is reproduced by scanning again, so only edits need a confirmation.
    if (resultEditor.result?.editedText === resultEditor.result?.text) {
      clearResult();
      applyRotation();
    } else {
      discardResult(applyRotation);
    }
  }

  function handlePdfError(error) {
    logWarning(`Displaying ${source.uri} failed`, error);
    // After a successful load, the error concerns one page and the others can still be scanned.
    if (source.pageCount === null) {
      setSource(null);
      setIsPdfUnreadable(true);
    }
  }

  function handlePdfLoad(pageCount) {
    if (pageCount > 0) {
      updateSource(() => ({ pageCount }));
    } else {
      handlePdfError(new RangeError(`pageCount must be positive, received ${pageCount}`));
    }
  }

  return {
    ...resultEditor,
    source,
    pageRange,
    isPdfUnreadable,
    isPicking: pickOperation.isRunning,
    isScanning,
    progress: scanOperation.progress,
    pickSource,
    startScan,
    cancelScan: scanOperation.cancelOperation,
    rotateImage,
    changePages: () => discardResult(),
    closeSource: () => discardResult(() => setSource(null)),
    handlePdfLoad,
    handlePdfError,
  };
}
