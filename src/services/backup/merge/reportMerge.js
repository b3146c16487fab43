import { mergeKnownBlocks } from './blockMerge';
import { findPossibleMoves, pairReports } from './reportPairing';
import { getNextPosition } from '../../../domain/blocks';
import { MAX_BLOCKS_PER_REPORT } from '../../../domain/limits';
import { findDifferingProfileFields } from '../../../domain/profile';
import { indexItems } from '../../../utils/collections';
import { compareText } from '../../../utils/text';

const HEADER_FIELDS = ['date', 'status', 'templateId'];

const hasBlocks = ({ blocks }) => blocks.length > 0;

const hasSameHeader = (localReport, backupReport) =>
  HEADER_FIELDS.every((fieldName) => localReport[fieldName] === backupReport[fieldName]) &&
  findDifferingProfileFields(localReport.profileSnapshot, backupReport.profileSnapshot).length ===
    0;

function insertBlocks({ plan }, blocks, date) {
  for (const block of blocks) {
    plan.inserts.blocks.push(block);
    plan.inserts.attachments.push(...block.attachments);
    plan.changedDates.add(date);
  }
}

function omitBlocks({ omitRecord }, blocks, reason) {
  for (const block of blocks) {
    omitRecord('blocks', block, reason);
    block.attachments.forEach((item) =>
      omitRecord('attachments', { ...item, date: block.date }, reason),
    );
  }
}

function appendBlocks(context, report, newBlocks) {
  const capacity = MAX_BLOCKS_PER_REPORT - report.blocks.length;
  const firstPosition = getNextPosition(report.blocks);
  const blocks = newBlocks
    .slice(0, capacity)
    .map((block, index) => ({ ...block, reportId: report.id, position: firstPosition + index }));
  insertBlocks(context, blocks, report.date);
  omitBlocks(context, newBlocks.slice(capacity), 'blockLimit');
}

function mergePair(context, { localReport, backupReport, newBlocks, isBackupChosen }, date) {
  const { plan, omitRecord } = context;
  if (isBackupChosen && date === backupReport.date) {
    plan.updates.reports.push({ ...backupReport, id: localReport.id });
    plan.changedDates.add(localReport.date).add(date);
  } else if (isBackupChosen) {
    omitRecord('reports', backupReport, 'dateUsed');
  }
  if (localReport.status === 'final' && !isBackupChosen) {
    omitBlocks(context, newBlocks, 'reportFinal');
  } else {
    appendBlocks(context, { ...localReport, date }, newBlocks);
  }
}

/** A report without blocks holds no work: it is replaced by any report with its id or date. */
function mergeEmptyReports({ plan }, localReports, backupReports) {
  const createMatcher = (reports) => {
    const keys = new Set(reports.flatMap(({ id, date }) => [`id:${id}`, date]));
    return ({ id, date }) => keys.has(`id:${id}`) || keys.has(date);
  };
  const isWritten = createMatcher([...plan.inserts.reports, ...plan.updates.reports]);
  plan.deletedIds.reports = localReports
    .filter((report) => !hasBlocks(report) && isWritten(report))
    .map(({ id }) => id);
  const isKept = createMatcher(localReports.filter((report) => !isWritten(report)));
  plan.inserts.reports.push(
    ...backupReports.filter(
      (report) => !hasBlocks(report) && !isWritten(report) && !isKept(report),
    ),
  );
}

/** Adds the changes for reports, blocks and attachments to `context.plan`. Both lists are nested. */
export async function mergeReports(context, allLocalReports, allBackupReports) {
  const localReports = allLocalReports.filter(hasBlocks);
  const backupReports = allBackupReports
    .filter(hasBlocks)
    .sort((first, second) => compareText(first.date, second.date));
  const pairs = pairReports(localReports, backupReports);
  const localBlocksById = indexItems(localReports.flatMap(({ blocks }) => blocks));

  const comparisons = [];
  for (const backupReport of backupReports) {
    const localReport = pairs.get(backupReport);
    const newBlocks = await mergeKnownBlocks(context, {
      localReport,
      backupReport,
      localBlocksById,
    });
    const withheldBlockCount = localReport?.status === 'final' ? newBlocks.length : 0;
    const isBackupChosen =
      localReport &&
      (!hasSameHeader(localReport, backupReport) || withheldBlockCount > 0) &&
      context.resolveDifference('reports', localReport, backupReport, { withheldBlockCount });
    comparisons.push({ localReport, backupReport, newBlocks, isBackupChosen });
  }

  const requestedMoves = comparisons
    .filter(({ isBackupChosen }) => isBackupChosen)
    .map(({ localReport, backupReport }) => [localReport, backupReport.date]);
  const moves = findPossibleMoves(localReports, new Map(requestedMoves));
  const getMergedDate = (report) => moves.get(report) ?? report.date;
  const usedDates = new Set(localReports.map(getMergedDate));
  for (const comparison of comparisons) {
    const { localReport, backupReport, newBlocks } = comparison;
    if (localReport) {
      mergePair(context, comparison, getMergedDate(localReport));
    } else if (usedDates.has(backupReport.date)) {
      omitBlocks(context, newBlocks, 'dateUsed');
    } else if (newBlocks.length > 0) {
      context.plan.inserts.reports.push(backupReport);
      insertBlocks(context, newBlocks, backupReport.date);
    }
  }
  mergeEmptyReports(context, allLocalReports, allBackupReports);
}
