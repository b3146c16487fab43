import {
  listFiles,
  openBackupContent,
  readStoredData,
  restoreContent,
} from '../../../testing/backupOperations';
import {
  createAttachmentRecord,
  createBackupDocument,
  createBlockRecord,
  createBlockRecords,
} from '../../../testing/fixtures/backups';
import { createPhotoJpeg } from '../../../testing/fixtures/photos';
import { manageEnvironments } from '../../../testing/manageEnvironments';
import { MAX_ATTACHMENT_BYTES } from '../../domain/limits';
import { describeRestoreError } from '../../i18n/backupErrors';
import { createLocalizer } from '../../i18n/localizer';
import { splitIntoChunks } from '../../utils/collections';

const createEnvironment = manageEnvironments();

const VALID_TEXT = JSON.stringify(createBackupDocument());
const REPORT = 'Report 2 (2026-03-03)';
const BLOCK = `${REPORT}, block 1`;
const ATTACHMENT = `${BLOCK}, attachment 1 (minutes.pdf)`;
const CORRUPT_CAUSE = `${ATTACHMENT}: Its content is damaged`;

/** Returns a valid document with `changes` applied to its last record of `type`. */
function changeRecord(type, changes) {
  const backup = createBackupDocument();
  const report = backup.reports[1];
  const [block] = report.blocks;
  const records = {
    backup,
    report,
    block,
    profile: backup.profile,
    snapshot: report.profileSnapshot,
    attachment: block.attachments[0],
    note: backup.notes[0],
  };
  Object.assign(records[type], changes);
  return backup;
}

test.each([
  ['an empty file', '', 'The file is empty'],
  ['a PDF', '%PDF-1.7', 'Choose the file that Backup to JSON created'],
  ['unrelated JSON', '{"name":"package"}', 'not created by Backup to JSON'],
  ['the marker under another key', '{"notes":"daily-journal-backup"}', 'not created by'],
  ['a truncated backup', VALID_TEXT.slice(0, -40), 'The file is incomplete'],
  [
    'truncation in an attachment',
    VALID_TEXT.slice(0, VALID_TEXT.indexOf('dataBase64') + 20),
    'incomplete',
  ],
  ['UTF-16', Buffer.from(VALID_TEXT, 'utf16le'), 'UTF-8'],
  ['big-endian UTF-16', Buffer.from(`\ufeff${VALID_TEXT}`, 'utf16le').swap16(), 'UTF-8'],
  ['Latin-1', Buffer.from(VALID_TEXT.replace('Ratna', 'Renée'), 'latin1'), 'not in UTF-8'],
  ['a newer version', changeRecord('backup', { schemaVersion: 2, reports: {} }), 'Update the app'],
  ['a textual version', changeRecord('backup', { schemaVersion: '1' }), '“schemaVersion”'],
  ['no profile', changeRecord('backup', { profile: null }), '“profile” is missing'],
  ['no notes array', changeRecord('backup', { notes: undefined }), '“notes” is missing'],
  [
    'a null report',
    changeRecord('backup', { reports: [null] }),
    'Report 1: This entry cannot be read',
  ],
  ['a blank name', changeRecord('profile', { fullName: ' ' }), 'Profile: “fullName”'],
  [
    'a numeric employee ID',
    VALID_TEXT.replace(/"(\d{18})"/, '$1'),
    'Profile: “employeeId” is saved as a number',
  ],
  [
    'a numeric ID in a snapshot',
    changeRecord('snapshot', { supervisorEmployeeId: 42 }),
    `${REPORT}: “profileSnapshot.supervisorEmployeeId” is saved as a number`,
  ],
  ['30 February', changeRecord('report', { date: '2026-02-30' }), 'Report 2 (2026-02-30): “date”'],
  [
    'a duplicate date',
    changeRecord('report', { date: '2026-03-02' }),
    'Report 2 (2026-03-02): The file has another report',
  ],
  [
    'a duplicate report id',
    changeRecord('report', { id: 'report-1' }),
    `${REPORT}: Its “id” appears twice`,
  ],
  [
    'a duplicate block id',
    changeRecord('block', { id: 'report-1-block-0' }),
    `${BLOCK}: Its “id” appears twice`,
  ],
  [
    'a duplicate note id',
    VALID_TEXT.replace(/"notes":\[(.*)\]/, '"notes":[$1,$1]'),
    'Note 2 (Staff meeting): Its “id”',
  ],
  [
    '21 blocks',
    changeRecord('report', { blocks: createBlockRecords('a', 21) }),
    `${REPORT}: It has more than 20 blocks`,
  ],
  [
    '11 attachments',
    changeRecord('block', { attachments: Array(11).fill(createAttachmentRecord('a')) }),
    `${BLOCK}: It has more than 10`,
  ],
  ['reversed times', changeRecord('block', { endTime: '07:00' }), `${BLOCK}: The end time`],
  ['an invalid time', changeRecord('block', { startTime: '25:00' }), `${BLOCK}: “startTime”`],
  [
    'a short description',
    changeRecord('block', { description: 'Mail' }),
    `${BLOCK}: The task description`,
  ],
  ['a negative quantity', changeRecord('block', { outputQty: -1 }), `${BLOCK}: “outputQty”`],
  [
    'an unknown note source',
    changeRecord('note', { source: 'fax' }),
    'Note 1 (Staff meeting): “source”',
  ],
  [
    'numeric attachment data',
    changeRecord('attachment', { dataBase64: 0 }),
    `${ATTACHMENT}: “dataBase64”`,
  ],
  [
    'a character outside Base64',
    changeRecord('attachment', { dataBase64: 'QU*DQUJD' }),
    CORRUPT_CAUSE,
  ],
  ['the URL-safe alphabet', changeRecord('attachment', { dataBase64: 'QU-_' }), CORRUPT_CAUSE],
  ['padding inside Base64', changeRecord('attachment', { dataBase64: 'QQ==QUJD' }), CORRUPT_CAUSE],
  [
    'an impossible Base64 length',
    changeRecord('attachment', { dataBase64: 'QUJDQ' }),
    CORRUPT_CAUSE,
  ],
  [
    'Base64 that lost a character',
    changeRecord('attachment', { dataBase64: 'QJDQUJD' }),
    CORRUPT_CAUSE,
  ],
  [
    'Base64 with a character blanked',
    changeRecord('attachment', { dataBase64: 'Q JDQUJD' }),
    CORRUPT_CAUSE,
  ],
  [
    'Base64 shorter than sizeBytes',
    changeRecord('attachment', { dataBase64: 'QUJD', sizeBytes: 6 }),
    CORRUPT_CAUSE,
  ],
])('refuses %s, names the cause and changes nothing', async (_, content, expectedCause) => {
  const environment = await createEnvironment();
  await restoreContent(environment, VALID_TEXT);
  const expectedData = await readStoredData(environment);

  const error = await restoreContent(environment, content).catch((reason) => reason);

  const localizer = createLocalizer('en');
  expect(localizer.getErrorMessage(error)).toBe('Not a valid backup file');
  expect(describeRestoreError(error, localizer)).toContain(expectedCause);
  expect(describeRestoreError(error, createLocalizer('id'))).not.toContain('undefined');
  expect(await readStoredData(environment)).toEqual(expectedData);
  expect(listFiles(environment, 'cache')).toEqual([]);
});

