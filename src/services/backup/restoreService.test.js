import {
  openBackupContent,
  readStoredData,
  restoreContent,
} from '../../../testing/backupOperations';
import {
  createAttachmentRecord,
  createBackupDocument,
  createBlockRecord,
  createNoteRecord,
  createReportRecord,
} from '../../../testing/fixtures/backups';
import { createReportWithBlocks } from '../../../testing/fixtures/records';
import { manageEnvironments } from '../../../testing/manageEnvironments';
import { getNoteEditorDraftKey } from '../../domain/editorDrafts';
import { ErrorCode } from '../../domain/errors';
import { loadReport } from '../reports/reportAggregate';

const createEnvironment = manageEnvironments();

// Users keep files like this one for years. Never edit it; add a document for each new version.
const VERSION_1_TEXT = `{"format":"daily-journal-backup","schemaVersion":1,
"exportedAt":"2026-03-04T09:00:00.000Z",
"profile":{"id":"p1","fullName":"Dewi Lestari","employeeId":"199001022015032001","position":"Teacher",
"unit":"School 3","supervisorName":"Agus Salim","supervisorEmployeeId":"007",
"supervisorPosition":"Principal","city":"Bogor","updatedAt":"2026-03-01T01:00:00.000Z"},
"settings":{"defaultTemplateId":"table","nonPersonalizedAds":false,"themeMode":"dark","language":"id",
"paperSize":"f4","maxPdfBytes":2000000,"workingDays":[1,6],"reminderEnabled":false,"reminderTime":"15:30"},
"reports":[{"id":"r1","date":"2026-03-03","templateId":"compact","status":"final",
"profileSnapshot":{"id":"p1","fullName":"Dewi L.","employeeId":"199001022015032001","position":"",
"unit":"","supervisorName":"","supervisorEmployeeId":"","supervisorPosition":"","city":"",
"updatedAt":"2026-02-01T01:00:00.000Z"},
"createdAt":"2026-03-03T02:00:00.000Z","updatedAt":"2026-03-03T03:00:00.000Z",
"blocks":[{"id":"b1","reportId":"r1","position":2,"startTime":"22:00","endTime":"24:00",
"description":"Grade essays","implementationPoints":"Read\\nScore","output":"Grades","outputQty":1.5,
"outputUnit":"classes","attachments":[{"fileName":"grades.pdf","kind":"pdf","mimeType":"application/pdf",
"sizeBytes":8,"addedAt":"2026-03-03T02:30:00.000Z","dataBase64":"JVBERi0xLjc="}]}]}],
"notes":[{"id":"n1","title":"Idea","body":"Peer review","source":"voice",
"createdAt":"2026-03-02T02:00:00.000Z","updatedAt":"2026-03-02T04:00:00.000Z"}]}`;

async function restoreOnFreshInstall(content) {
  const environment = await createEnvironment({ profile: null });
  await restoreContent(environment, content);
  return readStoredData(environment);
}

test('restores every field of a literal schemaVersion 1 document', async () => {
  const environment = await createEnvironment({ profile: null });
  const { reportService, attachmentStore, database } = environment.services;

  await restoreContent(environment, VERSION_1_TEXT);

  const { profile, settings, reports, notes } = JSON.parse(VERSION_1_TEXT, (key, value) =>
    key === 'dataBase64' ? undefined : value,
  );
  expect(await readStoredData(environment)).toMatchObject({ profile, settings, reports, notes });
  const [attachment] = (await loadReport(database, 'r1')).blocks[0].attachments;
  const bytes = await environment.adapters.fileSystem.readBytes(
    attachmentStore.getFileUri(attachment),
  );
  expect(Buffer.from(bytes).toString()).toBe('%PDF-1.7');
  expect(await reportService.searchReports('ESSAYS', 10)).toMatchObject([
    { id: 'r1', totalMinutes: 120 },
  ]);
});

