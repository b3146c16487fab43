import { createReportWithBlocks } from '../../testing/fixtures/records';
import { setUpEnvironment } from '../../testing/setUpEnvironment';
import { createLocalizer } from '../i18n/localizer';

// It is 12:00 on Wednesday, 14 October 2026.
const getEnvironment = setUpEnvironment({
  overrideAdapters: () => ({
    notificationClient: { replaceSchedule: jest.fn(), addPressListener: jest.fn() },
  }),
});

let services;
let notificationClient;
beforeEach(async () => {
  ({ services } = getEnvironment());
  ({ notificationClient } = services.adapters);
  await services.settingsService.updateSettings({ reminderEnabled: true, reminderTime: '16:30' });
});

async function updateSchedule(language = 'en') {
  await services.reminderService.updateSchedule(createLocalizer(language));
  return notificationClient.replaceSchedule.mock.lastCall[0].reminders;
}

const listNextDates = async () => (await updateSchedule()).slice(0, 2).map(({ date }) => date);
const saveLeave = (startDate, endDate) =>
  services.absenceService.saveAbsence({ kind: 'leave', startDate, endDate, remark: '' });

test('schedules each working day of the next twelve weeks, at the local time', async () => {
  const reminders = await updateSchedule();

  expect(reminders).toHaveLength(60);
  expect(reminders.at(-1)).toMatchObject({
    date: '2027-01-05',
    triggerTimeMs: new Date(2027, 0, 5, 16, 30).getTime(),
    body: expect.stringContaining('Tue, 5 Jan'),
  });
});

test('today has a reminder with an empty report, and none once it has blocks', async () => {
  await services.reportService.findOrCreateReport('2026-10-14');
  expect(await listNextDates()).toEqual(['2026-10-14', '2026-10-15']);

  await createReportWithBlocks(services, '2026-10-14');
  expect(await listNextDates()).toEqual(['2026-10-15', '2026-10-16']);
});

test.each([
  ['2026-10-15', ['2026-10-16', '2026-10-19']],
  ['2027-10-14', ['2027-10-15', '2027-10-18']],
])('an absence from today until %s defers the reminders', async (endDate, expectedDates) => {
  await saveLeave('2026-10-14', endDate);
  expect(await listNextDates()).toEqual(expectedDates);
});

test('a time that has passed is not scheduled', async () => {
  getEnvironment().clock.now = new Date(2026, 9, 14, 16, 30);
  expect(await listNextDates()).toEqual(['2026-10-15', '2026-10-16']);
});

test.each([{ reminderEnabled: false }, { workingDays: [] }])(
  'the first update clears the schedule of an earlier process with %j',
  async (settings) => {
    await services.settingsService.updateSettings(settings);
    expect(await updateSchedule()).toEqual([]);
  },
);

test('an unchanged schedule is not replaced again, unless the last replacement failed', async () => {
  await updateSchedule();
  await updateSchedule();
  expect(notificationClient.replaceSchedule).toHaveBeenCalledTimes(1);

  notificationClient.replaceSchedule.mockRejectedValueOnce(new Error('scheduling failed'));
  await expect(updateSchedule('id')).rejects.toThrow('scheduling failed');
  expect((await updateSchedule())[0].title).toBe('Time for your daily report');
});

test.each([
  ['2026-10-12', '2026-10-12'],
  ['2026-10-14', '2026-10-13'],
  [undefined, '2026-10-13'],
])('after Monday midnight, a press with the date %s opens %s', (date, expectedDate) => {
  getEnvironment().clock.now = new Date(2026, 9, 13, 0, 10);
  const listener = jest.fn();
  services.reminderService.addPressListener(listener);

  notificationClient.addPressListener.mock.lastCall[0]({ date });

  expect(listener.mock.calls).toEqual([[expectedDate]]);
});