test('the first pass accepts a line-wrapped attachment of 15 MB and refuses one more byte', async () => {
  const environment = await createEnvironment();
  const createContent = (sizeBytes) => {
    const dataBase64 = Buffer.alloc(sizeBytes).toString('base64').replace(/.{64}/g, '$&\r\n');
    return changeRecord('attachment', { dataBase64 });
  };

  const backup = await openBackupContent(environment, createContent(MAX_ATTACHMENT_BYTES));
  const error = await openBackupContent(environment, createContent(MAX_ATTACHMENT_BYTES + 1)).catch(
    (reason) => reason,
  );

  expect(backup.counts.attachments).toBe(2);
  expect(describeRestoreError(error, createLocalizer('en'))).toBe(
    `${ATTACHMENT}: It is larger than 15 MB.`,
  );
});

test('a photo is refused without advice on text encoding', async () => {
  const photoBytes = await createPhotoJpeg({ width: 64, height: 48, seed: 1 });

  const error = await openBackupContent(await createEnvironment(), photoBytes).catch(
    (reason) => reason,
  );

  expect(describeRestoreError(error, createLocalizer('en'))).toBe(
    'This is another kind of file. Choose the file that Backup to JSON created.',
  );
});

test('any one character outside Base64 is detected in an attachment that states its size', async () => {
  const environment = await createEnvironment();
  const attachments = [4, 5, 6].flatMap((sizeBytes) => {
    const record = createAttachmentRecord(Buffer.alloc(sizeBytes, 0xfb), { sizeBytes });
    const dataLength = record.dataBase64.replaceAll('=', '').length;
    return [0, dataLength - 1].flatMap((index) =>
      Array.from('*-_ =é', (character) => ({
        ...record,
        dataBase64: [...record.dataBase64].with(index, character).join(''),
      })),
    );
  });
  const blocks = splitIntoChunks(attachments, 10).map((chunk, index) =>
    createBlockRecord(`block-${index}`, { attachments: chunk }),
  );

  const { added, omissions } = await restoreContent(
    environment,
    changeRecord('report', { blocks }),
    'replaceAllData',
    { confirmOmissions: async () => true },
  );

  expect([added.attachments, omissions.length]).toEqual([1, attachments.length]);
  expect(listFiles(environment, 'documents')).toHaveLength(1);
});
