import { describeAttachment } from './recordDescriptions';

// Each function returns the argument of `requestConfirmation`.

const MAX_NAMED_ATTACHMENT_COUNT = 5;

/** Returns text such as `2 reports, 3 attachments and 1 note`, or nothing if every count is 0. */
function formatCounts({ blocks: _, ...counts }, translateMessage) {
  const items = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([typeName, count]) => translateMessage(`backupRecords.counts.${typeName}`, { count }));
  return items.length > 1
    ? translateMessage('backupRecords.list', {
        items: items.slice(0, -1).join(', '),
        lastItem: items.at(-1),
      })
    : items[0];
}

/** The second argument is the result of `countReplacedRecords`. */
export function describeReplacementQuestion(backup, { counts, countsOutsidePeriod }, localizer) {
  const { translateMessage, formatPeriod } = localizer;
  const records = formatCounts(counts, translateMessage);
  const lostRecords = formatCounts(countsOutsidePeriod, translateMessage);
  const paragraphs = [
    translateMessage(records ? 'restore.replaceMessage' : 'restore.replaceEmptyMessage', {
      records,
    }),
    lostRecords &&
      translateMessage('restore.replacePeriodMessage', {
        period: formatPeriod(backup.period),
        records: lostRecords,
      }),
    backup.counts.attachments === 0 && translateMessage('restore.noAttachments'),
  ];
  return {
    title: translateMessage('restore.replaceTitle'),
    message: paragraphs.filter(Boolean).join('\n\n'),
    confirmLabel: translateMessage('restore.replace'),
    isDestructive: true,
  };
}

export function describeEmployeeQuestion(backupProfile, localProfile, { translateMessage }) {
  const formatEmployee = ({ fullName, employeeId }) => `${fullName} (${employeeId})`;
  return {
    title: translateMessage('merge.otherEmployeeTitle'),
    message: translateMessage('merge.otherEmployeeMessage', {
      backupEmployee: formatEmployee(backupProfile),
      localEmployee: formatEmployee(localProfile),
    }),
    confirmLabel: translateMessage('restore.merge'),
  };
}

/** `omissions` are the damaged or missing attachments. */
export function describeOmissionsQuestion(omissions, localizer) {
  const { translateMessage } = localizer;
  const names = omissions
    .slice(0, MAX_NAMED_ATTACHMENT_COUNT)
    .map(({ record }) => `• ${describeAttachment(record, localizer)[0]}`);
  if (omissions.length > names.length) {
    names.push(translateMessage('restore.moreDamaged', { count: omissions.length - names.length }));
  }
  return {
    title: translateMessage('restore.damagedTitle', { count: omissions.length }),
    message: `${names.join('\n')}\n\n${translateMessage('restore.damagedMessage')}`,
    confirmLabel: translateMessage('restore.restoreRest'),
  };
}
