import { expect } from '@playwright/test';
import * as fc from 'fast-check';

import { test } from './support/pdfExporter';
import { recognizeImageText } from '../dev/server/textRecognition';
import { addDaysToDate } from '../src/domain/dates';
import { ISO_WEEKDAYS } from '../src/domain/options';
import { getPeriod, listPeriodDates } from '../src/domain/periods';
import { convertMinutesToTime } from '../src/domain/time';
import { createLocalizer } from '../src/i18n/localizer';
import { evaluateCell } from '../testing/readWorkbook';

const CATEGORIES = [
  { id: 'teaching', name: 'Teaching', targetQty: 50, targetUnit: 'JP' },
  { id: 'records', name: 'Records' },
];

test('a period from 21 December to 20 January has both end dates, and states its range', async ({
  exporter,
}) => {
  const dates = ['2025-12-20', '2025-12-21', '2026-01-20', '2026-01-21'];
  await exporter.seedReports({
    reports: dates.map((date) => ({ date })),
    absences: [
      { kind: 'holiday', startDate: '2026-01-01', endDate: '2026-01-01', remark: 'New Year' },
    ],
  });
  const { pages, file, title } = await exporter.exportPeriod({
    period: getPeriod('month', '2026-01-01', 21),
  });

  const range = '21 December 2025 – 20 January 2026';
  expect(pages[0].text.match(/\w+day, \d+ \w+ \d+ (1 h|Holiday: New Year)/g)).toEqual([
    'Sunday, 21 December 2025 1 h',
    'Thursday, 1 January 2026 Holiday: New Year',
    'Tuesday, 20 January 2026 1 h',
  ]);
  expect([title, ...pages.map(({ text }) => text)].filter((text) => !text.includes(range))).toEqual(
    [],
  );
  expect(pages[1].text).toMatch(
    /Days worked Sick Leave Permission Holiday 2 0 0 0 1.*Semarang, 20 January 2026/,
  );
  expect(file.fileName).toContain(' - 2025-12-21_2026-01-20 - ');
});

test('one category has only its work and evidence, and quantities add within a unit', async ({
  exporter,
}) => {
  const quantities = [
    [3, 'JP'],
    [2, 'jp'],
    [1, 'dokumen'],
    [0.1, 'kg'],
    [0.2, 'kg'],
  ];
  const blocks = quantities.map(([outputQty, outputUnit]) => ({
    description: 'Teach class',
    outputQty,
    outputUnit,
    categoryId: 'teaching',
  }));
  await exporter.seedReports({
    categories: CATEGORIES,
    reports: [
      { date: '2026-02-02', blocks: [{ categoryId: 'records', photoCount: 2 }] },
      {
        blocks: [
          { ...blocks[0], photoCount: 1 },
          ...blocks.slice(1),
          { pdfFileNames: ['other.pdf'] },
        ],
      },
    ],
  });
  const { text, images, file } = await exporter.exportPeriod({
    period: getPeriod('quarter', '2026-03-01'),
    categoryId: 'teaching',
  });

  expect(text).toContain(
    'Teaching 2026 target: 5 of 50 JP (10%) as of 31 March 5 5 h 5 JP 1 dokumen 0.3 kg',
  );
  expect(text).not.toMatch(/Routine task|Records|other\.pdf|February/);
  expect(images).toHaveLength(1);
  expect(file.fileName).toMatch(/^Quarterly Work Performance Report - 2026-Q1 - Teaching - /);
});

