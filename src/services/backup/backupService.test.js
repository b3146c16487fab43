import * as fc from 'fast-check';

import {
  exportBackup,
  listFiles,
  readStoredData,
  restoreContent,
} from '../../../testing/backupOperations';
import { createBackupDocument } from '../../../testing/fixtures/backups';
import { createReportWithBlocks, TEST_PROFILE } from '../../../testing/fixtures/records';
import { manageEnvironments } from '../../../testing/manageEnvironments';
import { ErrorCode } from '../../domain/errors';
import { NOTE_SOURCES, TEMPLATE_IDS, THEME_MODES } from '../../domain/options';
import { loadReport } from '../reports/reportAggregate';

const createEnvironment = manageEnvironments();

async function createSeededEnvironment(options, content = createBackupDocument()) {
  const environment = await createEnvironment(options);
  await restoreContent(environment, content);
  return environment;
}

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 2 }),
    fc.constantFrom('"', '\\', '\n', '\u2028', '"dataBase64":"'),
  ),
});
const blockArbitrary = fc.record({
  startTime: fc.constantFrom('00:00', '08:00'),
  endTime: fc.constantFrom('08:01', '24:00'),
  description: textArbitrary.map((suffix) => `Task:${suffix}`),
  implementationPoints: textArbitrary,
  output: textArbitrary,
  outputQty: fc.constantFrom(null, 0, 0.000001, 999999999999999),
  outputUnit: fc.option(textArbitrary),
  files: fc.array(fc.record({ fileName: textArbitrary, bytes: fc.uint8Array() }), { maxLength: 2 }),
});
const datasetArbitrary = fc.record({
  profile: fc.record({ unit: textArbitrary, city: textArbitrary }),
  settings: fc.record({
    defaultTemplateId: fc.constantFrom(...TEMPLATE_IDS),
    themeMode: fc.constantFrom(...THEME_MODES),
    nonPersonalizedAds: fc.boolean(),
    maxPdfBytes: fc.constantFrom(null, 2_000_000),
    workingDays: fc.subarray([1, 6, 7]),
  }),
  reports: fc.array(
    fc.record({ isFinal: fc.boolean(), blocks: fc.array(blockArbitrary, { maxLength: 3 }) }),
    { maxLength: 3 },
  ),
  notes: fc.array(
    fc.record({
      title: textArbitrary,
      body: textArbitrary,
      source: fc.constantFrom(...NOTE_SOURCES),
    }),
    { maxLength: 3 },
  ),
});

/** Enters a generated dataset through the services that the screens use. */
async function enterDataset({ services, createPickedFile }, { profile, settings, reports, notes }) {
  await services.profileService.saveProfile({ ...TEST_PROFILE, ...profile });
  await services.settingsService.updateSettings(settings);
  for (const [index, { isFinal, blocks }] of reports.entries()) {
    const contents = [];
    for (const { files, ...content } of blocks) {
      const pickedFiles = await Promise.all(
        files.map(({ fileName, bytes }) =>
          createPickedFile(fileName, Buffer.concat([Buffer.from('%PDF-'), bytes])),
        ),
      );
      const { attachments } = await services.attachmentService.importFiles({
        pickedFiles,
        kind: 'pdf',
      });
      contents.push({ ...content, attachments });
    }
    const reportId = await createReportWithBlocks(services, `2026-03-0${index + 1}`, contents);
    if (isFinal && blocks.length > 0) {
      await services.reportService.markFinal(reportId);
    }
  }
  for (const note of notes) {
    await services.noteService.saveNote(note);
  }
}

test('backup then restore preserves all data, on another phone and on the same one', async () => {
  const property = fc.asyncProperty(
    datasetArbitrary,
    fc.constantFrom('replaceAllData', 'mergeBackup'),
    async (input, methodName) => {
      const sourceEnvironment = await createEnvironment();
      await enterDataset(sourceEnvironment, input);
      const expectedData = await readStoredData(sourceEnvironment);
      const backup = await exportBackup(sourceEnvironment);

      // The clock of this phone is before every report date.
      const destination = await createEnvironment({ profile: null, now: new Date(2020, 0, 1) });
      await restoreContent(destination, backup.text, methodName);
      expect(await readStoredData(destination)).toEqual(expectedData);

      await restoreContent(sourceEnvironment, backup.text, methodName);
      expect(await readStoredData(sourceEnvironment)).toEqual(expectedData);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 20 });
});

