import { seedDataset } from '../../../dev/sampleData/seedDataset';
import {
  exportBackup,
  openBackupContent,
  readStoredData,
  restoreContent,
} from '../../../testing/backupOperations';
import { manageEnvironments } from '../../../testing/manageEnvironments';
import { getPeriod } from '../../domain/periods';
import { createLocalizer } from '../../i18n/localizer';
import { describeReplacementQuestion } from '../../i18n/restoreQuestions';

const createEnvironment = manageEnvironments();

const JANUARY = getPeriod('month', '2026-01-15');

async function createPhone() {
  const phone = await createEnvironment();
  await seedDataset(phone.services, {
    categories: [{ id: 'teaching', name: 'Teaching' }],
    reports: ['2025-12-31', '2026-01-01', '2026-01-31', '2026-02-01'].map((date) => ({
      date,
      blocks: [{ categoryId: 'teaching', pdfFileNames: [`${date}.pdf`] }],
    })),
    absences: [
      { startDate: '2025-12-29', endDate: '2026-01-02', remark: 'Overlapping' },
      { startDate: '2026-02-02', endDate: '2026-02-03' },
    ],
    notes: [
      { title: 'Last minute', createdAt: new Date(2026, 0, 31, 23, 59).toISOString() },
      { title: 'February', createdAt: new Date(2026, 1, 1).toISOString() },
    ],
  });
  return phone;
}

test('the selectable periods are the years and months that have reports', async () => {
  const { periods, attachmentBytes } = await (
    await createPhone()
  ).services.backupService.prepareBackup();

  expect(periods.map(({ period }) => createLocalizer('en').formatPeriod(period))).toEqual([
    '2026',
    'February 2026',
    'January 2026',
    '2025',
    'December 2025',
  ]);
  expect(periods[0].attachmentBytes + periods[3].attachmentBytes).toBe(attachmentBytes);
});

test('a backup of one month states it, and holds only that month’s records', async () => {
  const { text, fileName } = await exportBackup(await createPhone(), { period: JANUARY });

  expect(fileName).toBe('Dayfolio-backup-2026-10-14-1200-only-2026-01.json');
  expect(JSON.parse(text)).toMatchObject({
    period: { type: 'month', startDate: '2026-01-01', endDate: '2026-01-31' },
    categories: [{ name: 'Teaching' }],
    reports: [{ date: '2026-01-01' }, { date: '2026-01-31' }],
    absences: [{ remark: 'Overlapping' }],
    notes: [{ title: 'Last minute' }],
  });
});

test('merging the backups of all years rebuilds the phone’s data', async () => {
  const [phone, otherPhone] = [await createPhone(), await createEnvironment({ profile: null })];

  for (const date of ['2025-01-01', '2026-01-01']) {
    const { text } = await exportBackup(phone, { period: getPeriod('year', date) });
    await restoreContent(otherPhone, text, 'mergeBackup');
  }

  expect(await readStoredData(otherPhone)).toEqual(await readStoredData(phone));
});

test('Replace all names the records outside the backup’s period', async () => {
  const phone = await createPhone();
  const backup = await openBackupContent(
    phone,
    (await exportBackup(phone, { period: JANUARY })).text,
  );

  const counts = await phone.services.restoreService.countReplacedRecords(backup.period);

  expect(describeReplacementQuestion(backup, counts, createLocalizer('en')).message).toMatch(
    /deletes 1 category, 4 reports, 4 attachments, 2 absences and 2 notes.*only January 2026.*not bring back 2 reports, 2 attachments, 1 absence and 1 note/s,
  );
});