test('the Summary, the PDF and the spreadsheet have the same totals', async ({ exporter }) => {
  const dates = listPeriodDates(getPeriod('quarter', '2026-01-01'));
  const blockArbitrary = fc
    .record({
      start: fc.nat(1200),
      minutes: fc.integer({ min: 1, max: 240 }),
      description: fc.constantFrom('Teach class', 'teach  CLASS', 'Mark essays', 'File letters'),
      categoryId: fc.constantFrom(null, 'teaching', 'records'),
      outputQty: fc.constantFrom(null, 0, 0.1, 0.2, 3, 1500),
      outputUnit: fc.constantFrom(null, 'JP', 'jp', 'dokumen'),
    })
    .map(({ start, minutes, ...block }) => ({
      ...block,
      startTime: convertMinutesToTime(start),
      endTime: convertMinutesToTime(start + minutes),
    }));
  const blockLists = fc.sample(fc.array(blockArbitrary, { maxLength: 3 }), {
    seed: 14,
    numRuns: dates.length,
  });
  await exporter.seedReports({
    categories: CATEGORIES,
    reports: dates.map((date, index) => ({ date, blocks: blockLists[index] })),
    absences: [{ kind: 'leave', startDate: '2026-01-20', endDate: '2026-02-20' }],
  });
  const { formatDuration, formatQuantity } = createLocalizer('en');

  async function compareTotals(startIndex, dayCount) {
    const period = {
      type: 'custom',
      startDate: dates[startIndex],
      endDate: dates[startIndex + dayCount],
    };
    const summary = await exporter.services.summaryService.getSummary(period);
    const [, recapText] = (await exporter.exportPeriod({ period })).text.split('Recap for');
    const sheets = await exporter.exportWorkbook({ period });
    const entries = [...summary.categories.flatMap((entry) => [entry, ...entry.tasks]), summary];

    for (const { blockCount, totalMinutes, quantities = [] } of entries) {
      expect(recapText).toContain(
        ` ${[blockCount, formatDuration(totalMinutes), ...quantities.map(formatQuantity)].join(' ')} `,
      );
    }
    expect(recapText).toContain(
      `Total ${summary.dayCounts.worked} days · ${summary.blockCount} activities`,
    );
    expect(
      recapText.includes(`includes ${formatDuration(summary.overlapMinutes)} of overlapping`),
    ).toBe(summary.overlapMinutes > 0);

    const { rows } = sheets[1];
    const sheetTotals = rows
      .filter(({ C }) => C?.format === '[h]:mm')
      .map(({ B, C }) => [
        evaluateCell(sheets, 1, B),
        Math.round(evaluateCell(sheets, 1, C) * 1440),
      ]);
    const workedDays = summary.days.filter(({ blockCount }) => blockCount > 0);
    expect(sheetTotals).toEqual(
      [...workedDays, summary, ...entries].map((entry) => [entry.blockCount, entry.totalMinutes]),
    );
    expect(
      rows
        .filter(({ D }) => typeof D?.value === 'number')
        .map(({ D, E }) => ({ outputQty: D.value, outputUnit: E.value ?? null })),
    ).toEqual(entries.flatMap(({ quantities = [] }) => quantities));
  }

  await fc.assert(fc.asyncProperty(fc.nat(40), fc.integer({ min: 6, max: 45 }), compareTotals), {
    seed: 14,
    numRuns: 6,
    endOnFailure: true,
  });
});

test('the report format sets the title, captions and sides, or removes the signature lines', async ({
  exporter,
}) => {
  await exporter.seedReports({
    profile: {
      fullName: 'Ana Cruz',
      employeeId: '42',
      idLabel: 'NIK',
      rank: 'III/b',
      supervisorName: 'Ben Reyes',
      supervisorEmployeeId: '7',
    },
    reportFormat: {
      title: 'Log <1>',
      employeeSide: 'left',
      employeeCaption: 'Submitted by',
      supervisorCaption: 'Noted by',
      supervisorIdLabel: 'NIP',
      letterheadKind: 'image',
      letterheadImage: '/9j/AAAA',
    },
    reports: [{}],
  });
  const { text, file } = await exporter.exportPeriod({ signingDate: '2026-04-02' });
  await exporter.services.reportFormatService.saveReportFormat({ hasSignatureLines: false });

  expect(text).toMatch(/^Log <1> Name : Ana Cruz .*NIK : 42 .*Rank : III\/b Supervisor NIP : 7/);
  expect(text).toContain(
    '2 April 2026 Submitted by Noted by Ana Cruz III/b NIK 42 Ben Reyes NIP 7',
  );
  expect(file).toMatchObject({
    fileName: 'Log 1 - 2026-03 - Ana Cruz.pdf',
    isLetterheadUnavailable: true,
  });
  expect((await exporter.exportDaily()).text).toMatch(/Daily total 1 h 1 \/ 1$/);
});

