import { useCallback } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useQuery } from '../common/useQuery';

/**
 * Loads the report of `date`. Without blocks it also has `copyOptions` and the date's `absence`, and
 * with a block in a category it has `categories`.
 */
export function useReportQuery(date) {
  const { reportService, suggestionService, absenceService, categoryService } = useServices();
  return useQuery(
    useCallback(async () => {
      const report = await reportService.getReportOnDate(date);
      if (report.blocks.length === 0) {
        const copyOptions = await suggestionService.suggestReports(date);
        return { ...report, copyOptions, absence: await absenceService.findAbsenceOnDate(date) };
      }
      return report.blocks.some(({ categoryId }) => categoryId !== null)
        ? { ...report, categories: await categoryService.listCategories() }
        : report;
    }, [reportService, suggestionService, absenceService, categoryService, date]),
  );
}
