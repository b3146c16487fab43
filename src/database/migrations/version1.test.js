import { readStoredData, restoreContent } from '../../../testing/backupOperations';
import { createFaultInjector } from '../../../testing/createFaultInjector';
import {
  installVersion1Data,
  VERSION_1_BACKUP_TEXT,
  VERSION_1_RECORDS,
} from '../../../testing/fixtures/version1';
import { manageEnvironments } from '../../../testing/manageEnvironments';
import { allowWarnings } from '../../../testing/warnings';
import { BLOCK_CONTENT_FIELDS } from '../../domain/blockFields';
import { convertBlockToInput, parseBlockInput } from '../../domain/blockInput';
import { getBlockEditorDraftKey } from '../../domain/editorDrafts';
import { findDifferingProfileFields } from '../../domain/profile';
import { omitFields, pickFields } from '../../utils/collections';

const createEnvironment = manageEnvironments();

async function openVersion1Data(options) {
  const environment = await createEnvironment(options);
  await installVersion1Data(environment);
  await environment.relaunchApp();
  return environment;
}

test('a version 1 database opens with every record, setting, editor draft and file', async () => {
  const environment = await openVersion1Data();
  const { editorDrafts, ...records } = VERSION_1_RECORDS;

  expect(await readStoredData(environment)).toMatchObject({
    ...records,
    editorDrafts: editorDrafts.map(({ reportId, ...editorDraft }) => ({
      ...editorDraft,
      date: records.reports.find(({ id }) => id === reportId)?.date ?? null,
    })),
  });
});

test('version 1 snapshots and editor drafts are read with the fields of this release', async () => {
  const environment = await openVersion1Data();
  const { profile, reports } = await readStoredData(environment);
  const { input } = await environment.services.editorDraftService.findContent(
    getBlockEditorDraftKey('2026-10-13'),
  );

  expect(findDifferingProfileFields(reports.at(-1).profileSnapshot, profile)).toEqual([]);
  expect(parseBlockInput(input).content).toMatchObject({
    description: 'Unsaved new block',
    categoryId: null,
  });
});

test('version 1 text is searchable without its punctuation', async () => {
  const { reportService, noteService, suggestionService } = (await openVersion1Data()).services;

  expect(await reportService.searchReports('jumat email', 10)).toHaveLength(1);
  expect(await noteService.searchNotes('email', 10)).toHaveLength(1);
  expect(await suggestionService.suggestTasks('jumat')).toHaveLength(1);
});

test.each(['replaceAllData', 'mergeBackup'])(
  '%s restores a version 1 backup whole',
  async (methodName) => {
    const environment = await createEnvironment({ profile: null });
    await restoreContent(environment, VERSION_1_BACKUP_TEXT, methodName);

    expect(await readStoredData(environment)).toMatchObject({
      ...pickFields(VERSION_1_RECORDS, ['profile', 'reports', 'notes', 'orphanedFiles']),
      settings: omitFields(VERSION_1_RECORDS.settings, [
        'adsFreeUntil',
        'lastBackupAt',
        'reminderEnabled',
      ]),
    });
  },
);

test('the editor saves every version 1 block unchanged, also beyond the input limits', async () => {
  const { reports } = await readStoredData(await openVersion1Data());

  for (const block of reports.flatMap(({ blocks }) => blocks)) {
    const input = convertBlockToInput(block, '.');
    expect(parseBlockInput(input, { block, input })).toEqual({
      content: {
        ...pickFields(block, BLOCK_CONTENT_FIELDS),
        outputUnit: block.outputUnit?.trim() ?? null,
      },
      validationErrors: {},
    });
  }
});

test.each(['storageFull', 'termination'])(
  'the migration is atomic under %s at every operation',
  async (type) => {
    allowWarnings(/disk is full|injected ENOSPC|no transaction is active/);
    const { overrideAdapters, runWithFault } = createFaultInjector();
    const environment = await createEnvironment({ overrideAdapters });
    async function runMigration(fault) {
      await installVersion1Data(environment);
      return runWithFault(fault, environment.relaunchApp);
    }
    const { operationCount } = await runMigration(null);
    const expectedData = await readStoredData(environment);

    for (let operationIndex = 0; operationIndex < operationCount; operationIndex += 1) {
      await runMigration({ type, operationIndex });
      await environment.relaunchApp();
      expect(await readStoredData(environment)).toEqual(expectedData);
    }
  },
);
