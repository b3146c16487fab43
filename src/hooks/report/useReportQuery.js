import { useMemo } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useQuery } from '../common/useQuery';

/**
 * The query for the report of `date`. Without blocks it also has `copyOptions` and the date's
 * `absence`, and with a block in a category it has `categories`.
 */
function createReportQuery(
  { reportService, suggestionService, absenceService, categoryService },
  date,
) {
  async function loadData() {
    const report = await reportService.getReportOnDate(date);
    if (report.blocks.length === 0) {
      const copyOptions = await suggestionService.suggestReports(date);
      return { ...report, copyOptions, absence: await absenceService.findAbsenceOnDate(date) };
    }
    return report.blocks.some(({ categoryId }) => categoryId !== null)
      ? { ...report, categories: await categoryService.listCategories() }
      : report;
  }
  return { cacheKey: `report:${date}`, loadData };
}

/** Lets the Report editor appear with its current content, without an intermediate render. */
export const prefetchReport = (services, date) =>
  services.queryCache.prefetchResult(createReportQuery(services, date));

export function useReportQuery(date) {
  const services = useServices();
  const { cacheKey, loadData } = useMemo(() => createReportQuery(services, date), [services, date]);
  return useQuery(loadData, { cacheKey });
}
