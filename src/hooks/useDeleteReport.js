import { useCallback } from 'react';

import { useFeedback } from './useFeedback';
import { useTask } from './useTask';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';

/** Returns `deleteReport({ id, date })`, which asks first and then calls `onDeleted`. */
export function useDeleteReport(onDeleted) {
  const { reportService } = useServices();
  const { formatDate } = useLocalizer();
  const { confirmDeletion } = useFeedback();
  const { runTask } = useTask();

  return useCallback(
    ({ id, date }) =>
      runTask(async () => {
        if (await confirmDeletion('report', { date: formatDate(date, 'long') })) {
          await reportService.deleteReport(id);
          await onDeleted();
        }
      }),
    [confirmDeletion, formatDate, onDeleted, reportService, runTask],
  );
}