test('a title that names a period type applies only to it, and ID labels are not misapplied', async ({
  exporter,
}) => {
  const profile = { fullName: 'Ana Cruz', employeeId: 'NIM. 42', idLabel: 'NIM' };
  await exporter.seedReports({
    profile: { ...profile, supervisorName: 'Ben Reyes', supervisorEmployeeId: '7' },
    reportFormat: { title: 'MONTHLY LOG' },
    reports: [{}],
  });
  const { text } = await exporter.exportDaily();

  expect((await exporter.exportPeriod()).text).toMatch(/^MONTHLY LOG/);
  expect(text).toMatch(/^Daily Work Performance Report/i);
  expect(text).toContain('Ben Reyes Employee ID 7 Ana Cruz NIM. 42');
});

test('a day under an earlier supervisor is not signed by the current one, and names its own in Excel', async ({
  exporter,
}) => {
  const profile = { fullName: 'Ana Cruz', employeeId: '42', supervisorName: 'Ben Reyes' };
  const profileSnapshot = { ...profile, supervisorName: 'Dewi Lestari' };
  await exporter.seedReports({ profile, reports: [{ profileSnapshot }, { date: '2026-03-20' }] });
  const supervisorSignature = [
    [
      [10, 10],
      [400, 300],
    ],
  ];

  await exporter.exportPeriod({ hasPagePerDay: true, supervisorSignature });
  const workbook = await exporter.exportWorkbook({ period: getPeriod('month', '2026-03-01') });

  const [, ...sections] = exporter.printLog.htmlTexts[0].split('<section>');
  expect(sections.map((section) => section.includes('#supervisor'))).toEqual([false, true, true]);
  expect(JSON.stringify(workbook)).toContain('Supervisor: Dewi Lestari');
});

test('an absence after today and the signing date is labeled as planned', async ({ exporter }) => {
  const today = exporter.services.reportService.getToday();
  const endDate = addDaysToDate(today, 1);
  await exporter.seedReports({
    settings: { workingDays: ISO_WEEKDAYS },
    absences: [{ kind: 'leave', startDate: endDate, endDate, remark: 'Leave for Hajj' }],
    reports: [{ date: today }],
  });
  const period = { type: 'custom', startDate: today, endDate };
  const exportText = async (options) => (await exporter.exportPeriod({ period, ...options })).text;

  for (const hasPagePerDay of [false, true]) {
    expect(await exportText({ hasPagePerDay })).toMatch(
      /\d:? Leave for Hajj \(planned\).*Includes 1 planned day/,
    );
  }
  expect(await exportText({ signingDate: endDate })).not.toContain('planned');
});

test('the recap of a year groups its days by month, and combines the shortest tasks', async ({
  exporter,
}) => {
  const period = getPeriod('year', '2025-01-01');
  const reports = listPeriodDates(period).map((date) => ({
    date,
    blocks: [{ description: `Visit of ${date}`, outputQty: 2, outputUnit: 'sites' }],
  }));
  await exporter.seedReports({ reports });
  const { pages } = await exporter.exportPeriod({ period, templateId: 'compact' });

  const recapTexts = pages
    .slice(pages.findIndex(({ text }) => text.startsWith('Recap for 2025')))
    .map(({ text }) => text);
  expect(recapTexts.length).toBeLessThanOrEqual(5);
  expect(recapTexts.join(' ').match(/\w+ 2025 \d+ days ·/g)).toHaveLength(12);
  expect(recapTexts.at(-1)).toContain('Work by task, 2025');
  expect(recapTexts.at(-1)).toContain(
    '335 other tasks 335 335 h 670 sites Total 365 365 h Approved by:',
  );
});

test('the format preview is an empty form before the first report exists', async ({ exporter }) => {
  const { exportService, reportFormatService } = exporter.services;
  await exporter.seedReports({ reports: [] });
  const reportFormat = { ...(await reportFormatService.getReportFormat()), title: 'Unsaved title' };

  const images = await exportService.renderFormatPreview(reportFormat, {
    localizer: createLocalizer('en'),
  });

  const readText = async ({ base64 }) =>
    (await recognizeImageText(Buffer.from(base64, 'base64'))).text;
  expect(await readText(images[0])).toContain('Unsaved title');
  expect(await readText(images[1])).toContain('Prepared by');
});
