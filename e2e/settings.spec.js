import { format } from 'date-fns/format';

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
import { addBlock, TEST_TIME } from './support/reports';
import { allowWarnings } from '../testing/warnings';

test('the reminder needs permission, follows the settings and the data, and opens its day', async ({
  page,
}) => {
  allowWarnings(/permission was denied/);
  const getSchedule = async () =>
    (await callDevControl(page, 'getReminderSchedule'))
      .slice(0, 4)
      .map(({ triggerTimeMs }) => format(triggerTimeMs, 'EEE d H'));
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
  await expect.poll(getSchedule).toEqual(['Thu 15 17', 'Fri 16 17', 'Sat 17 17', 'Tue 20 17']);

  await callDevControl(page, 'pressReminder', '2026-10-14');
  await expect(getText(page, 'Wednesday, 14 October 2026')).toBeVisible();
  await getButton(page, 'Next day').click();
  await expect(getText(page, 'Thursday, 15 October 2026')).toBeVisible();
  await addBlock(page, '8', '9');
  await expect.poll(getSchedule).toEqual(['Fri 16 17', 'Sat 17 17', 'Tue 20 17', 'Wed 21 17']);

  await callDevControl(page, 'setControl', 'notifications', 'denied');
  await getButton(page, 'Back').click();
  await expect(getText(page, /^Cannot remind you: notifications are off/)).toBeVisible();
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
