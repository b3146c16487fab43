import { createBlockContent, createReportWithBlocks } from '../../../testing/fixtures/records';
import { setUpEnvironment } from '../../../testing/setUpEnvironment';
import { getBlockDraftKey } from '../editorDraftService';

const getEnvironment = setUpEnvironment({ now: new Date(2026, 9, 14, 12) });
let services;

beforeEach(() => {
  services = getEnvironment().services;
});

const readBlocks = async (reportId) => (await services.reportService.getReport(reportId)).blocks;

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

test('a quantity of zero differs from none, and can be cleared', async () => {
  const reportId = await createReportWithBlocks(services, '2026-10-01', [{ outputQty: 0 }]);
  const [block] = await readBlocks(reportId);
  expect(block.outputQty).toBe(0);

  await services.blockService.saveBlock({
    reportId,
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

  await expect(saveBlock({ reportId, content })).rejects.toMatchObject(expectedError);
  await expect(duplicateBlock(reportId, blockId)).rejects.toMatchObject(expectedError);
  await expect(copyBlocks(reportId, reportId)).rejects.toMatchObject(expectedError);
  await saveBlock({ reportId, blockId, content });

  expect(await readBlocks(reportId)).toHaveLength(20);
});

test('an editor draft survives a relaunch, is no block, and is deleted by Save', async () => {
  const reportId = await createReportWithBlocks(services, '2026-10-01', []);
  const draftKey = getBlockDraftKey(reportId);
  const writeDraft = services.editorDraftService.createDraftWriter(draftKey);
  await Promise.all(['S', 'So', 'Sort'].map((description) => writeDraft({ description })));

  services = await getEnvironment().relaunchApp();
  expect(await services.editorDraftService.findDraftContent(draftKey)).toEqual({
    description: 'Sort',
  });
  expect(await readBlocks(reportId)).toEqual([]);

  await services.blockService.saveBlock({ reportId, content: createBlockContent() });
  expect(await services.editorDraftService.listDrafts()).toEqual([]);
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
