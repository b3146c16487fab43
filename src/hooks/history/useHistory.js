import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useCalendarQuery } from './useCalendarQuery';
import { useServices } from '../../contexts/ServicesContext';
import { getAnchorDate } from '../../domain/calendar';
import { getPeriod, isDateInPeriod } from '../../domain/periods';
import { useOpenAbsence } from '../absences/useOpenAbsence';
import { useNativeAd } from '../ads/useNativeAd';
import { useOperation } from '../common/useOperation';
import { useToday } from '../common/useToday';
import { useDeleteReport } from '../report/useDeleteReport';
import { useOpenReport } from '../report/useOpenReport';

export function useHistory() {
  const navigation = useNavigation();
  const { reportService } = useServices();
  const today = useToday();
  const [periodType, setPeriodType] = useState('month');
  // null follows today, so that the current period advances when the date changes.
  const [selectedDate, setSelectedDate] = useState(null);
  const anchorDate = selectedDate ?? today;
  const query = useCalendarQuery(periodType, anchorDate, today);
  const openReport = useOpenReport();
  const openAbsence = useOpenAbsence();
  const { runOperation } = useOperation();

  function selectPeriod(period) {
    const date = getAnchorDate(period, today);
    setPeriodType(period.type);
    setSelectedDate(date === today ? null : date);
  }

  /** Also moves to the period of `date`, so that the report is listed after going back. */
  async function openPickedDate(date) {
    await reportService.findOrCreateReport(date);
    openReport(date);
    // A week can span two months, and Month must then list `date` too.
    const isCurrent = [periodType, 'month'].every((type) =>
      isDateInPeriod(today, getPeriod(type, date)),
    );
    setSelectedDate(isCurrent ? null : date);
  }

  return {
    today,
    period: getPeriod(periodType, anchorDate),
    // Its data is the calendar of the previous period until that of `period` has loaded.
    query,
    nativeAd: useNativeAd(),
    setPeriodType,
    selectPeriod,
    selectToday: () => setSelectedDate(null),
    selectMonth: (date) => selectPeriod(getPeriod('month', date)),
    // A future day can have an absence, but no report.
    openDay: (date) => (date > today ? openAbsence(date) : openReport(date)),
    openReport: ({ date }) => openReport(date),
    openAbsence,
    openPickedDate: (date) => runOperation(() => openPickedDate(date)),
    openSummary: (period) => navigation.navigate('Summary', { period }),
    openMonthlyPdf: () => navigation.navigate('MonthlyPdf', { date: anchorDate }),
    deleteReport: useDeleteReport(),
  };
}
