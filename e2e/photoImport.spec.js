import { listStoredFiles, openApp, terminateAndRelaunch } from './support/app';
import {
  answerDialog,
  fillFields,
  getButton,
  getField,
  getHeading,
  getRadio,
  getText,
} from './support/controls';
import { pickDate } from './support/datePicker';
import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { getBlockCards, getReportRows } from './support/reports';
import { createDatedPhoto } from '../testing/fixtures/datedPhotos';

const MAX_TAP_COUNT = 30;
/** A Saturday. */
const CURRENT_TIME = '2026-10-17T10:00+07:00';
const LESSONS = [
  { startTime: '07:10', endTime: '08:40', photoTime: '07:52' },
  { startTime: '09:00', endTime: '10:30', photoTime: '10:21' },
  { startTime: '13:00', endTime: '14:30', photoTime: '13:04' },
];

test.use({ timezoneId: 'Asia/Jakarta' });

const addPhotos = (page, photos) => chooseFiles(page, getButton(page, 'Add from photos'), photos);
const getProposals = (page) => page.getByTestId('review-block');

async function expectFieldValues(page, label, expectedValues) {
  const readValues = () =>
    getField(page, label).evaluateAll((fields) => fields.map(({ value }) => value));
  await expect.poll(readValues).toEqual(expectedValues);
}

test('a forgotten week of 15 blocks takes at most 30 taps, and picking it again adds nothing', async ({
  page,
}) => {
  const reports = [5, 6, 7, 8, 9].map((day) => ({
    date: `2026-10-0${day}`,
    blocks: LESSONS.map(({ startTime, endTime }, index) => ({
      startTime,
      endTime,
      description: `Teach class ${day}${'ABC'[index]}`,
      categoryId: index === 0 ? 'archived' : 'current',
    })),
  }));
  const photos = await Promise.all(
    [12, 13, 14, 15, 16].flatMap((day) =>
      LESSONS.map(({ photoTime }, index) =>
        createDatedPhoto(`${day}-${index}.jpg`, `2026-10-${day} ${photoTime}`),
      ),
    ),
  );
  const categories = [
    { id: 'current', name: 'Teaching' },
    { id: 'archived', name: 'Last term', isArchived: true },
  ];
  await openApp(page, { now: CURRENT_TIME, dataset: { reports, categories } });
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });

  await addPhotos(page, photos);
  await expect(getButton(page, 'Details')).toHaveText(
    Array(5)
      .fill([/^Details/, /^Teaching/, /^Teaching/])
      .flat(),
  );
  await getButton(page, 'Save').click();
  await expect(getText(page, '15 blocks and 15 photos added')).toBeVisible();

  // The system's photo picker takes one tap per photo and one to confirm.
  const tapCount = (await page.evaluate(() => window.tapCount)) + photos.length + 1;
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await getButton(page, /^Thu, 15 Oct 2026/).click();
  await expect(getBlockCards(page)).toHaveText([
    /^07:10–08:40.*8A/,
    /^09:00–10:30.*8B/,
    /^13:00–14:30.*8C/,
  ]);
  await expect(getButton(page, /^15-\d\.jpg$/)).toHaveCount(3);
  await getButton(page, 'Back').click();

  await addPhotos(page, photos);
  await expect(getText(page, /^15 photos were skipped/)).toBeVisible();
  await chooseFiles(page, getButton(page, 'Choose photos'), []);
  await expect(getHeading(page, 'History')).toBeVisible();
  expect(await listStoredFiles(page, 'documents/attachments')).toHaveLength(15);
});

test('a review dates its photos, survives termination, reopens a Final report and is undone', async ({
  page,
}) => {
  const finalReport = {
    date: '2026-10-14',
    status: 'final',
    blocks: [{ description: 'Staff meeting' }],
  };
  await openApp(page, {
    now: CURRENT_TIME,
    dataset: {
      reports: [finalReport],
      absences: [{ startDate: '2026-10-14', endDate: '2026-10-15' }],
    },
  });
  const photos = await Promise.all(
    [
      ['meeting.jpg', '2026-10-14 08:20'],
      ['plain.jpg', '2026-10-15 06:30'],
      ['offset.jpg', '2026-10-15 06:30', '-11:00'],
      ['Screenshot_20261016-140512.png'],
      ['IMG-20261016-WA0003.jpg'],
      ['undated.jpg'],
      ['zero.jpg', '0000-00-00 00:00'],
      ['future.jpg', '2026-10-18 08:00'],
    ].map((parameters) => createDatedPhoto(...parameters)),
  );

  await addPhotos(page, photos);

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Needs a date',
    /14 October/,
    /15 October/,
    /16 October/,
  ]);
  await expect(getButton(page, /^(plain|offset)\.jpg/)).toHaveText(['06:30', '06:30']);
  await expect(getText(page, /^This day is recorded as Sick/)).toHaveCount(1);
  await expectFieldValues(page, 'Start time', ['06:30', '14:00', '']);
  await expect(page.getByTestId('review-total')).toHaveText('5 photos3 new blocks');

  await getButton(page, 'IMG-20261016-WA0003.jpg').click();
  await getRadio(page, '14:00–14:30').click();
  await getButton(page, 'future.jpg').click();
  await answerDialog(page, 'Leave out');
  await getButton(page, 'Choose date').click();
  await pickDate(page, '2026-10-13');
  await expect(getHeading(page, 'Tuesday, 13 October 2026')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Enter a start time')).toBeInViewport();
  await getButton(getProposals(page).first(), 'Staff meeting').click();
  await fillFields(getProposals(page).nth(2), {
    'End time': '9',
    'Task description': 'Field visit',
  });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeInViewport();
  await getField(page, 'Task description').last().fill('Online course');

  await terminateAndRelaunch(page);

  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('The report for 14 Oct is Final');
  await answerDialog(page, 'Reopen');
  await expect(getText(page, '3 blocks and 7 photos added')).toBeVisible();
  await expect(getReportRows(page)).toHaveText([
    /Online course/,
    /Field visit.*2 h 30 m/,
    /^Wed.*Draft/,
    /^Tue.*Staff meeting/,
  ]);

  await getButton(page, 'Undo').click();
  await expectFieldValues(page, 'Task description', [
    'Staff meeting',
    'Field visit',
    'Online course',
  ]);
  await expect(getButton(page, /\.(jpg|png)$/).locator('img')).toHaveCount(8);
  await getButton(page, 'Back').click();
  await answerDialog(page, 'Discard');
  await expect(getReportRows(page)).toHaveText([/^Wed.*Final/]);
  await expect.poll(() => listStoredFiles(page)).toEqual([]);
});
