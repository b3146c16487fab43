import { useCallback, useEffect, useRef, useState } from 'react';

import { useFeedback } from './useFeedback';
import { useKeepAwake } from './useKeepAwake';
import { ErrorCode, hasErrorCode } from '../../domain/errors';
import { logWarning } from '../../utils/logging';

const IDLE_STATE = { isRunning: false, progress: null, error: null };

/** Resolves to `{ result, error }`. A cancellation has neither. */
async function settleOperation(operation, options) {
  try {
    return { result: await operation(options), error: null };
  } catch (error) {
    return { error: hasErrorCode(error, ErrorCode.CANCELLED) ? null : error };
  }
}

/**
 * Runs one user action at a time. `runOperation(operation)` calls `operation({ signal, onProgress })`
 * and resolves to its result, or to undefined if it fails, is cancelled or another one is running.
 * A failure is shown in a dialog, or with `isErrorInline` returned as `error`. Unmounting cancels.
 */
export function useOperation({ isErrorInline = false, keepsAwake = false } = {}) {
  const { showError } = useFeedback();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);
  useKeepAwake(keepsAwake && state.isRunning);

  const runOperation = useCallback(
    async (operation) => {
      if (controllerRef.current) {
        return undefined;
      }
      controllerRef.current = new AbortController();
      const onProgress = (progress) => setState({ isRunning: true, progress, error: null });
      onProgress(null);
      const { signal } = controllerRef.current;
      const { result, error } = await settleOperation(operation, { signal, onProgress });
      controllerRef.current = null;
      setState(isErrorInline ? { ...IDLE_STATE, error } : IDLE_STATE);
      if (error && isErrorInline) {
        logWarning('A user action failed', error);
      } else if (error) {
        showError(error);
      }
      return result;
    },
    [isErrorInline, showError],
  );

  const cancelOperation = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelOperation, [cancelOperation]);

  return { ...state, runOperation, cancelOperation };
}
