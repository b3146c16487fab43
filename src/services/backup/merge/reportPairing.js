import { indexItems } from '../../../utils/collections';

/**
 * Returns a Map from each backup report to the local report that holds the same day's work. That
 * one has another date if either phone has moved it.
 */
export function pairReports(localReports, backupReports) {
  const reportsById = indexItems(localReports);
  const reportsByDate = indexItems(localReports, ({ date }) => date);
  const reportsByBlockId = new Map(
    localReports.flatMap((report) => report.blocks.map(({ id }) => [id, report])),
  );
  const listBlockOwners = ({ blocks }) => blocks.map(({ id }) => reportsByBlockId.get(id));

  // In descending order of certainty. An earlier Merge can have put blocks into another report.
  const candidateQueries = [
    (report) => [reportsById.get(report.id)],
    (report) => listBlockOwners(report).filter((owner) => owner?.date === report.date),
    listBlockOwners,
    (report) => [reportsByDate.get(report.date)],
  ];
  const pairs = new Map();
  const unpairedReports = new Set(localReports);
  for (const listCandidates of candidateQueries) {
    for (const backupReport of backupReports.filter((report) => !pairs.has(report))) {
      const localReport = listCandidates(backupReport).find((report) =>
        unpairedReports.has(report),
      );
      if (unpairedReports.delete(localReport)) {
        pairs.set(backupReport, localReport);
      }
    }
  }
  return pairs;
}

/**
 * Takes a Map from local reports to their requested dates. Returns the moves whose date is unused
 * once the other moves are made, so that two days' work never shares a date.
 */
export function findPossibleMoves(localReports, requestedMoves) {
  const usedDates = new Set(
    localReports.filter((report) => !requestedMoves.has(report)).map(({ date }) => date),
  );
  const moves = new Map([...requestedMoves].filter(([, date]) => !usedDates.has(date)));
  return moves.size === requestedMoves.size ? moves : findPossibleMoves(localReports, moves);
}
