import { useState } from 'react';

import { useKeepAwake } from './useKeepAwake';
import { useTask } from './useTask';
import { ErrorCode, hasErrorCode } from '../domain/errors';
import { logWarning } from '../utils/logging';

/** `useTask` for long work: it keeps the screen awake, and returns a failure as `error`. */
export function useBackupTask() {
  const task = useTask();
  const [error, setError] = useState(null);
  useKeepAwake(task.isRunning);

  const runTask = (callback) =>
    task.runTask(async (taskOptions) => {
      setError(null);
      try {
        await callback(taskOptions);
      } catch (taskError) {
        if (!hasErrorCode(taskError, ErrorCode.CANCELLED)) {
          logWarning('A backup or restore task failed', taskError);
          setError(taskError);
        }
      }
    });

  return { ...task, error, runTask };
}