test('the file has the documented fields and nothing that belongs to the phone', async () => {
  const environment = await createSeededEnvironment();
  await environment.services.settingsService.updateSettings({
    adsFreeUntil: '2026-10-15T00:00:00.000Z',
  });

  const backup = await exportBackup(environment);

  expect(JSON.parse(backup.text)).toMatchObject(
    createBackupDocument({ exportedAt: environment.clock.now.toISOString() }),
  );
  expect(backup.text).toContain('"employeeId":"198703142010012023"');
  expect(backup.text).not.toMatch(/adsFreeUntil|lastBackupAt|localPath/);
  expect(backup).toMatchObject({
    fileName: 'Dayfolio-backup-2026-10-14-1200.json',
    sizeBytes: Buffer.byteLength(backup.text),
    counts: { reports: 2, blocks: 2, attachments: 2, notes: 1 },
  });
});

test.each(['', 'a'])(
  'multi-byte text that spans buffers survives, after the prefix "%s"',
  async (prefix) => {
    const environment = await createEnvironment();
    const body = prefix + '😀'.repeat(600_000);
    await environment.services.noteService.saveNote({ title: 'Long', body, source: 'typed' });

    const { notes } = JSON.parse((await exportBackup(environment)).text);

    expect(notes[0].body === body).toBe(true);
  },
);

test('an attachment whose file is missing is named, and the rest is exported', async () => {
  const environment = await createSeededEnvironment();
  const { database, attachmentStore } = environment.services;
  await attachmentStore.deleteFiles((await loadReport(database, 'report-1')).blocks[0].attachments);

  const backup = await exportBackup(environment);

  expect(backup.missingFiles).toEqual([{ date: '2026-03-02', fileName: 'minutes.pdf' }]);
  const { added } = await restoreContent(environment, backup.text);
  expect(added).toEqual({ reports: 2, blocks: 2, attachments: 1, notes: 1 });
});

test('a report that is deleted while the file is being written is left out', async () => {
  const environment = await createSeededEnvironment();
  const { backupService, reportService } = environment.services;
  const plan = await backupService.prepareBackup();
  await reportService.deleteReport('report-2');

  const { counts, missingFiles } = await backupService.writeBackup(plan);

  expect({ counts, missingFiles }).toMatchObject({ counts: { reports: 1 }, missingFiles: [] });
  expect(listFiles(environment, 'cache')).toHaveLength(1);
});

test('a cancellation while writing leaves no file', async () => {
  const environment = await createSeededEnvironment();
  const controller = new AbortController();
  const { fileSystem } = environment.adapters;
  const { readBase64 } = fileSystem;
  fileSystem.readBase64 = (uri) => {
    controller.abort();
    return readBase64(uri);
  };

  await expect(exportBackup(environment, { signal: controller.signal })).rejects.toMatchObject({
    code: ErrorCode.CANCELLED,
  });

  expect(listFiles(environment, 'cache')).toEqual([]);
});

test.each([
  ['too little free space', { getAvailableBytes: async () => 100 }],
  [
    'an unreported short write',
    { openWriter: async () => ({ writeBytes: async () => {}, close: async () => {} }) },
  ],
])('%s fails as a full disk', async (_, overrides) => {
  const environment = await createSeededEnvironment();
  Object.assign(environment.adapters.fileSystem, overrides);

  await expect(exportBackup(environment)).rejects.toMatchObject({ code: ErrorCode.STORAGE_FULL });
});

test('more text than a restore accepts is refused before writing', async () => {
  const { backupService, database } = (await createEnvironment()).services;
  const notes = Array(21).fill({ body: 'a'.repeat(5_000_000) });
  database.noteRepository.listRecordsAfter = async () => notes;

  await expect(backupService.prepareBackup()).rejects.toMatchObject({
    details: { reason: 'storedTextTooLarge' },
  });
});
