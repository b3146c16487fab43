import { useCallback } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useFeedback } from '../common/useFeedback';
import { useOperation } from '../common/useOperation';

/** Returns `deleteReport({ id, date })`, which asks first and then calls `onDeleted`. */
export function useDeleteReport(onDeleted) {
  const { reportService } = useServices();
  const { formatDate } = useLocalizer();
  const { confirmDeletion } = useFeedback();
  const { runOperation } = useOperation();

  return useCallback(
    ({ id, date }) =>
      runOperation(async () => {
        if (await confirmDeletion('report', { date: formatDate(date, 'long') })) {
          await reportService.deleteReport(id);
          onDeleted?.();
        }
      }),
    [confirmDeletion, formatDate, onDeleted, reportService, runOperation],
  );
}
