import { createForm, createLetterhead, listProfileChanges } from './documentForm';
import { countCalendarDays, getMonthStart } from '../../domain/dates';
import { isNamedPeriod } from '../../domain/periods';
import { calculateSummary } from '../../domain/summary';
import { groupItems, indexItems } from '../../utils/collections';
import { sanitizeFileNamePart } from '../../utils/fileNames';

const MAX_MONTH_DAY_COUNT = 31;

function formatFileNamePeriod(period) {
  const { type, startDate, endDate } = period;
  const [year, month] = startDate.split('-');
  if (isNamedPeriod(period)) {
    return { year, month: `${year}-${month}`, quarter: `${year}-Q${Math.ceil(month / 3)}` }[type];
  }
  return startDate === endDate ? startDate : `${startDate}_${endDate}`;
}

/** Returns `createDay(summaryDay)`, which must be called in date order: it numbers the evidence. */
function createDayFactory(context, records) {
  const { reports, categories, originalIdsByCopyId, profile, signingDate, today } = records;
  const reportsByDate = indexItems(reports, ({ date }) => date);
  const categoriesById = indexItems(categories);
  const numbersByAttachmentId = new Map();

  return function createDay(summaryDay) {
    const { date } = summaryDay;
    const { blocks = [], profileSnapshot = profile } = reportsByDate.get(date) ?? {};
    const evidence = [];

    function assignNumber(attachment, block) {
      const id = originalIdsByCopyId.get(attachment.id) ?? attachment.id;
      if (!numbersByAttachmentId.has(id)) {
        numbersByAttachmentId.set(id, numbersByAttachmentId.size + 1);
        evidence.push({ number: numbersByAttachmentId.size, attachment, block, date });
      }
      return numbersByAttachmentId.get(id);
    }

    const numberedBlocks = blocks.map((block) => ({
      ...block,
      categoryName: categoriesById.get(block.categoryId)?.name ?? '',
      evidenceNumbers: [
        ...new Set(block.attachments.map((attachment) => assignNumber(attachment, block))),
      ].sort((first, second) => first - second),
    }));
    return {
      ...summaryDay,
      isPlanned: date > signingDate && date > today,
      blocks: numberedBlocks,
      evidence,
      profileChanges: listProfileChanges(context, profileSnapshot, profile),
      createForm: () =>
        createForm(context, {
          kind: 'day',
          profile: profileSnapshot,
          scopeFields: {
            date: context.localizer.formatDate(date, 'full'),
            category: context.category?.name,
          },
          signingDate: date,
        }),
    };
  };
}

/** Returns a summary for each calendar month of `days`. */
function summarizeMonths(summaryInputs, days) {
  return [...groupItems(days, ({ date }) => getMonthStart(date)).values()].map((monthDays) =>
    calculateSummary({ ...summaryInputs, days: monthDays, categories: [] }, monthDays),
  );
}

/**
 * Returns the content of an export, independent of its file type; docs/pdf.md lists the fields.
 * `reports` have blocks and are in date order. `summaryInputs.period.type` is `day` for a daily
 * report. `category` is the one to which the caller has limited the blocks.
 */
export function createReportDocument(records, localizer) {
  const { summaryInputs, reports, category, note, profile, reportFormat, signingDate } = records;
  const { period } = summaryInputs;
  const context = { localizer, reportFormat, category };
  const isDaily = period.type === 'day';
  const summary = calculateSummary(summaryInputs, reports);
  const categories = isDaily || category ? [] : summaryInputs.categories;
  const days = summary.days
    .filter((day) => isDaily || day.blockCount > 0 || day.absence)
    .map(createDayFactory(context, { ...records, categories }));
  const periodLabel = localizer.formatPeriod(period, { isLong: true });
  const scopeFields = { period: periodLabel, category: category?.name };
  const form = isDaily
    ? days[0].createForm()
    : createForm(context, { kind: period.type, profile, scopeFields, signingDate });
  const joinNameParts = (periodText, formatPart) =>
    [
      formatPart(form.title),
      periodText,
      formatPart(category?.name ?? ''),
      formatPart(profile.fullName),
    ]
      .filter(Boolean)
      .join(' - ');

  return {
    isDaily,
    templateId: isDaily ? reports[0]?.templateId : undefined,
    periodLabel,
    form,
    fullTitle: joinNameParts(periodLabel, String),
    baseFileName: joinNameParts(formatFileNamePeriod(period), sanitizeFileNamePart),
    letterhead: createLetterhead(reportFormat),
    signatures: { employee: reportFormat.appliesSignature ? reportFormat.employeeSignature : null },
    summaryText: note ? note.body.trim() || note.title : '',
    days,
    evidence: days.flatMap((day) => day.evidence),
    summary,
    monthSummaries:
      countCalendarDays(period) > MAX_MONTH_DAY_COUNT ? summarizeMonths(summaryInputs, days) : [],
  };
}
