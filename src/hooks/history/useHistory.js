import { useCallback, useMemo, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { getPeriod, isDateInPeriod } from '../../domain/periods';
import { useNativeAd } from '../ads/useNativeAd';
import { useOperation } from '../common/useOperation';
import { useQuery } from '../common/useQuery';
import { useToday } from '../common/useToday';
import { useDeleteReport } from '../report/useDeleteReport';
import { useOpenReport } from '../report/useOpenReport';

export function useHistory() {
  const { reportService } = useServices();
  const today = useToday();
  const [periodType, setPeriodType] = useState('month');
  // null follows today, so that the current period advances when the date changes.
  const [anchorDate, setAnchorDate] = useState(null);
  const period = useMemo(
    () => getPeriod(periodType, anchorDate ?? today),
    [periodType, anchorDate, today],
  );
  const query = useQuery(
    useCallback(
      async () => ({ period, summaries: await reportService.listSummaries(period) }),
      [reportService, period],
    ),
  );
  const openReport = useOpenReport();
  const { runOperation } = useOperation();

  function selectPeriod(nextPeriod) {
    setAnchorDate(isDateInPeriod(today, nextPeriod) ? null : nextPeriod.startDate);
  }

  /** Also moves to the period of `date`, so that the report is listed after going back. */
  async function openPickedDate(date) {
    await reportService.findOrCreateReport(date);
    openReport(date);
    // A week can span two months, and Month must then list `date` too.
    const isCurrent = [periodType, 'month'].every((type) =>
      isDateInPeriod(today, getPeriod(type, date)),
    );
    setAnchorDate(isCurrent ? null : date);
  }

  return {
    today,
    period,
    // Differs from `period` until that period's summaries have loaded.
    loadedPeriod: query.data?.period,
    query: { ...query, data: query.data?.summaries },
    nativeAd: useNativeAd(),
    setPeriodType,
    selectPeriod,
    openReport,
    openPickedDate: (date) => runOperation(() => openPickedDate(date)),
    deleteReport: useDeleteReport(),
  };
}
