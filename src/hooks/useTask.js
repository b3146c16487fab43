import { useCallback, useEffect, useRef, useState } from 'react';

import { useFeedback } from './useFeedback';
import { ErrorCode, hasErrorCode } from '../domain/errors';

const IDLE_STATE = { isRunning: false, progress: null };

/**
 * Runs one user action at a time. `runTask(task)` calls `task({ signal, onProgress })`, ignores
 * calls made while a task runs, and shows a failure in a dialog. Unmounting aborts `signal`.
 */
export function useTask() {
  const { showError } = useFeedback();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  const runTask = useCallback(
    async (task) => {
      if (controllerRef.current) {
        return;
      }
      controllerRef.current = new AbortController();
      const onProgress = (progress) => setState({ isRunning: true, progress });
      onProgress(null);
      try {
        await task({ signal: controllerRef.current.signal, onProgress });
      } catch (error) {
        if (!hasErrorCode(error, ErrorCode.CANCELLED)) {
          showError(error);
        }
      } finally {
        controllerRef.current = null;
        setState(IDLE_STATE);
      }
    },
    [showError],
  );

  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  return { ...state, runTask, cancelTask };
}
