import {
  createBlockContent,
  createReportWithBlocks,
  TEST_PROFILE,
} from '../../../testing/fixtures/records';
import { setUpEnvironment } from '../../../testing/setUpEnvironment';
import { getPeriod } from '../../domain/periods';

const getEnvironment = setUpEnvironment({ now: new Date(2026, 9, 14, 12) });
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

  expect(await reportService.getReport(reportId)).toMatchObject({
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
      preview: 'Morning briefing',
    },
  ]);
});

test('the profile snapshot changes only on request', async () => {
  const reportId = await createReportWithBlocks(services, '2026-10-01');
  const readUnit = async () => (await reportService.getReport(reportId)).profileSnapshot.unit;

  await services.profileService.saveProfile({ ...TEST_PROFILE, unit: 'Finance' });
  await services.blockService.saveBlock({ reportId, content: createBlockContent() });
  await reportService.setTemplate(reportId, 'table');
  expect(await readUnit()).toBe(TEST_PROFILE.unit);

  await reportService.refreshProfileSnapshot(reportId);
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
  const finalReport = await reportService.getReport(reportId);
  const blockId = finalReport.blocks[0].id;
  const edits = [
    () => reportService.setTemplate(reportId, 'table'),
    () => reportService.changeDate(reportId, '2026-10-02'),
    () => reportService.refreshProfileSnapshot(reportId),
    () => blockService.saveBlock({ reportId, content: createBlockContent() }),
    () => blockService.duplicateBlock(reportId, blockId),
    () => blockService.deleteBlocks(reportId, [blockId]),
  ];

  for (const applyEdit of edits) {
    await expect(applyEdit()).rejects.toMatchObject({ code: 'REPORT_FINAL' });
  }
  expect(await reportService.getReport(reportId)).toEqual(finalReport);

  await reportService.reopenReport(reportId);
  await Promise.all(edits.map((applyEdit) => applyEdit()));
  expect(await reportService.getReport(reportId)).toMatchObject({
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

  await expect(reportService.changeDate(reportId, date)).rejects.toMatchObject({ code });
  expect((await reportService.getReport(reportId)).date).toBe('2026-10-01');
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
