// Wording that the PDF and the spreadsheet share.

const MAX_TASK_LABEL_LENGTH = 200;

export function describeAbsentDay({ translateMessage }, { absence: { kind, remark }, isPlanned }) {
  const kindName = translateMessage(`statuses.${kind}`);
  const repeatsKind = remark.toLowerCase().startsWith(kindName.toLowerCase());
  const absence = [!repeatsKind && kindName, remark].filter(Boolean).join(': ');
  return isPlanned ? translateMessage('document.plannedAbsence', { absence }) : absence;
}

/** Returns an empty string if no absent day is planned. */
export function describePlannedDays({ translateMessage }, days) {
  const count = days.filter(({ isPlanned }) => isPlanned).length;
  return count > 0 ? translateMessage('document.plannedDays', { count }) : '';
}

export function describeTargetProgress(localizer, progress) {
  const { translateMessage, formatDate, formatQuantity } = localizer;
  return translateMessage('document.targetProgress', {
    ...progress,
    date: formatDate(progress.endDate, 'dayLongMonth'),
    target: formatQuantity({ outputQty: progress.targetQty, outputUnit: progress.targetUnit }),
  });
}

/** Returns an empty string if no activities overlap. */
export function describeOverlap({ translateMessage, formatDuration }, { overlapMinutes }) {
  return overlapMinutes > 0
    ? translateMessage('document.overlap', { duration: formatDuration(overlapMinutes) })
    : '';
}

export const getCategoryLabel = ({ translateMessage }, category) =>
  category?.name ?? translateMessage('document.otherWork');

/** Returns `text` on one line, cut at a space if it has more than `maxLength` code points. */
export function createExcerpt(text, maxLength) {
  const line = text.trim().replace(/\s+/g, ' ');
  const head = Array.from(line.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join('');
  return head === line ? line : `${head.replace(/ \S{0,30}$/, '')}…`;
}

export const getTaskLabel = (description) => createExcerpt(description, MAX_TASK_LABEL_LENGTH);
