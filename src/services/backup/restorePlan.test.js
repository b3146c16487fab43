import * as fc from 'fast-check';

import {
  exportBackup,
  listFiles,
  openBackupContent,
  readStoredData,
  restoreContent,
} from '../../../testing/backupOperations';
import {
  createBackupDocument,
  createBlockRecords,
  createNoteRecord,
  createReportRecord,
} from '../../../testing/fixtures/backups';
import { manageEnvironments } from '../../../testing/manageEnvironments';

const createEnvironment = manageEnvironments();

const DATE = '2026-03-02';
const OTHER_DATE = '2026-03-01';

const listIds = (records) => records.map(({ id }) => id);
const mergeReports = (environment, reports) =>
  restoreContent(environment, createBackupDocument({ reports }), 'mergeBackup');

async function mergeIntoLocalReport(localReport, incomingReport) {
  const environment = await createEnvironment();
  await mergeReports(environment, [localReport]);
  const result = await mergeReports(environment, [incomingReport]);
  const { reports } = await readStoredData(environment);
  return { result, reports, blockIds: reports.map(({ blocks }) => listIds(blocks)) };
}

test('reports on one date with different ids become one report with both sets of blocks', async () => {
  const { result, reports, blockIds } = await mergeIntoLocalReport(
    createReportRecord('local', DATE),
    createReportRecord('incoming', DATE),
  );

  expect(blockIds).toEqual([['local-block-0', 'incoming-block-0']]);
  expect(reports).toMatchObject([{ id: 'local', blocks: [{ position: 0 }, { position: 1 }] }]);
  expect(result).toMatchObject({
    added: { reports: 0, blocks: 1, attachments: 1, notes: 0 },
    skipped: { reports: 0, blocks: 0, attachments: 0, notes: 1 },
    combinedReportCount: 1,
    omissions: [],
  });
});

test('an empty local report takes the status, template and snapshot of the backup', async () => {
  const incomingReport = createReportRecord('incoming', DATE, {
    status: 'final',
    templateId: 'table',
  });
  incomingReport.profileSnapshot.position = 'Trainee';

  const { reports } = await mergeIntoLocalReport(
    createReportRecord('local', DATE, { blocks: [] }),
    incomingReport,
  );

  expect(reports).toMatchObject([
    { id: 'local', status: 'final', templateId: 'table', profileSnapshot: { position: 'Trainee' } },
  ]);
});

test.each([
  ['reportExists', { id: 'incoming' }],
  ['reportExists', { id: 'incoming', date: OTHER_DATE }],
  ['reportFinal', { status: 'final' }],
  ['blockLimit', { blocks: createBlockRecords('local', 19) }],
])('a report is skipped whole and listed as %s (%#)', async (reason, overrides) => {
  const localReport = createReportRecord('local', DATE, overrides);
  const blocks = createBlockRecords('incoming', 2);

  const { result, blockIds } = await mergeIntoLocalReport(
    localReport,
    createReportRecord('incoming', DATE, { blocks }),
  );

  expect(blockIds).toEqual([listIds(localReport.blocks)]);
  expect(result.skipped).toMatchObject({ reports: 1, blocks: 2, attachments: 2 });
  expect(result.omissions).toEqual([{ date: DATE, reason, count: 2 }]);
});

test('only unknown blocks count toward the limit of 20', async () => {
  const blocks = createBlockRecords('shared', 20);

  const { result, blockIds } = await mergeIntoLocalReport(
    createReportRecord('local', DATE, { blocks: blocks.slice(0, 19) }),
    createReportRecord('incoming', DATE, { blocks }),
  );

  expect(blockIds).toEqual([listIds(blocks)]);
  expect(result.omissions).toEqual([]);
});

test.each([
  [1, [['local-block-0']]],
  [2, [['local-block-0'], ['local-block-1']]],
])(
  'a block id that exists on another date is listed, in a report of %i',
  async (blockCount, expectedIds) => {
    const { result, blockIds } = await mergeIntoLocalReport(
      createReportRecord('local', OTHER_DATE),
      createReportRecord('incoming', DATE, { blocks: createBlockRecords('local', blockCount) }),
    );

    expect(blockIds).toEqual(expectedIds);
    expect(result.omissions).toEqual([{ date: DATE, reason: 'blockExists', count: 1 }]);
  },
);

test('keeps the local profile, settings and notes', async () => {
  const environment = await createEnvironment();
  await environment.services.noteService.saveNote({ id: 'note-1', body: 'Local', source: 'typed' });
  const { profile, settings, notes } = await readStoredData(environment);
  const newNote = createNoteRecord('note-2');
  const content = createBackupDocument({
    settings: { themeMode: 'dark' },
    notes: [createNoteRecord('note-1'), newNote],
  });

  await restoreContent(environment, content, 'mergeBackup');

  expect(await readStoredData(environment)).toMatchObject({
    profile,
    settings,
    notes: [...notes, newNote],
  });
});

test('adds nothing to a report that became Final while files were staged', async () => {
  const environment = await createEnvironment();
  await mergeReports(environment, [createReportRecord('local', DATE)]);
  const { fileSystem } = environment.adapters;
  const { writeBase64 } = fileSystem;
  fileSystem.writeBase64 = async (uri, base64) => {
    await environment.services.reportService.markFinal('local');
    await writeBase64(uri, base64);
  };

  await expect(mergeReports(environment, [createReportRecord('incoming', DATE)])).rejects.toThrow(
    'reports changed',
  );

  expect(await readStoredData(environment)).toMatchObject({
    reports: [{ blocks: [{ id: 'local-block-0' }] }],
    orphanedFiles: [],
  });
});

// Small ranges make report ids, dates and block ids collide between two lists.
const reportList = fc
  .tuple(
    ...Array(3).fill(fc.shuffledSubarray([1, 2, 3, 4], { minLength: 3 })),
    fc.array(fc.tuple(fc.constantFrom('draft', 'final'), fc.constantFrom(0, 1, 2, 11)), {
      maxLength: 3,
    }),
  )
  .map(([ids, days, blockPrefixes, contents]) =>
    contents.map(([status, blockCount], index) =>
      createReportRecord(`report-${ids[index]}`, `2026-03-0${days[index]}`, {
        status,
        blocks: createBlockRecords(blockPrefixes[index], blockCount),
      }),
    ),
  );

test('Merge is idempotent, keeps every local block and leaves data that can be restored', async () => {
  const environment = await createEnvironment();
  const listBlockIds = (reports) => reports.flatMap(({ blocks }) => listIds(blocks));
  const property = fc.asyncProperty(
    reportList,
    reportList,
    async (localReports, incomingReports) => {
      await restoreContent(environment, createBackupDocument({ reports: localReports }));
      await mergeReports(environment, incomingReports);
      const expectedData = await readStoredData(environment);
      const expectedFiles = listFiles(environment, 'documents');

      const { added } = await mergeReports(environment, incomingReports);

      expect(added).toEqual({ reports: 0, blocks: 0, attachments: 0, notes: 0 });
      expect(await readStoredData(environment)).toEqual(expectedData);
      expect(listFiles(environment, 'documents')).toEqual(expectedFiles);
      expect(listBlockIds(expectedData.reports)).toEqual(
        expect.arrayContaining(listBlockIds(localReports)),
      );
      const { counts, text } = await exportBackup(environment);
      expect((await openBackupContent(environment, text)).counts).toEqual(counts);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 25 });
});
