import { cpSync, rmSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import {
  exportBackup,
  listFiles,
  readStoredData,
  restoreContent,
} from '../../testing/backupOperations';
import { createFaultInjector } from '../../testing/createFaultInjector';
import {
  createAttachmentRecord,
  createBackupDocument,
  createBlockRecord,
  createNoteRecord,
  createReportRecord,
} from '../../testing/fixtures/backups';
import { createBlockContent } from '../../testing/fixtures/records';
import { manageEnvironments } from '../../testing/manageEnvironments';
import { allowWarnings } from '../../testing/warnings';
import { getBlockEditorDraftKey } from '../domain/editorDrafts';
import { ErrorCode } from '../domain/errors';

const createEnvironment = manageEnvironments();

const BLOCK_KEY = { date: '2026-03-02', blockId: 'report-1-block-0' };
const EDITOR_DRAFT_KEY = getBlockEditorDraftKey(BLOCK_KEY.date, BLOCK_KEY.blockId);
const INCOMING_BACKUP = createBackupDocument({
  settings: { themeMode: 'dark' },
  reports: [
    createReportRecord('report-1', '2026-03-01', {
      blocks: [
        createBlockRecord(BLOCK_KEY.blockId, { attachments: [createAttachmentRecord('added')] }),
      ],
    }),
    createReportRecord('vacated-date', '2026-03-02'),
    createReportRecord('same-date', '2026-03-03'),
    createReportRecord('new-date', '2026-03-04'),
  ],
  notes: [
    createNoteRecord('note-1', { body: 'Edited' }),
    createNoteRecord('note-2', { body: 'New' }),
  ],
});

const OPERATIONS = {
  'save block': ({ services }, attachments) =>
    services.blockService.saveBlock({
      ...BLOCK_KEY,
      content: createBlockContent({ endTime: '11:00' }),
      attachments,
    }),
  'delete report': ({ services }) => services.reportService.deleteReport('report-1'),
  backup: async (environment) => JSON.parse((await exportBackup(environment)).text),
  'Replace all': (environment) => restoreContent(environment, INCOMING_BACKUP),
  Merge: (environment) => restoreContent(environment, INCOMING_BACKUP, 'mergeBackup'),
  'Merge with every version from the backup': (environment) =>
    restoreContent(environment, INCOMING_BACKUP, 'mergeBackup', { prefersBackup: () => true }),
};

/** Stores two reports, a note and an editor draft. Returns the draft's attachments. */
async function seedData(environment) {
  const { attachmentService, editorDraftService } = environment.services;
  await restoreContent(environment, createBackupDocument());
  const pickedFiles = [await environment.createPickedFile('new.pdf', Buffer.from('%PDF-1.7'))];
  const { attachments } = await attachmentService.importFiles({ pickedFiles, kind: 'pdf' });
  await editorDraftService.storeContent(EDITOR_DRAFT_KEY, { attachments });
  return attachments;
}

/** Returns `runOperation(fault)`, which starts from the same stored data on every call. */
async function prepareOperation(operation) {
  const template = await createEnvironment();
  const unsavedAttachments = await seedData(template);
  const dataBefore = await readStoredData(template);
  await template.closeDatabase();
  const { overrideAdapters, runWithFault } = createFaultInjector();
  const environment = await createEnvironment({ overrideAdapters });

  async function runOperation(fault) {
    await environment.closeDatabase();
    rmSync(environment.rootDirectory, { recursive: true });
    cpSync(template.rootDirectory, environment.rootDirectory, { recursive: true });
    await environment.relaunchApp();
    return runWithFault(fault, () => operation(environment, unsavedAttachments));
  }

  const { error, operationCount } = await runOperation(null);
  await environment.relaunchApp();
  const dataAfter = await readStoredData(environment);
  expect(error).toBeUndefined();
  expect([...dataBefore.orphanedFiles, ...dataAfter.orphanedFiles]).toEqual([]);
  return { environment, runOperation, operationCount, dataBefore, dataAfter };
}

describe.each(Object.entries(OPERATIONS))('%s', (operationName, operation) => {
  test.each(['storageFull', 'termination'])(
    'is atomic under %s at every operation',
    async (type) => {
      allowWarnings(/disk is full|injected ENOSPC/);
      const { environment, runOperation, operationCount, dataBefore, dataAfter } =
        await prepareOperation(operation);
      expect(isDeepStrictEqual(dataAfter, dataBefore)).toBe(operationName === 'backup');

      for (let operationIndex = 0; operationIndex < operationCount; operationIndex += 1) {
        const { error } = await runOperation({ type, operationIndex });
        if (error && type === 'storageFull') {
          expect(error.code).toBe(ErrorCode.STORAGE_FULL);
          expect(await readStoredData(environment)).toEqual(dataBefore);
          expect(listFiles(environment, 'cache')).toEqual([]);
        }
        await environment.relaunchApp();
        expect(await readStoredData(environment)).toEqual(error ? dataBefore : dataAfter);
        expect(listFiles(environment, 'cache').join()).not.toContain('temporary/');
      }
    },
  );
});
