import * as fc from 'fast-check';

import { seedDataset } from '../../dev/sampleData/seedDataset';
import { createBlockContent } from '../../testing/fixtures/records';
import { setUpEnvironment } from '../../testing/setUpEnvironment';
import { getPeriod } from '../domain/periods';
import { sumQuantitiesByUnit } from '../domain/quantityTotals';
import { calculateSummary } from '../domain/summary';
import { convertMinutesToTime } from '../domain/time';
import { createLocalizer } from '../i18n/localizer';
import { sumValues } from '../utils/collections';

// Today is Wednesday, 14 October 2026.
const getEnvironment = setUpEnvironment();
const OCTOBER = getPeriod('month', '2026-10-01');
const TEACHING = {
  id: 'teaching',
  name: 'Teaching',
  targetQty: 200,
  targetUnit: 'JP',
  createdAt: '2026-01-15T00:00:00.000Z',
};

const createLesson = (outputQty, outputUnit, fields) => ({
  description: 'Teach class 7A',
  categoryId: 'teaching',
  outputQty,
  outputUnit,
  ...fields,
});

async function loadSummary(dataset, period = OCTOBER) {
  const { services } = getEnvironment();
  await seedDataset(services, dataset);
  return services.summaryService.getSummary(period);
}

test('quantities add only within a unit, in decimal arithmetic', async () => {
  const blocks = [
    createLesson(2, 'jp'),
    createLesson(3, 'JP'),
    createLesson(1, 'dokumen'),
    createLesson(0.1, 'km'),
    createLesson(0.2, 'km.'),
    createLesson(0, null),
    createLesson(null, 'berkas'),
  ];
  const { categories } = await loadSummary({
    categories: [TEACHING],
    reports: [{ date: '2026-10-01', blocks }],
  });

  expect(categories[0].quantities.map(createLocalizer('en').formatQuantity)).toEqual([
    '5 JP',
    '1 dokumen',
    '0.3 km.',
    '0',
  ]);
});

