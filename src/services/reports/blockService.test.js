import { loadReport } from './reportAggregate';
import { createBlockContent, createReportWithBlocks } from '../../../testing/fixtures/records';
import { setUpEnvironment } from '../../../testing/setUpEnvironment';
import { getBlockEditorDraftKey } from '../../domain/editorDrafts';
import { addMinutesToTime } from '../../domain/time';

const getEnvironment = setUpEnvironment({ now: new Date(2026, 9, 14, 12) });
let services;

beforeEach(() => {
  services = getEnvironment().services;
});

const readBlocks = async (reportId) => (await loadReport(services.database, reportId)).blocks;

test('blocks sort by start time, then by the order of entry', async () => {
  const reportId = await createReportWithBlocks(services, '2026-10-01', [
    { startTime: '10:00', description: 'Task C' },
    { description: 'Task B' },
    { description: 'Task A' },
  ]);

  expect((await readBlocks(reportId)).map((block) => block.description)).toEqual([
    'Task B',
    'Task A',
    'Task C',
  ]);
});

test('saving a block of a deleted report keeps only the attachments that still have files', async () => {
  async function importPdf(fileName) {
    const pickedFile = await getEnvironment().createPickedFile(
      fileName,
      Buffer.from(`%PDF-${fileName}`),
    );
    const { attachments } = await services.attachmentService.importFiles({
      pickedFiles: [pickedFile],
      kind: 'pdf',
    });
    return attachments[0];
  }
  const date = '2026-10-01';
  const savedAttachment = await importPdf('saved.pdf');
  const reportId = await createReportWithBlocks(services, date, [
    { attachments: [savedAttachment] },
  ]);
  const [{ id: blockId }] = await readBlocks(reportId);
  const attachments = [savedAttachment, await importPdf('unsaved.pdf')];
  await services.reportService.deleteReport(reportId);

  await services.blockService.saveBlock({
    date,
    blockId,
    content: createBlockContent(),
    attachments,
  });

  expect((await services.reportService.getReportOnDate(date)).blocks).toMatchObject([
    { attachments: [{ fileName: 'unsaved.pdf' }] },
  ]);
});

test('a quantity of zero differs from none, and can be cleared', async () => {
  const reportId = await createReportWithBlocks(services, '2026-10-01', [{ outputQty: 0 }]);
  const [block] = await readBlocks(reportId);
  expect(block.outputQty).toBe(0);

  await services.blockService.saveBlock({
    date: '2026-10-01',
    blockId: block.id,
    content: createBlockContent(),
  });

  expect(await readBlocks(reportId)).toEqual([{ ...block, outputQty: null }]);
});

test('an invalid block is refused', async () => {
  const creation = createReportWithBlocks(services, '2026-10-01', [{ description: 'Mail' }]);

  await expect(creation).rejects.toMatchObject({ code: 'BLOCK_INVALID' });
});

test('no operation exceeds 20 blocks, and a full report can still be edited', async () => {
  const { saveBlock, duplicateBlock, copyBlocks } = services.blockService;
  const reportId = await createReportWithBlocks(services, '2026-10-01', Array(20).fill({}));
  const [{ id: blockId }] = await readBlocks(reportId);
  const content = createBlockContent({ description: 'Edited task' });
  const expectedError = { code: 'BLOCK_LIMIT_REACHED' };

  const target = { date: '2026-10-01' };
  await expect(saveBlock({ ...target, content })).rejects.toMatchObject(expectedError);
  await expect(duplicateBlock(target, blockId)).rejects.toMatchObject(expectedError);
  await expect(copyBlocks(target, reportId)).rejects.toMatchObject(expectedError);
  await saveBlock({ ...target, blockId, content });

  expect(await readBlocks(reportId)).toHaveLength(20);
});

