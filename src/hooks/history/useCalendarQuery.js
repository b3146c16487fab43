import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { getPeriod, PERIOD_TYPES, shiftPeriod } from '../../domain/periods';
import { useQuery } from '../common/useQuery';

// Lets the visible period render first.
const PREFETCH_DELAY_MS = 250;

const createCalendarQuery = (summaryService, period, today) => ({
  cacheKey: `calendar:${period.type}:${period.startDate}:${today}`,
  loadData: () => summaryService.getCalendar(period, today),
});

export const prefetchCalendar = ({ summaryService, queryCache }, period, today) =>
  queryCache.prefetchResult(createCalendarQuery(summaryService, period, today));

/** Loads the calendar of a period, and then those that are one tap away. */
export function useCalendarQuery(periodType, anchorDate, today) {
  const { summaryService, queryCache } = useServices();
  const { cacheKey, loadData } = useMemo(
    () => createCalendarQuery(summaryService, getPeriod(periodType, anchorDate), today),
    [summaryService, periodType, anchorDate, today],
  );

  useFocusEffect(
    useCallback(() => {
      async function prefetchPeriods() {
        const adjacentPeriods = [-1, 1].map((offset) =>
          shiftPeriod(getPeriod(periodType, anchorDate), offset),
        );
        for (const period of [
          ...adjacentPeriods,
          ...PERIOD_TYPES.map((type) => getPeriod(type, anchorDate)),
        ]) {
          await prefetchCalendar({ summaryService, queryCache }, period, today);
        }
      }
      const timerId = setTimeout(prefetchPeriods, PREFETCH_DELAY_MS);
      return () => clearTimeout(timerId);
    }, [summaryService, queryCache, periodType, anchorDate, today]),
  );

  return useQuery(loadData, { cacheKey });
}
