import { loadReport } from './reportAggregate';
import {
  createBlockContent,
  createReportWithBlocks,
  TEST_PROFILE,
} from '../../../testing/fixtures/records';
import { setUpEnvironment } from '../../../testing/setUpEnvironment';
import { getPeriod } from '../../domain/periods';

const getEnvironment = setUpEnvironment({ now: new Date(2026, 9, 14, 12) });
const TARGET = { date: '2026-10-01' };
let services;
let reportService;

beforeEach(() => {
  services = getEnvironment().services;
  reportService = services.reportService;
});

test('concurrent requests for one date give one report', async () => {
  const reportIds = await Promise.all(
    [1, 2].map(() => reportService.findOrCreateReport('2026-03-03')),
  );

  expect(reportIds[0]).toBe(reportIds[1]);
  expect(await reportService.listSummaries(getPeriod('year', '2026-01-01'))).toHaveLength(1);
});

test('a report can be dated today but not tomorrow', async () => {
  await reportService.findOrCreateReport('2026-10-14');

  await expect(reportService.findOrCreateReport('2026-10-15')).rejects.toMatchObject({
    code: 'DATE_IN_FUTURE',
  });
});

test('a new report takes the default template', async () => {
  await services.settingsService.updateSettings({ defaultTemplateId: 'compact' });
  const reportId = await reportService.findOrCreateReport('2026-10-01');

  expect(await loadReport(services.database, reportId)).toMatchObject({
    templateId: 'compact',
    status: 'draft',
  });
});

test('a summary has the count, the total and the earliest block', async () => {
  const id = await createReportWithBlocks(services, '2026-10-01', [
    { startTime: '22:00', endTime: '24:00', description: 'Night duty' },
    { description: 'Morning briefing' },
  ]);

  expect(await reportService.listSummaries(getPeriod('week', '2026-10-01'))).toEqual([
    {
      id,
      date: '2026-10-01',
      status: 'draft',
      blockCount: 2,
      totalMinutes: 270,
      attachmentCount: 0,
      preview: 'Morning briefing',
      otherTasks: ['Night duty'],
    },
  ]);
});

test('the profile snapshot changes only on request', async () => {
  const reportId = await createReportWithBlocks(services, '2026-10-01');
  const readUnit = async () => (await loadReport(services.database, reportId)).profileSnapshot.unit;

  await services.profileService.saveProfile({ ...TEST_PROFILE, unit: 'Finance' });
  await services.blockService.saveBlock({ ...TARGET, content: createBlockContent() });
  await reportService.setTemplate(TARGET, 'table');
  expect(await readUnit()).toBe(TEST_PROFILE.unit);

  await reportService.refreshProfileSnapshot(TARGET);
  expect(await readUnit()).toBe('Finance');
});

test('a report without blocks cannot be marked Final', async () => {
  const reportId = await reportService.findOrCreateReport('2026-10-01');

  await expect(reportService.markFinal(reportId)).rejects.toMatchObject({ code: 'REPORT_EMPTY' });
});

test('a Final report refuses every edit until it is reopened', async () => {
  const { blockService } = services;
  const reportId = await createReportWithBlocks(services, '2026-10-01');
  await reportService.markFinal(reportId);
  const finalReport = await loadReport(services.database, reportId);
  const blockId = finalReport.blocks[0].id;
  const edits = [
    () => reportService.setTemplate(TARGET, 'table'),
    () => reportService.refreshProfileSnapshot(TARGET),
    () => blockService.saveBlock({ ...TARGET, content: createBlockContent() }),
    () => blockService.duplicateBlock(TARGET, blockId),
    () => blockService.deleteBlocks(TARGET, [blockId]),
    () => reportService.changeDate(TARGET, '2026-10-02'),
  ];

  for (const applyEdit of edits) {
    await expect(applyEdit()).rejects.toMatchObject({ code: 'REPORT_FINAL' });
  }
  expect(await loadReport(services.database, reportId)).toEqual(finalReport);

  await reportService.reopenReport(reportId);
  await Promise.all(edits.map((applyEdit) => applyEdit()));
  expect(await loadReport(services.database, reportId)).toMatchObject({
    date: '2026-10-02',
    templateId: 'table',
  });
});

test.each([
  ['2026-10-02', 'DATE_NOT_UNIQUE'],
  ['2026-10-15', 'DATE_IN_FUTURE'],
])('changing the date to %s is refused with %s', async (date, code) => {
  const reportId = await createReportWithBlocks(services, '2026-10-01');
  await createReportWithBlocks(services, '2026-10-02');

  await reportService.markFinal(reportId);

  await expect(
    reportService.changeDate({ ...TARGET, reopensReport: true }, date),
  ).rejects.toMatchObject({ code });
  expect(await loadReport(services.database, reportId)).toMatchObject({
    ...TARGET,
    status: 'final',
  });
});

test('changing the date replaces an empty report on the new date', async () => {
  const id = await createReportWithBlocks(services, '2026-10-01');
  await reportService.findOrCreateReport('2026-10-02');

  await reportService.changeDate(TARGET, '2026-10-02');

  expect(await reportService.getReportOnDate('2026-10-02')).toMatchObject({
    id,
    blocks: { length: 1 },
  });
});

test('reading a day stores nothing, and its first block stores the report', async () => {
  expect(await reportService.getReportOnDate(TARGET.date)).toMatchObject({ id: null, blocks: [] });
  expect(await services.database.reportRepository.listIds()).toEqual([]);

  await services.blockService.saveBlock({ ...TARGET, content: createBlockContent() });

  expect(await services.database.reportRepository.listRecords()).toMatchObject([
    { ...TARGET, profileSnapshot: TEST_PROFILE },
  ]);
});

test('a search result has the matching words, and can exclude a date', async () => {
  await createReportWithBlocks(services, TARGET.date, [
    { output: 'One two three four E-mail sent' },
  ]);

  const [{ excerpt }] = await reportService.searchReports('email', 50);

  expect(excerpt.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(' ')).toBe(
    '…two three four [E-mail] sent',
  );
  expect(await reportService.searchReports('', 50, TARGET.date)).toEqual([]);
});

test.each([
  ['CAFE', ['Café inspection']],
  ['permit cafe', ['Café inspection']],
  ['100%', ['Budget review']],
  ['%', ['Budget review']],
  ['_', []],
  ["'; DROP TABLE blocks; --", []],
])('searching reports for %j previews %j', async (query, expectedPreviews) => {
  await createReportWithBlocks(services, '2025-01-06', [
    {},
    {
      startTime: '09:00',
      description: 'Café inspection',
      implementationPoints: 'Check the permit',
    },
  ]);
  await createReportWithBlocks(services, '2026-10-01', [
    { description: 'Budget review', output: '100% checked' },
  ]);

  const summaries = await reportService.searchReports(query, 50);

  expect(summaries.map((summary) => summary.preview)).toEqual(expectedPreviews);
});
