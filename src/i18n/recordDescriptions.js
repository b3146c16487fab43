import { listSearchableTexts } from '../domain/blockFields';
import { PROFILE_FIELDS } from '../domain/profile';

// Each function returns the lines that show a record in Merge. Empty lines are not displayed.

export function describeCategory({ name, targetQty, targetUnit, isArchived }, localizer) {
  const target = localizer.formatQuantity({ outputQty: targetQty, outputUnit: targetUnit });
  return [
    name,
    target && localizer.translateMessage('merge.target', { target }),
    isArchived && localizer.translateMessage('merge.archived'),
  ];
}

export function describeReport(report, { translateMessage, formatDate, formatTimeRange }) {
  return [
    formatDate(report.date, 'weekdayMedium'),
    translateMessage(`statuses.${report.status}`),
    ...report.blocks.map((block) => `${formatTimeRange(block)} ${block.description}`),
    translateMessage(`templates.${report.templateId}.name`),
    ...PROFILE_FIELDS.map((fieldName) => report.profileSnapshot[fieldName]),
  ];
}

export function describeBlock(block, { formatDate, formatTimeRange, formatQuantity }) {
  return [
    `${formatDate(block.date, 'medium')}, ${formatTimeRange(block)}\n${block.description}`,
    ...listSearchableTexts({ ...block, description: '', outputUnit: formatQuantity(block) }),
    block.categoryName,
  ];
}

export function describeAttachment(
  { date, fileName, isFullPage },
  { translateMessage, formatDate },
) {
  return [
    `${formatDate(date, 'medium')}, ${fileName}`,
    isFullPage && translateMessage('attachments.fullPage'),
  ];
}

export function describeAbsence(
  { kind, startDate, endDate, remark },
  { translateMessage, formatDate },
) {
  const dates = [...new Set([startDate, endDate])].map((date) => formatDate(date, 'medium'));
  return [`${dates.join(' – ')}\n${translateMessage(`statuses.${kind}`)}`, remark];
}
