import { formatIsoDate } from '../domain/dates';
import { listDayStatuses } from '../domain/dayStatus';
import { calculateSummary, getYearToDatePeriod } from '../domain/summary';
import { groupItems } from '../utils/collections';

/**
 * A `period` is any inclusive `{ startDate, endDate }`. Each function enqueues all of its statements
 * before it awaits one, so no write can run between them.
 */
export function createSummaryService({
  reportRepository,
  blockRepository,
  absenceRepository,
  categoryRepository,
  settingsRepository,
  getCurrentTime,
}) {
  const getToday = () => formatIsoDate(getCurrentTime());

  /**
   * Returns `{ period, reportSummaries, absences, days }`: the rows of `listSummaries`, the absences
   * that intersect `period`, and the result of `listDayStatuses`.
   */
  async function getCalendar(period, today = getToday()) {
    const [reportSummaries, absences, firstReportDate, { workingDays }] = await Promise.all([
      reportRepository.listSummaries(period),
      absenceRepository.listAbsencesInPeriod(period),
      reportRepository.findFirstReportDate(),
      settingsRepository.getValues(),
    ]);
    const records = { period, reportSummaries, absences };
    return {
      ...records,
      days: listDayStatuses({ ...records, workingDays, today, firstReportDate }),
    };
  }

  /** Returns the `inputs` of `calculateSummary`: the calendar, `categories` and `yearToDate`. */
  async function loadSummaryInputs(period) {
    const yearToDatePeriod = getYearToDatePeriod(period, getToday());
    const [calendar, categories, quantities] = await Promise.all([
      getCalendar(period),
      categoryRepository.listRecords(),
      blockRepository.listCategoryQuantities(yearToDatePeriod),
    ]);
    return { ...calendar, categories, yearToDate: { ...yearToDatePeriod, quantities } };
  }

  /** Returns the result of `calculateSummary` for all reports of `period`, and its `absences`. */
  async function getSummary(period) {
    const [inputs, periodBlocks] = await Promise.all([
      loadSummaryInputs(period),
      blockRepository.listSummaryBlocks(period),
    ]);
    const reports = [...groupItems(periodBlocks, ({ date }) => date)].map(([date, blocks]) => ({
      date,
      blocks,
    }));
    return { ...calculateSummary(inputs, reports), absences: inputs.absences };
  }

  return { getCalendar, loadSummaryInputs, getSummary };
}
