import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useTask } from './useTask';
import { useServices } from '../contexts/ServicesContext';

/** Returns `openReport(date)`, which opens that date's report and creates it if necessary. */
export function useOpenReport() {
  const navigation = useNavigation();
  const { reportService } = useServices();
  const { runTask } = useTask();

  return useCallback(
    (date) =>
      runTask(async () => {
        const reportId = await reportService.findOrCreateReport(date);
        // Two open editors of one report would share their editor drafts.
        const { routes } = (navigation.getParent() ?? navigation).getState();
        if (
          !routes.some(
            ({ name, params }) => name === 'ReportEditor' && params.reportId === reportId,
          )
        ) {
          navigation.push('ReportEditor', { reportId });
        }
      }),
    [navigation, reportService, runTask],
  );
}
