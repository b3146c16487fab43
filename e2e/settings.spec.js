import { callDevControl, openApp } from './support/app';
import {
  answerDialog,
  chooseOption,
  getButton,
  getHeading,
  getTab,
  getText,
} from './support/controls';
import { pickHour } from './support/datePicker';
import { expect, test } from './support/fixtures';
import { TEST_TIME } from './support/reports';
import { allowWarnings } from '../testing/warnings';

test('the reminder needs permission, follows the working days and opens today', async ({
  page,
}) => {
  allowWarnings(/permission was denied/);
  const getSchedule = async () =>
    (await callDevControl(page, 'getReminderSchedule')).map(({ isoWeekday, hour }) => [
      isoWeekday,
      hour,
    ]);
  await openApp(page, { now: TEST_TIME, dataset: {}, query: { notifications: 'denied' } });
  await getTab(page, 'Profile').click();
  const reminderSwitch = page.getByRole('switch', { name: 'Daily reminder' });

  await reminderSwitch.click();
  await expect(page.getByRole('dialog')).toContainText('Notifications are off');
  await answerDialog(page, 'Open settings');
  await expect(reminderSwitch).not.toBeChecked();
  expect(await getSchedule()).toEqual([]);

  await callDevControl(page, 'setControl', 'notifications', null);
  await reminderSwitch.click();
  await getButton(page, 'Reminder time').click();
  await pickHour(page, 17);
  await getButton(page, 'Working days').click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await answerDialog(page, 'OK');
  await expect.poll(getSchedule).toEqual([2, 3, 4, 5, 6].map((isoWeekday) => [isoWeekday, 17]));

  await callDevControl(page, 'pressReminder');
  await expect(getText(page, 'Thursday, 15 October 2026')).toBeVisible();
  await getButton(page, 'Back').click();
  await reminderSwitch.click();
  await expect.poll(getSchedule).toEqual([]);
});

test.describe(() => {
  test.use({ locale: 'id-ID' });

  test('the language and the theme follow the device until they are overridden', async ({
    page,
  }) => {
    await openApp(page, { now: TEST_TIME, dataset: { reports: [{ date: '2026-10-14' }] } });
    await expect(getButton(page, /^Rab, 14 Okt 2026/)).toContainText('1 kegiatan · 1 jam');
    await getTab(page, 'Catatan').click();
    await getButton(page, 'Rekam catatan suara').click();
    await getButton(page, 'Rekam').click();
    await expect(getText(page, /^The team/).first()).toBeVisible();
    expect(await callDevControl(page, 'getSpeechRequests')).toMatchObject([{ locale: 'id-ID' }]);
    await getButton(page, 'Berhenti').click();
    await getButton(page, 'Simpan').click();

    await getTab(page, 'Profil').click();
    await chooseOption(page, 'Bahasa', 'English');
    await chooseOption(page, 'Theme', 'Dark');
    await expect(getButton(page, 'Theme')).toContainText('Dark');
    await page.reload();

    await expect(getHeading(page, 'History')).toHaveCSS('color', 'rgb(232, 232, 232)');
  });
});
