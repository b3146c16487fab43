import { seedDataset } from '../../dev/sampleData/seedDataset';
import { setUpEnvironment } from '../../testing/setUpEnvironment';
import { parseCategoryInput } from '../domain/categories';

const getEnvironment = setUpEnvironment();
const INPUT = { name: 'Training', targetQty: '', targetUnit: '' };
const TASK_KEY = 'sort letters';

let services;
let categoryService;
beforeEach(async () => {
  ({ services } = getEnvironment());
  ({ categoryService } = services);
  await seedDataset(services, {
    categories: [
      { id: 'records', name: 'Records management' },
      { id: 'census', name: 'Census', isArchived: true },
    ],
    reports: [
      {
        id: 'first',
        date: '2026-10-12',
        status: 'final',
        blocks: [{ description: 'sort letters.' }, {}],
      },
      {
        id: 'second',
        date: '2026-10-13',
        status: 'final',
        blocks: [
          { description: 'Sort letters', categoryId: 'census' },
          { description: 'Scan files', categoryId: 'records' },
        ],
      },
    ],
  });
});

const listCategoryIds = (blocks) => blocks.map(({ categoryId }) => categoryId);
const listStoredCategoryIds = async () =>
  listCategoryIds(await services.database.blockRepository.listRecords());

test('a category is added with normalized text, then renamed and archived in place', async () => {
  const id = await categoryService.saveCategory({
    name: ' Staff\n training ',
    targetQty: '1,5',
    targetUnit: ' JP ',
  });
  expect((await categoryService.listCategories())[2]).toMatchObject({
    name: 'Staff training',
    targetQty: 1.5,
    targetUnit: 'JP',
    isArchived: false,
  });

  await categoryService.saveCategory({ ...INPUT, id, name: 'Staff Training', isArchived: true });
  expect((await categoryService.listCategories()).slice(2)).toMatchObject([
    { id, name: 'Staff Training', targetQty: null, targetUnit: null, isArchived: true },
  ]);
});

test.each([
  ['categoryNameRequired', { name: ' \0' }],
  ['categoryNotUnique', { name: 'RECORDS  management' }],
  ['categoryArchived', { name: 'census' }],
  ['textTooLong', { name: 'x'.repeat(501) }],
  ['targetRequired', { targetUnit: 'JP' }],
  ['targetNotPositive', { targetQty: '0', targetUnit: 'JP' }],
  ['quantityAmbiguous', { targetQty: '1.200', targetUnit: 'JP' }],
  ['targetUnitRequired', { targetQty: '12' }],
])('a category with the error %s is refused', async (expectedCode, fields) => {
  const input = { ...INPUT, ...fields };
  const { validationErrors } = parseCategoryInput(input, await categoryService.listCategories());

  expect(Object.values(validationErrors)).toMatchObject([{ code: expectedCode }]);
  await expect(categoryService.saveCategory(input)).rejects.toMatchObject({
    code: 'CATEGORY_INVALID',
  });
});

test('assigning a task changes all of its blocks and leaves their Final reports as they are', async () => {
  const expectedReports = await services.database.reportRepository.listRecords();

  await categoryService.assignTasks('records', {
    addedTaskKeys: [TASK_KEY],
    removedTaskKeys: ['scan files'],
  });

  expect(await listStoredCategoryIds()).toEqual(['records', null, 'records', null]);
  expect(await services.database.reportRepository.listRecords()).toEqual(expectedReports);
});

test('keepsOtherCategories and a removal leave the blocks of another category', async () => {
  await categoryService.assignTasks('records', {
    addedTaskKeys: [TASK_KEY],
    keepsOtherCategories: true,
  });
  expect(await categoryService.searchTasks('LETTERS', 50, 'records')).toEqual([
    {
      taskKey: TASK_KEY,
      description: 'Sort letters',
      lastUsedDate: '2026-10-13',
      blockCount: 2,
      assignedCount: 1,
      otherCategoryCount: 1,
    },
  ]);

  await categoryService.assignTasks('records', { addedTaskKeys: [], removedTaskKeys: [TASK_KEY] });
  expect(await listStoredCategoryIds()).toEqual([null, null, 'census', 'records']);
});

test('copies and suggestions carry a category unless it is archived', async () => {
  const { blockService, reportService, suggestionService } = services;
  const date = '2026-10-14';
  const { input, listLikelyBlocks } = await suggestionService.suggestNewBlock({ date, blocks: [] });
  await blockService.copyBlocks({ date }, 'second');

  expect(listCategoryIds(listLikelyBlocks(input)).sort()).toEqual([null, null, 'records']);
  expect(listCategoryIds(await suggestionService.suggestTasks('sort'))).toEqual([null]);
  expect(listCategoryIds(await suggestionService.suggestTasks('scan'))).toEqual(['records']);
  expect(listCategoryIds((await reportService.getReportOnDate(date)).blocks)).toEqual([
    null,
    'records',
  ]);
});
