import { cpSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { seedDataset } from '../../../../dev/sampleData/seedDataset';
import {
  addBlock,
  advanceDays,
  backUpNextDay,
  enableBackup,
  getDirectoryControls,
  listBackupPaths,
  openSnapshot,
  restoreSnapshot,
  runBackup,
} from '../../../../testing/automaticBackups';
import { openBackupContent, readStoredData } from '../../../../testing/backupOperations';
import { createPhotoJpeg } from '../../../../testing/fixtures/photos';
import { manageEnvironments } from '../../../../testing/manageEnvironments';
import { allowWarnings } from '../../../../testing/warnings';

const createEnvironment = manageEnvironments();

/** Returns a phone with a snapshot of two days, and its `previousData` of the first. */
async function createBackedUpPhone() {
  const phone = await createEnvironment();
  await addBlock(phone);
  await enableBackup(phone);
  const previousData = await readStoredData(phone);
  await backUpNextDay(phone);
  return { phone, previousData };
}

test.each([
  ['under another name', 'Cadangan 100% #1', 'Cadangan 100% #1'],
  ['as an archive tool unpacks it', 'Download/dayfolio (1)/Dayfolio-backup', 'Download'],
])('a copy without hidden files restores on another phone %s', async (_, copyPath, pickedPath) => {
  const { phone } = await createBackedUpPhone();
  const otherPhone = await createEnvironment({ profile: null });
  cpSync(dirname(listBackupPaths(phone, /json$/)[0]), join(otherPhone.rootDirectory, copyPath), {
    recursive: true,
    filter: (path) => !path.endsWith('.nomedia'),
  });
  Object.assign(getDirectoryControls(otherPhone), {
    pickedPath: join(otherPhone.rootDirectory, pickedPath),
    canKeepPermission: false,
  });

  await restoreSnapshot(otherPhone, otherPhone);

  expect(await readStoredData(otherPhone)).toEqual(await readStoredData(phone));
});

test.each([0, 700])(
  'a newest snapshot of %i bytes is named, and the previous one restores',
  async (sizeBytes) => {
    allowWarnings(/is damaged/);
    const { phone, previousData } = await createBackedUpPhone();
    const [previousPath, newestPath] = listBackupPaths(phone, /json$/);
    truncateSync(newestPath, sizeBytes);

    const backup = await openSnapshot(phone);
    await phone.services.restoreService.replaceAllData(backup);

    expect(backup.damagedSnapshots).toMatchObject([{ dateTime: '2026-10-15T12:00' }]);
    expect(await readStoredData(phone)).toEqual(previousData);
    truncateSync(previousPath, sizeBytes);
    await expect(openSnapshot(phone)).rejects.toHaveProperty('details.reason', 'snapshotsDamaged');
  },
);

test('Merge of yesterday’s snapshot returns a deleted report with its photos', async () => {
  const phone = await createEnvironment();
  const reports = ['13', '14'].map((id) => ({
    id,
    date: `2026-10-${id}`,
    blocks: [{ photoCount: 2 }],
  }));
  await seedDataset(
    phone.services,
    { reports },
    {
      createPhotoBytes: ({ seed }) => createPhotoJpeg({ width: 64, height: 48, seed }),
    },
  );
  await enableBackup(phone);
  const expectedData = await readStoredData(phone);
  advanceDays(phone, 1);
  await phone.services.reportService.deleteReport('14');
  await runBackup(phone);

  const backup = await openSnapshot(phone, { snapshotIndex: 1 });
  const { added } = await phone.services.restoreService.mergeBackup(backup);

  expect(added).toMatchObject({ reports: 1, attachments: 2 });
  expect(await readStoredData(phone)).toEqual(expectedData);
});

test.each([
  ['a missing file', 'attachmentMissing', (path) => rmSync(path)],
  [
    'altered bytes',
    'attachmentCorrupt',
    (path) => writeFileSync(path, readFileSync(path).reverse()),
  ],
  [
    'a read error',
    'attachmentCorrupt',
    (_, { backupDirectory }) =>
      jest.spyOn(backupDirectory, 'readBytes').mockRejectedValueOnce(new Error('EIO')),
  ],
])('the rest of a snapshot restores after the user accepts %s', async (_, reason, damageFile) => {
  const { phone } = await createBackedUpPhone();
  damageFile(
    listBackupPaths(phone, /pdf$/).find((path) => readFileSync(path).includes('10-14')),
    phone.adapters,
  );

  const result = await phone.services.restoreService.replaceAllData(await openSnapshot(phone), {
    confirmOmissions: async () => true,
  });

  expect(result).toMatchObject({
    added: { reports: 2, attachments: 1 },
    omissions: [{ reason, record: { date: '2026-10-14', fileName: '2026-10-14.pdf' } }],
  });
  expect((await readStoredData(phone)).orphanedFiles).toEqual([]);
});

test('losing the directory during a restore is not reported as damage, and changes nothing', async () => {
  const { phone } = await createBackedUpPhone();
  const expectedData = await readStoredData(phone);
  const backup = await openSnapshot(phone, { snapshotIndex: 1 });
  getDirectoryControls(phone).hasPermission = false;

  await expect(
    phone.services.restoreService.replaceAllData(backup, { confirmOmissions: async () => true }),
  ).rejects.toHaveProperty('code', 'DIRECTORY_UNAVAILABLE');
  expect(await readStoredData(phone)).toEqual(expectedData);
});

test('a snapshot that is picked as a file restores its records without attachments', async () => {
  const { phone } = await createBackedUpPhone();
  const backup = await openBackupContent(phone, readFileSync(listBackupPaths(phone, /json$/)[1]));

  const { added } = await phone.services.restoreService.replaceAllData(backup, {
    confirmOmissions: async ({ length }) => length === 2,
  });

  expect(backup.lacksFiles).toBe(true);
  expect(added).toMatchObject({ reports: 2, blocks: 2, attachments: 0 });
});