test('an editor draft survives a relaunch, is no block, and is deleted by Save', async () => {
  const reportId = await createReportWithBlocks(services, '2026-10-01', []);
  const editorDraftKey = getBlockEditorDraftKey('2026-10-01');
  const { writeContent } = services.editorDraftService.createWriter(editorDraftKey);
  await Promise.all(
    ['S', 'So', 'Sort'].map((description) => writeContent({ input: { description } })),
  );

  services = await getEnvironment().relaunchApp();
  expect(await services.editorDraftService.findContent(editorDraftKey)).toMatchObject({
    input: { description: 'Sort' },
  });
  expect(await readBlocks(reportId)).toEqual([]);

  await services.blockService.saveBlock({ date: '2026-10-01', content: createBlockContent() });
  expect(await services.editorDraftService.listEditorDrafts()).toEqual([]);
});

describe('suggestions', () => {
  const createUses = (dates, block) =>
    Promise.all(dates.map((date) => createReportWithBlocks(services, date, [block])));

  beforeEach(async () => {
    const oldDates = ['2025-03-03', '2025-03-04', '2025-03-05', '2025-03-06', '2025-03-07'];
    await createUses(oldDates, { description: 'Old meeting', outputUnit: 'minutes' });
    await createUses(['2026-10-07', '2026-10-08'], {
      description: 'team  meeting',
      outputUnit: 'Pages',
    });
    await createUses(['2026-10-09'], {
      description: 'Team meeting',
      output: 'Latest',
      outputUnit: 'pages',
    });
    await createUses(['2026-10-13'], { description: 'Budget meeting' });
    await createUses(['2026-10-13'], { description: 'Filing', output: 'meeting notes' });
  });

  test('tasks rank by frequency and recency, each with its latest content', async () => {
    expect(await services.suggestionService.suggestTasks('MEET')).toMatchObject([
      { description: 'Team meeting', output: 'Latest' },
      { description: 'Budget meeting' },
      { description: 'Old meeting' },
    ]);
  });

  test('each unit is suggested once', async () => {
    expect(await services.suggestionService.suggestUnits()).toEqual(['pages', 'minutes']);
  });
});

describe('a weekly timetable', () => {
  const createDay = (...entries) =>
    entries.map(([startTime, description]) => ({
      startTime,
      endTime: addMinutesToTime(startTime, 60),
      description,
    }));

  beforeEach(async () => {
    await createReportWithBlocks(
      services,
      '2026-10-06',
      createDay(['07:00', 'Class 7A'], ['08:00', 'Class 8B'], ['13:00', 'Scouts']),
    );
    for (const date of ['2026-10-07', '2026-10-08', '2026-10-12']) {
      await createReportWithBlocks(services, date, createDay(['09:00', 'Grading']));
    }
  });

  async function suggestNewBlock(report, typedInput) {
    const { input, listLikelyBlocks } = await services.suggestionService.suggestNewBlock(report);
    return { input, likelyBlocks: listLikelyBlocks({ ...input, ...typedInput }) };
  }

  test('the likely tasks follow a typed start time', async () => {
    const { likelyBlocks } = await suggestNewBlock(
      { date: '2026-10-13', blocks: [] },
      { startTime: '1' },
    );

    expect(likelyBlocks[0].description).toBe('Scouts');
  });

  test('a first block starts at the usual time of its weekday, with three likely tasks', async () => {
    expect(await suggestNewBlock({ date: '2026-10-13', blocks: [] })).toMatchObject({
      input: { startTime: '07:00' },
      likelyBlocks: [
        { description: 'Class 7A' },
        { description: 'Class 8B' },
        { description: 'Grading' },
      ],
    });
  });

  test('a task that the day already has is not likely', async () => {
    const report = { date: '2026-10-13', blocks: createDay(['07:00', 'class 7a']) };
    const { likelyBlocks } = await suggestNewBlock(report);

    expect(likelyBlocks.map(({ description }) => description)).toEqual([
      'Class 8B',
      'Grading',
      'Scouts',
    ]);
  });

  test('the previous report and that of the same weekday are offered for copying', async () => {
    expect(await services.suggestionService.suggestReports('2026-10-13')).toMatchObject([
      { date: '2026-10-12', isSameWeekday: false },
      { date: '2026-10-06', isSameWeekday: true },
    ]);
  });
});
