import * as fc from 'fast-check';

import {
  exportBackup,
  openBackupContent,
  readStoredData,
  restoreContent,
} from '../../../../testing/backupOperations';
import { createBackupDocument } from '../../../../testing/fixtures/backups';
import { createBlockContent } from '../../../../testing/fixtures/records';
import { manageEnvironments } from '../../../../testing/manageEnvironments';
import { BLOCK_CONTENT_FIELDS } from '../../../domain/blockFields';
import { pickFields } from '../../../utils/collections';

const createEnvironment = manageEnvironments();

// Each edit receives a unique `text`, a report of the phone, and one of that report's blocks.
const EDITS = {
  addBlock: ({ blockService }, { target, text }) =>
    blockService.saveBlock({ ...target, content: createBlockContent({ description: text }) }),
  addRoutineBlock: ({ blockService }, { target }) =>
    blockService.saveBlock({ ...target, content: createBlockContent() }),
  editBlock: ({ blockService }, { target, block, text }) =>
    blockService.saveBlock({
      ...target,
      blockId: block?.id,
      content: createBlockContent({ description: text }),
      attachments: block?.attachments,
    }),
  deleteBlock: ({ blockService }, { target, block }) =>
    block && blockService.deleteBlocks(target, [block.id]),
  async attachFile({ attachmentService, blockService }, { target, block, text, createPickedFile }) {
    const pickedFiles = [await createPickedFile(`${text}.pdf`, Buffer.from(`%PDF-${text}`))];
    const { attachments } = await attachmentService.importFiles({ pickedFiles, kind: 'pdf' });
    await blockService.saveBlock({
      ...target,
      blockId: block?.id,
      content: block ? pickFields(block, BLOCK_CONTENT_FIELDS) : createBlockContent(),
      attachments: [...(block?.attachments ?? []), ...attachments],
    });
  },
  markFinal: ({ reportService }, { block }) => block && reportService.markFinal(block.reportId),
  deleteReport: ({ reportService }, { block }) =>
    block && reportService.deleteReport(block.reportId),
  async changeDate({ reportService }, { target, otherDate }) {
    if ((await reportService.getReportOnDate(otherDate)).blocks.length === 0) {
      await reportService.changeDate(target, otherDate);
    }
  },
  writeNote: ({ noteService }, { index, text }) =>
    noteService.saveNote({ id: `note-${index}`, body: text, source: 'typed' }),
};

const dateArbitrary = fc.constantFrom('2026-03-02', '2026-03-03', '2026-03-04');
const editsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(EDITS)),
    date: dateArbitrary,
    otherDate: dateArbitrary,
    index: fc.nat(2),
  }),
  { minLength: 3, maxLength: 7 },
);

let editCount = 0;

async function applyEdits({ services, createPickedFile }, edits) {
  for (const { name, date, ...edit } of edits) {
    editCount += 1;
    const { blocks } = await services.reportService.getReportOnDate(date);
    await EDITS[name](services, {
      ...edit,
      target: { date, reopensReport: true },
      block: blocks[edit.index % blocks.length],
      text: `Text ${editCount}`,
      createPickedFile,
    });
  }
}

const getRecordText = ({ description, fileName, body }) => description ?? fileName ?? body;

function listTexts({ reports, notes }) {
  const blocks = reports.flatMap((report) => report.blocks);
  return [...blocks, ...blocks.flatMap((block) => block.attachments), ...notes].map(getRecordText);
}

async function expectLosslessMerge(phone, otherPhone, choices) {
  const expectedTexts = [
    ...listTexts(await readStoredData(phone)),
    ...listTexts(await readStoredData(otherPhone)),
  ];
  const { restoreService } = phone.services;
  const backup = await openBackupContent(phone, (await exportBackup(otherPhone)).text);
  const differenceIds = (await restoreService.reviewMerge(backup)).differences.map(({ id }) => id);
  const prefersBackup = (id) => choices[differenceIds.indexOf(id)] ?? false;
  const { differences, omissions } = await restoreService.reviewMerge(backup, { prefersBackup });

  await restoreService.mergeBackup(backup, { prefersBackup });

  const data = await readStoredData(phone);
  const namedRecords = [
    ...differences.filter(({ id }) => prefersBackup(id)).map(({ localRecord }) => localRecord),
    ...omissions.map(({ record }) => record),
  ];
  expect([...listTexts(data), ...namedRecords.map(getRecordText)]).toEqual(
    expect.arrayContaining(expectedTexts),
  );
  expect(data.orphanedFiles).toEqual([]);
  await restoreService.mergeBackup(backup);
  expect(await readStoredData(phone)).toEqual(data);
}

test('Merge of two edited phones loses only what its review names, and is idempotent', async () => {
  const phones = [await createEnvironment(), await createEnvironment()];
  const choicesArbitrary = fc.array(fc.boolean(), { minLength: 6, maxLength: 6 });
  const roundArbitrary = fc.tuple(editsArbitrary, editsArbitrary, choicesArbitrary);

  const property = fc.asyncProperty(
    editsArbitrary,
    roundArbitrary,
    roundArbitrary,
    async (sharedEdits, ...rounds) => {
      await restoreContent(phones[0], createBackupDocument({ reports: [], notes: [] }));
      await applyEdits(phones[0], sharedEdits);
      await restoreContent(phones[1], (await exportBackup(phones[0])).text);

      // The second round merges in the other direction, with the first round's result in the backup.
      for (const [index, [edits, otherEdits, choices]] of rounds.entries()) {
        await applyEdits(phones[index], edits);
        await applyEdits(phones[1 - index], otherEdits);
        await expectLosslessMerge(phones[index], phones[1 - index], choices);
      }
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 20 });
});