test('fills in the optional fields that a file omits', async () => {
  const content = createBackupDocument();

  const { profile, settings, reports } = await restoreOnFreshInstall(content);

  expect(profile).toEqual({
    ...content.profile,
    supervisorPosition: '',
    city: '',
    rank: '',
    idLabel: '',
  });
  expect(settings.defaultTemplateId).toBe('classic');
  expect(reports[0].blocks[0].attachments).toMatchObject([
    { sizeBytes: reports[0].blocks[0].id.length, addedAt: content.exportedAt },
  ]);
});

describe('another encoding of a backup gives the same data', () => {
  const attachment = createAttachmentRecord(Buffer.alloc(200, 'fbff', 'hex'), {
    fileName: '../../a.pdf',
  });
  const blocks = [createBlockRecord('block-1', { attachments: [attachment] })];
  const content = createBackupDocument({
    reports: [createReportRecord('report-1', '2026-03-02', { blocks })],
    notes: [
      createNoteRecord('note-1', { title: 'dataBase64', body: '会议 😀 "dataBase64":"QQ==" \\' }),
    ],
  });
  const text = JSON.stringify(content);
  const escapeCharacter = (character) =>
    `\\u${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`;
  const reverseKeys = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

  test.each([
    ['indentation and CRLF', JSON.stringify(content, null, '\t').replaceAll('\n', '\r\n')],
    ['a byte order mark', `\ufeff${text}`],
    ['reversed keys', JSON.stringify(content, reverseKeys)],
    ['escaped slashes', text.replaceAll('/', '\\/')],
    ['Unicode escapes', text.replace(/[aB+=\u0080-\uffff]/g, escapeCharacter)],
    ['duplicate keys', text.replace('"fileName"', '"dataBase64":"QUJD","fileName"')],
    ['unknown fields', text.replace('{', '{"editor":{"dataBase64":"?"},')],
    [
      'line-wrapped Base64',
      text.replace(attachment.dataBase64, attachment.dataBase64.replace(/.{1,76}/g, '$&\\r\\n')),
    ],
    ['times with an offset', text.replaceAll('T09:00:00.000Z', 'T16:00:00+07:00')],
    ['omitted nulls', JSON.stringify(content, (_, value) => value ?? undefined)],
  ])('%s', async (_, encoding) => {
    expect(encoding).not.toBe(text);
    expect(await restoreOnFreshInstall(encoding)).toEqual(await restoreOnFreshInstall(text));
  });
});

test.each(['2026-03-04 09:00:00Z', '2026-03-04T16:00:00+0700'])(
  'reads the timestamp %s',
  async (exportedAt) => {
    const backup = await openBackupContent(
      await createEnvironment(),
      createBackupDocument({ exportedAt }),
    );

    expect(backup.exportedAt).toBe('2026-03-04T09:00:00.000Z');
  },
);

test('a backup typed application/octet-stream can be picked and is validated by content', async () => {
  const pickDocuments = jest.fn();
  const environment = await createEnvironment({
    overrideAdapters: () => ({ filePicker: { pickDocuments } }),
  });
  const { restoreService } = environment.services;
  pickDocuments.mockResolvedValue([
    await environment.createPickedFile(
      'DOC-0001',
      Buffer.from(VERSION_1_TEXT),
      'application/octet-stream',
    ),
  ]);

  const backup = await restoreService.openBackup(await restoreService.pickBackupFile());

  expect(pickDocuments).toHaveBeenCalledWith({ mimeType: '*/*', allowsMultiple: false });
  expect(backup.counts).toEqual({ reports: 1, blocks: 1, attachments: 1, notes: 1 });
});

test('Replace all deletes the local records, files and editor drafts', async () => {
  const environment = await createEnvironment();
  const { editorDraftService, restoreService } = environment.services;
  await restoreContent(environment, createBackupDocument());
  await editorDraftService.storeContent(getNoteEditorDraftKey('note-1'), { body: 'Unsaved' });
  expect((await restoreService.countReplacedRecords()).counts).toEqual({
    reports: 2,
    blocks: 2,
    attachments: 2,
    notes: 1,
  });

  await restoreContent(environment, VERSION_1_TEXT);

  expect(await readStoredData(environment)).toEqual(await restoreOnFreshInstall(VERSION_1_TEXT));
});