test('a sum of decimal quantities equals the sum of their digits', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(1e9), { minLength: 1, maxLength: 500, size: 'max' }),
      fc.nat(6),
      (digitValues, exponent) => {
        const scale = (digits) => Number(`${digits}e-${exponent}`);
        const items = digitValues.map((digits) => ({ outputQty: scale(digits), outputUnit: 'kg' }));
        expect(sumQuantitiesByUnit(items)).toEqual([
          { outputQty: scale(sumValues(digitValues, Number)), outputUnit: 'kg' },
        ]);
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

test('without categories, descriptions of one task add up under the latest, longest task first', async () => {
  const summary = await loadSummary({
    reports: [
      {
        date: '2026-10-01',
        blocks: [{ description: 'Morning briefing' }, { description: 'answer email' }],
      },
      { date: '2026-10-02', blocks: [{ description: 'Answer e-mail.' }] },
      { date: '2026-10-05', blocks: [] },
    ],
  });

  expect(summary).toMatchObject({
    categories: [],
    tasks: [
      { description: 'Answer e-mail.', blockCount: 2, totalMinutes: 120 },
      { description: 'Morning briefing', blockCount: 1, totalMinutes: 60 },
    ],
    dayCounts: { worked: 2, missing: 7, absent: 0 },
  });
});

test('progress counts the target unit from 1 January to the end of the period', async () => {
  const reports = [
    { date: '2025-12-31', blocks: [createLesson(50, 'JP')] },
    { date: '2026-01-01', blocks: [createLesson(190, 'jp'), createLesson(7, 'dokumen')] },
    {
      date: '2026-09-30',
      blocks: [createLesson(9.5, 'JP'), createLesson(4, 'JP', { categoryId: null })],
    },
    { date: '2026-10-01', blocks: [createLesson(20.5, 'JP')] },
  ];
  const { getSummary } = getEnvironment().services.summaryService;
  const september = await loadSummary(
    { categories: [TEACHING], reports },
    getPeriod('month', '2026-09-01'),
  );

  expect(september.categories).toMatchObject([
    {
      category: { name: 'Teaching' },
      totalMinutes: 60,
      progress: { year: '2026', endDate: '2026-09-30', achievedQty: 199.5, percent: 99 },
    },
    { category: null, totalMinutes: 60, progress: null },
  ]);
  expect((await getSummary(OCTOBER)).categories[0].progress).toMatchObject({
    endDate: '2026-10-14',
    achievedQty: 220,
    percent: 110,
  });
  const payPeriod = { startDate: '2025-12-21', endDate: '2026-01-20' };
  expect((await getSummary(payPeriod)).categories).toMatchObject([
    { blockCount: 3, progress: { year: '2026', achievedQty: 190 } },
  ]);
});

test('a category without blocks is listed only while its target is current', async () => {
  const categories = [
    TEACHING,
    { ...TEACHING, id: 'archived', name: 'Archived', isArchived: true },
    { name: 'No target' },
  ];
  const summary = await loadSummary({ categories });
  const earlierSummary = await getEnvironment().services.summaryService.getSummary(
    getPeriod('year', '2025-01-01'),
  );

  expect(summary.categories).toMatchObject([{ category: TEACHING, progress: { achievedQty: 0 } }]);
  expect(earlierSummary.categories).toEqual([]);
});

test('nested reports give the same summary, and an omitted report is not absent or missing', async () => {
  const { summaryService, reportService } = getEnvironment().services;
  const { absences, ...expectedSummary } = await loadSummary({
    categories: [TEACHING],
    absences: [{ startDate: '2026-10-02', endDate: '2026-10-05' }],
    reports: [
      { id: 'first', date: '2026-10-01', blocks: [createLesson(3, 'JP'), {}] },
      { id: 'second', date: '2026-10-02' },
    ],
  });
  const inputs = await summaryService.loadSummaryInputs(OCTOBER);
  const reports = await reportService.getReports(['first', 'second']);

  expect(absences).toHaveLength(1);
  expect(calculateSummary(inputs, reports)).toEqual(expectedSummary);
  const { days, dayCounts } = calculateSummary(inputs, reports.slice(0, 1));
  expect(days[1]).toMatchObject({ status: 'excluded', absence: null, totalMinutes: 0 });
  expect(dayCounts).toEqual({ ...expectedSummary.dayCounts, worked: 1 });
});

test('the total minus the overlap is the number of distinct minutes', async () => {
  const inputs = await getEnvironment().services.summaryService.loadSummaryInputs(OCTOBER);
  const rangeArbitrary = fc.record({
    start: fc.nat(1140),
    length: fc.integer({ min: 1, max: 300 }),
  });
  fc.assert(
    fc.property(fc.array(rangeArbitrary, { maxLength: 20 }), (ranges) => {
      const blocks = ranges.map(({ start, length }) =>
        createBlockContent({
          startTime: convertMinutesToTime(start),
          endTime: convertMinutesToTime(start + length),
        }),
      );
      const minutes = ranges.flatMap(({ start, length }) =>
        Array.from({ length }, (_, index) => start + index),
      );

      expect(calculateSummary(inputs, [{ date: '2026-10-01', blocks }])).toMatchObject({
        totalMinutes: minutes.length,
        overlapMinutes: minutes.length - new Set(minutes).size,
      });
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('a report lists each other task once, the least frequent of the period first', async () => {
  const { services } = getEnvironment();
  const createBlocks = (...descriptions) => descriptions.map((description) => ({ description }));
  await seedDataset(services, {
    reports: [
      { date: '2026-10-01', blocks: createBlocks('Briefing', 'Letters', 'Filing') },
      {
        date: '2026-10-02',
        blocks: createBlocks(
          'Briefing',
          'Letters',
          'Filing',
          'letters',
          'Site "A" visit',
          'Briefing',
        ),
      },
    ],
  });
  const { reportSummaries } = await services.summaryService.getCalendar(OCTOBER);

  expect(reportSummaries.map(({ otherTasks }) => otherTasks)).toEqual([
    ['Site "A" visit', 'Letters', 'Filing'],
    ['Letters', 'Filing'],
  ]);
});
