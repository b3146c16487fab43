import { RECORD_TYPES, VALUE_TYPES } from './recordTypes';
import { seedDataset } from '../../../dev/sampleData/seedDataset';
import { exportBackup, readStoredData, restoreContent } from '../../../testing/backupOperations';
import {
  createBackupDocument,
  createBlockRecord,
  createReportRecord,
} from '../../../testing/fixtures/backups';
import { createReportWithBlocks, TEST_PROFILE } from '../../../testing/fixtures/records';
import { manageEnvironments } from '../../../testing/manageEnvironments';
import { LOCAL_TABLES } from '../changeService';

const createEnvironment = manageEnvironments();

test('every table is either backed up or explicitly excluded', async () => {
  const environment = await createEnvironment();
  await environment.closeDatabase();
  const driver = await environment.adapters.openDatabase();
  const tables = await driver.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  );

  expect(tables.map(({ name }) => name)).toEqual(
    ['profile', ...Object.keys({ ...RECORD_TYPES, ...VALUE_TYPES }), ...LOCAL_TABLES].sort(),
  );
});

test('categories, absences and every added field survive backup and Replace all', async () => {
  const [phone, otherPhone] = [await createEnvironment(), await createEnvironment()];
  await seedDataset(phone.services, {
    profile: { ...TEST_PROFILE, rank: 'III/b', idLabel: 'NIK' },
    reportFormat: { title: 'Activity log' },
    categories: [{ id: 'c', name: 'Teaching', targetQty: 1.5, targetUnit: 'JP', isArchived: true }],
    absences: [{ kind: 'leave', startDate: '2026-10-01', endDate: '2027-01-01', remark: 'Hajj' }],
    reports: [{ date: '2026-09-30', blocks: [{ categoryId: 'c', pdfFileNames: ['a.pdf'] }] }],
  });
  const { attachmentRepository } = phone.services.database;
  const [id] = await attachmentRepository.listIds();
  await attachmentRepository.updateRecord({ id, isFullPage: true, captureDate: '2026-09-29' });

  await restoreContent(otherPhone, (await exportBackup(phone)).text);

  expect(await readStoredData(otherPhone)).toEqual(await readStoredData(phone));
});

test('text after a NUL character is kept, whether pasted or restored, and the next backup restores', async () => {
  const environment = await createEnvironment();
  const blocks = [createBlockRecord('a', { description: 'Re\0stored text' })];
  await restoreContent(
    environment,
    createBackupDocument({
      reports: [createReportRecord('r', '2026-03-02', { blocks })],
      notes: [],
    }),
  );
  await createReportWithBlocks(environment.services, '2026-03-02', [
    { description: 'Pa\0sted text' },
  ]);
  await environment.services.noteService.saveNote({ body: '\0Note text', source: 'typed' });

  await restoreContent(environment, (await exportBackup(environment)).text);

  expect(await readStoredData(environment)).toMatchObject({
    reports: [{ blocks: [{ description: 'Restored text' }, { description: 'Pasted text' }] }],
    notes: [{ title: 'Note text', body: 'Note text' }],
  });
});
