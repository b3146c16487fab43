import { callDevControl, openApp, terminateAndRelaunch } from './support/app';
import { answerDialog, fillFields, getButton, getTab, getText } from './support/controls';
import { expect, test } from './support/fixtures';
import { getReportRows, TEST_TIME } from './support/reports';
import { IDLE_DELAY_MS } from '../src/services/backup/automatic/backupScheduler';
import { allowWarnings } from '../testing/warnings';
import { CLOCK_TEST } from './support/tags';

const DATASET = { reports: [{ date: '2026-10-14', blocks: [{ photoCount: 1 }] }] };

async function chooseFolder(page) {
  await getButton(page, 'Choose folder').click();
  await expect(getButton(page, 'Back up now')).toBeEnabled();
}

async function addNote(page, title) {
  await getTab(page, 'Notes').click();
  await getButton(page, 'New typed note').click();
  await fillFields(page, { Title: title });
  await getButton(page, 'Save').click();
  await getTab(page, 'History').click();
}

const setVisibility = (page, visibilityState) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);

test(
  'changes are backed up without being asked, and survive a reinstall',
  CLOCK_TEST,
  async ({ page }) => {
    allowWarnings(/no directory is accessible/);
    await openApp(page, { now: TEST_TIME, dataset: DATASET });
    await chooseFolder(page);
    await getButton(page, 'Back').click();

    await callDevControl(page, 'setControl', 'backupDirectory', 'revoked');
    await addNote(page, 'Written while revoked');
    await page.clock.fastForward(IDLE_DELAY_MS);
    await expect(getText(page, /^The folder was deleted/)).toBeVisible();
    await chooseFolder(page);
    await getButton(page, 'Back').click();
    await expect(getText(page, 'Automatic backup failed')).toBeHidden();

    await addNote(page, 'Written before leaving');
    // Android stops timers in the background.
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
    await setVisibility(page, 'hidden');
    await expect
      .poll(() => callDevControl(page, 'listBackupFiles'))
      .not.toContainEqual(expect.stringMatching(/-1\.json$/));
    await page.clock.resume();

    await openApp(page, { query: 'install=fresh' });
    await getButton(page, 'Restore from folder').click();
    await getText(page, 'Newest').click();
    await getButton(page, 'Replace all').click();
    await answerDialog(page, 'Replace');
    await getButton(page, 'Done').click();
    await terminateAndRelaunch(page);
    await getTab(page, 'Notes').click();
    await expect(getButton(page, /^Written/)).toHaveCount(2);
    await getTab(page, 'History').click();
    await getReportRows(page).click();
    await expect(getButton(page, 'IMG_0001.jpg').locator('img')).toHaveJSProperty(
      'naturalWidth',
      800,
    );
  },
);

test(
  'without a persistent permission, the user chooses the folder again and finds earlier backups',
  CLOCK_TEST,
  async ({ page }) => {
    const query = { backupDirectory: 'unsupported' };
    await openApp(page, { now: '2026-10-21T09:00', dataset: DATASET, query });
    await expect(
      getText(page, 'Your changes since 14 Oct 2026 are not in any backup.'),
    ).toBeVisible();
    await chooseFolder(page);
    await expect(getText(page, /only until the app closes/)).toBeVisible();

    await openApp(page, { query: { ...query, install: 'fresh' } });
    await fillFields(page, { 'Full name': 'Agus Salim', 'Employee ID': '42' });
    await getButton(page, 'Save').click();
    await getTab(page, 'Profile').click();
    await getButton(page, 'Automatic backup').click();
    await chooseFolder(page);
    await expect(getText(page, 'This folder has an earlier backup')).toBeVisible();
    await getButton(page, 'Restore from folder').click();
    await expect(getButton(page, /^21 Oct 2026/)).toHaveCount(2);

    await terminateAndRelaunch(page);
    await getTab(page, 'Profile').click();
    await getButton(page, 'Automatic backup').click();
    await expect(getText(page, 'Paused until you choose the folder again')).toBeVisible();
  },
);
