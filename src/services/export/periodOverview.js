import { findDifferingProfileFields } from '../../domain/profile';
import { calculateSummary } from '../../domain/summary';
import { groupItems, indexItems, pickFields } from '../../utils/collections';

/**
 * Returns `getPeriodOverview(period, categoryId)`: what the user checks before an export. `reports`
 * are in date order, with the totals of their blocks in the optional category.
 */
export function createOverviewLoader({
  summaryService,
  reportService,
  profileService,
  blockRepository,
}) {
  return async function getPeriodOverview(period, categoryId) {
    const [summaryInputs, periodBlocks, snapshots, profile] = await Promise.all([
      summaryService.loadSummaryInputs(period),
      blockRepository.listSummaryBlocks(period),
      reportService.listProfileSnapshots(period),
      profileService.getProfile(),
    ]);
    const blocksByDate = groupItems(
      periodBlocks.filter((block) => !categoryId || block.categoryId === categoryId),
      ({ date }) => date,
    );
    const { days } = calculateSummary(
      summaryInputs,
      [...blocksByDate].map(([date, blocks]) => ({ date, blocks })),
    );
    const reportsByDate = indexItems(summaryInputs.reportSummaries, ({ date }) => date);
    const listDates = (isListed) => days.filter(isListed).map(({ date }) => date);
    const isOutdated = (snapshot) => findDifferingProfileFields(snapshot, profile).length > 0;
    return {
      period,
      categoryId,
      categories: summaryInputs.categories,
      reports: days
        .filter(({ date }) => (categoryId ? blocksByDate : reportsByDate).has(date))
        .map(({ date, blockCount, totalMinutes }) => ({
          ...pickFields(reportsByDate.get(date), ['id', 'date', 'status']),
          blockCount,
          totalMinutes,
        })),
      missingDates: listDates(({ status }) => status === 'missing'),
      overlapDates: listDates(({ overlapMinutes }) => overlapMinutes > 0),
      hasProfileChanged: snapshots.some(isOutdated),
      // The header and the signers come from the last report.
      isHeaderOutdated: snapshots.slice(-1).some(isOutdated),
    };
  };
}