test.each([
  { inBackup: true, onPhone: false, reminderEnabled: false, isReminderPending: true },
  { inBackup: true, onPhone: true, reminderEnabled: true, isReminderPending: false },
  { inBackup: false, onPhone: true, reminderEnabled: false, isReminderPending: false },
  { inBackup: undefined, onPhone: true, reminderEnabled: true, isReminderPending: false },
])(
  'reminder $inBackup in the backup and $onPhone on the phone gives $reminderEnabled',
  async ({ inBackup, onPhone, ...expected }) => {
    const environment = await createEnvironment();
    const { settingsService } = environment.services;
    await settingsService.updateSettings({ reminderEnabled: onPhone });

    const result = await restoreContent(
      environment,
      createBackupDocument({ settings: { reminderEnabled: inBackup } }),
    );

    expect({ ...result, ...(await settingsService.getSettings()) }).toMatchObject(expected);
  },
);

test('ignores unknown setting values and adsFreeUntil', async () => {
  const settings = { language: 'fr', themeMode: 'dark', adsFreeUntil: '2099-01-01T00:00:00.000Z' };

  const data = await restoreOnFreshInstall(createBackupDocument({ settings }));

  expect(data.settings).toMatchObject({
    language: 'system',
    themeMode: 'dark',
    adsFreeUntil: null,
  });
});

test.each(['staging', 'saving'])(
  'a cancellation while %s changes nothing',
  async (cancelledStage) => {
    const environment = await createEnvironment();
    await createReportWithBlocks(environment.services, '2026-03-02');
    const expectedData = await readStoredData(environment);
    const backup = await openBackupContent(environment, VERSION_1_TEXT);
    const controller = new AbortController();
    // A tap arrives as a task of the event loop.
    const onProgress = ({ stage }) =>
      stage === cancelledStage && setImmediate(() => controller.abort());

    await expect(
      environment.services.restoreService.replaceAllData(backup, {
        signal: controller.signal,
        onProgress,
      }),
    ).rejects.toMatchObject({ code: ErrorCode.CANCELLED });

    expect(await readStoredData(environment)).toEqual(expectedData);
  },
);

describe('a backup in which only an attachment is damaged', () => {
  const text = JSON.stringify(createBackupDocument());
  const dataOffset = text.indexOf('"dataBase64":"') + '"dataBase64":"'.length;
  const overwriteData = (byte) => Buffer.from(text).fill(byte, dataOffset + 2, dataOffset + 6);

  test.each([
    ['replaceAllData', 0x00],
    ['replaceAllData', 0xff],
    ['mergeBackup', 0x2a],
  ])('%s names it and restores the rest, after bytes became %i', async (methodName, byte) => {
    const environment = await createEnvironment();
    const expectedData = await readStoredData(environment);
    const confirmOmissions = jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true);
    const runRestore = () =>
      restoreContent(environment, overwriteData(byte), methodName, { confirmOmissions });

    await expect(runRestore()).rejects.toMatchObject({ code: ErrorCode.CANCELLED });
    expect(await readStoredData(environment)).toEqual(expectedData);

    expect(await runRestore()).toMatchObject({
      added: { reports: 2, blocks: 2, attachments: 1, notes: 1 },
      omissions: [
        { reason: 'attachmentCorrupt', record: { date: '2026-03-02', fileName: 'minutes.pdf' } },
      ],
    });
    expect((await readStoredData(environment)).orphanedFiles).toEqual([]);
  });

  test('Merge asks nothing if the phone has that attachment', async () => {
    const environment = await createEnvironment();
    await restoreContent(environment, text);

    expect(await restoreContent(environment, overwriteData(0), 'mergeBackup')).toMatchObject({
      skipped: { attachments: 2 },
      omissions: [],
    });
  });
});
