import { callDevControl, openApp, terminateAndRelaunch } from './support/app';
import { answerDialog, fillFields, getButton, getField, getTab, getText } from './support/controls';
import { expect, test } from './support/fixtures';
import { CLOCK_TEST } from './support/tags';
import { DICTATED_SENTENCES } from '../dev/adapters/dictationScript';

async function pressRecordInNotes(page) {
  await getTab(page, 'Notes').click();
  await getButton(page, 'Record voice note').click();
  await getButton(page, 'Record').click();
}

async function startRecording(page, query) {
  await openApp(page, { query, dataset: {} });
  await pressRecordInNotes(page);
}

test('a typed note survives termination, and is saved and found', async ({ page }) => {
  await openApp(page, { dataset: {} });
  await getTab(page, 'Notes').click();
  await expect(getText(page, 'No notes yet')).toBeVisible();
  await getButton(page, 'New typed note').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a title or some text');

  await fillFields(page, { Title: 'Réunion', Body: '95% done' });
  await terminateAndRelaunch(page);
  await expect(getField(page, 'Body')).toHaveValue('95% done');
  await getButton(page, 'Save').click();

  await page.getByRole('searchbox').fill('9_%');
  await expect(getText(page, 'No notes found')).toBeVisible();
  await page.getByRole('searchbox').fill('REUNION');
  await expect(getButton(page, /^Réunion/)).toContainText('Typed');
});

test('acceptance check 9: a denied microphone shows an explanation and a settings link', async ({
  page,
}) => {
  await startRecording(page, { microphone: 'denied' });

  await expect(getText(page, /needs the microphone/)).toBeVisible();
  await getButton(page, 'Open settings').click();

  await expect
    .poll(() => callDevControl(page, 'getDeviceRequests'))
    .toContainEqual({ method: 'openSystemSettings' });
});

test('dictated text appears live and is saved as a voice note', async ({ page }) => {
  const getLastDeviceRequest = async () => (await callDevControl(page, 'getDeviceRequests')).at(-1);
  await startRecording(page);

  await expect(getText(page, /^The team meeting started at nine\. We/)).toBeVisible();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  expect(await getLastDeviceRequest()).toEqual({ method: 'setKeepAwake', isEnabled: true });
  await expect(getText(page, DICTATED_SENTENCES.at(-1))).toBeVisible();
  await getButton(page, 'Stop').click();

  await expect(getField(page, 'Body')).toHaveValue(DICTATED_SENTENCES.join(' '));
  expect(await getLastDeviceRequest()).toEqual({ method: 'setKeepAwake', isEnabled: false });
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^The team meeting/)).toContainText('Voice');
});

test('without a model, dictation needs a consent that Profile can withdraw', async ({ page }) => {
  const consentSwitch = page.getByRole('switch', { name: 'Online speech recognition' });
  await startRecording(page, { speech: 'no-model' });
  await answerDialog(page, 'Not now');
  await expect(getText(page, 'Nothing was recorded')).toBeVisible();
  expect(await callDevControl(page, 'getSpeechRequests')).toEqual([]);

  await getButton(page, 'Record').click();
  await answerDialog(page, 'Allow');
  await expect(getText(page, /^The/).first()).toBeVisible();
  await getButton(page, 'Stop').click();
  await getButton(page, 'Save').click();

  await getTab(page, 'Profile').click();
  await expect(consentSwitch).toBeChecked();
  await consentSwitch.click();
  await expect(consentSwitch).not.toBeChecked();
  await pressRecordInNotes(page);
  await expect(page.getByRole('dialog')).toContainText('Allow online speech recognition?');
  expect(await callDevControl(page, 'getSpeechRequests')).toEqual([
    { locale: 'en-US', isOnDevice: false },
  ]);
});

test('recognizer failures show their messages, and going back keeps the text', async ({ page }) => {
  await startRecording(page, { speech: 'unavailable' });
  await expect(getText(page, 'Speech recognition not available on this device')).toBeVisible();

  await callDevControl(page, 'setControl', 'speech', 'network-error');
  await getButton(page, 'Record').click();
  await answerDialog(page, 'Allow');
  await expect(getText(page, 'Speech recognition needs a connection on this device')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getField(page, 'Body')).toHaveValue(DICTATED_SENTENCES[0]);
});

test('dictated text survives the background and termination', async ({ page }) => {
  await startRecording(page);
  await expect(getText(page, /^The team/).first()).toBeVisible();

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(getText(page, 'Recording was interrupted')).toBeVisible();
  await terminateAndRelaunch(page);

  await expect(getField(page, 'Body')).toHaveValue(/^The team/);
});

test(
  'the second tap of a double tap on Record does not press Stop',
  CLOCK_TEST,
  async ({ page }) => {
    await openApp(page, { now: '2026-10-15T16:00', dataset: {} });
    await getTab(page, 'Notes').click();
    await getButton(page, 'Record voice note').click();
    await getButton(page, 'Record').hover();
    await page.clock.pauseAt('2026-10-15T17:00');

    for (let tapIndex = 0; tapIndex < 2; tapIndex += 1) {
      await page.mouse.down();
      await page.mouse.up();
      await expect(getButton(page, 'Stop')).toBeVisible();
    }
    await page.clock.resume();

    await expect(page.getByText('The team meeting started at nine.')).toBeVisible();
  },
);
