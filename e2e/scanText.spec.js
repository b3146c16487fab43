import { callDevControl, listStoredFiles, openApp, terminateAndRelaunch } from './support/app';
import { getButton, getField, getTab } from './support/controls';
import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { encryptPdf } from '../testing/fixtures/encryptPdf';
import { createChatPage } from '../testing/fixtures/samplePages';
import {
  createFormPdf,
  createPageJpeg,
  createScreenshotPng,
  createTextPdf,
} from '../testing/fixtures/scanDocuments';
import { layOutColumn } from '../testing/fixtures/textLayouts';
import { allowWarnings } from '../testing/warnings';

const MINUTES = [
  'Staff meeting minutes',
  'The committee approved the annual budget for the school library and agreed to review the training schedule in March.',
];
const MINUTES_TEXT = MINUTES.join('\n\n');
const RECOGNITION_URL = /\/dev-api\/.*recogni/i;

const createPage = (texts, fontSize = 12) => ({
  height: 260,
  blocks: layOutColumn(texts, { y: 80, width: 320, fontSize, gap: 2 * fontSize }),
});
const getPageText = (pageNumber) =>
  `Budget review and training schedule for district ${pageNumber}`;
const createNumberedPdf = (length) =>
  createTextPdf(Array.from({ length }, (_, index) => createPage([getPageText(index + 1)], 8)));

async function openScanText(page) {
  await openApp(page, { dataset: {} });
  await getTab(page, 'Notes').click();
  await getButton(page, 'Scan text').click();
}

async function chooseImage(page, texts, jpegOptions) {
  const buffer = await createPageJpeg(createPage(texts), jpegOptions);
  const file = { name: 'minutes.jpg', mimeType: 'image/jpeg', buffer };
  await chooseFiles(page, getButton(page, 'Choose image'), file);
}

function choosePdf(page, buffer) {
  const file = { name: 'budget.pdf', mimeType: 'application/pdf', buffer };
  return chooseFiles(page, getButton(page, 'Choose PDF'), file);
}

function expectRecognizedText(page, expectedText) {
  return expect(getField(page, 'Recognized text')).toHaveValue(expectedText, { timeout: 60000 });
}

const expectEmptyCache = (page) => expect.poll(() => listStoredFiles(page, 'cache')).toEqual([]);

test('acceptance check 8: an image is scanned offline and saved as a note with source scan', async ({
  page,
  externalUrls,
}) => {
  await openScanText(page);
  await chooseImage(page, MINUTES, { isStoredSideways: true });
  await expectRecognizedText(page, MINUTES_TEXT);

  await getButton(page, 'Save as note').click();
  await expect(page.getByRole('button', { name: MINUTES[0] })).toContainText('Scan ·');
  await expectEmptyCache(page);
  expect(externalUrls).toEqual([]);
});

test('a PDF range is validated and scanned, and a failed page is named', async ({ page }) => {
  allowWarnings(/^Scanning pageNumber 11/);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openScanText(page);
  await choosePdf(page, await createNumberedPdf(13));
  await expect(getField(page, 'Last page')).toHaveValue('10');
  await getField(page, 'Last page').fill('13');
  await getButton(page, 'Scan').click();
  await expect(page.getByRole('alert')).toContainText('At most 10 pages per scan');

  await page.route(RECOGNITION_URL, (route) => route.fulfill({ body: 'not JSON' }), { times: 1 });
  await getField(page, 'First page').fill(' 11 ');
  await getButton(page, 'Scan').click();
  const expectedText = [12, 13].map(getPageText).join('\n\n');
  await expectRecognizedText(page, expectedText);
  await expect(page.getByText('Page 11 could not be scanned')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Copy').click();
  await expect(page.getByText('Text copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(expectedText);
  await getButton(page, 'Back').click();
  await expect(page.getByText('No notes yet')).toBeVisible();
  await expectEmptyCache(page);
});

test('locked and corrupt PDFs are rejected, and a filled form gives its values', async ({
  page,
}) => {
  allowWarnings(/^Displaying/);
  const pdfBytes = await createTextPdf([createPage(MINUTES, 20)]);
  await openScanText(page);
  for (const buffer of [
    await encryptPdf(pdfBytes, { userPassword: 'secret' }),
    pdfBytes.subarray(0, 200),
  ]) {
    await choosePdf(page, buffer);
    await expect(page.getByRole('alert')).toContainText('Cannot open this PDF');
    await expectEmptyCache(page);
    await getButton(page, 'Back').click();
    await getButton(page, 'Scan text').click();
  }

  const fields = [
    ['Name', 'Siti Rahmawati'],
    ['Unit', 'District education office'],
    ['Purpose', 'Library survey'],
  ];
  await choosePdf(page, await createFormPdf(fields));
  await getButton(page, 'Scan').click();
  await expectRecognizedText(page, fields.map((field) => field.join('\t')).join('\n'));
});

test('Cancel and leaving the screen stop a scan whose recognition call is pending', async ({
  page,
}) => {
  const pendingRoutes = [];
  await page.route(RECOGNITION_URL, (route) => pendingRoutes.push(route));
  const getKeepAwakeStates = async () =>
    (await callDevControl(page, 'getDeviceRequests')).map(({ isEnabled }) => isEnabled);
  await openScanText(page);
  await choosePdf(page, await createNumberedPdf(3));

  for (const [scanIndex, buttonNames] of [['Cancel'], ['Back', 'Stop']].entries()) {
    await getButton(page, 'Scan').click();
    await expect(page.getByRole('progressbar', { name: 'Reading page 1 (1 of 3)' })).toBeVisible();
    await expect.poll(() => pendingRoutes.length).toBe(scanIndex + 1);
    for (const buttonName of buttonNames) {
      await getButton(page, buttonName).click();
    }
    await expect(page.getByText('Reading page 1')).toBeHidden();
  }

  await expect(page.getByText('No notes yet')).toBeVisible();
  for (const route of pendingRoutes) {
    await route.fulfill({ json: { result: { text: '', blocks: [] } } });
  }
  await expectEmptyCache(page);
  expect(pendingRoutes).toHaveLength(2);
  expect(await getKeepAwakeStates()).toEqual([true, false, true, false]);
});

test('a blank image has no text, and the rotation of an upside-down one is detected', async ({
  page,
}) => {
  await openScanText(page);
  await chooseImage(page, []);
  await expect(page.getByText('No text detected')).toBeVisible({ timeout: 60000 });

  await getButton(page, 'Choose another file').click();
  await chooseImage(page, MINUTES, { skewDegrees: 180 });
  await expectRecognizedText(page, MINUTES_TEXT);
  await expect(page.getByLabel('Image to scan')).toHaveAttribute('style', /rotate\(180deg\)/);
  for (const degrees of [270, 0, 90, 180]) {
    await getButton(page, 'Rotate').click();
    await expect(page.getByLabel('Image to scan')).toHaveAttribute(
      'style',
      RegExp(`\\(${degrees}deg`),
    );
  }
  await getButton(page, 'Scan').click();
  await expectRecognizedText(page, MINUTES_TEXT);

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expectEmptyCache(page);
  await terminateAndRelaunch(page);
  await expect(getButton(page, 'New report')).toBeVisible();
});

test('a long transparent PNG is scanned in tiles, and its edited text survives termination', async ({
  page,
}) => {
  const chatPage = { ...createChatPage({ messageCount: 14 }), hasBubbles: false };
  const buffer = await createScreenshotPng(chatPage, { isTransparent: true });
  await openScanText(page);
  await chooseFiles(page, getButton(page, 'Choose image'), {
    name: 'chat.png',
    mimeType: 'image/png',
    buffer,
  });
  await expectRecognizedText(page, chatPage.expectedText);
  await getField(page, 'Recognized text').fill('Corrected minutes');

  await terminateAndRelaunch(page);

  await expect(getField(page, 'Body')).toHaveValue('Corrected minutes');
});

test('Insert into block inserts the edited text at the cursor', async ({ page }) => {
  await openApp(page, { dataset: {} });
  await getButton(page, 'New report').click();
  await getButton(page, 'OK').click();
  await getButton(page, 'Add block').click();
  await getField(page, 'Task description').fill('Attended the meeting');
  await getField(page, 'Output').fill('Filed  today');
  await getField(page, 'Output').press('Home');
  for (let index = 0; index < 'Filed '.length; index += 1) {
    await page.keyboard.press('ArrowRight');
  }

  await getButton(page, 'Scan text').click();
  await chooseImage(page, MINUTES);
  await expectRecognizedText(page, MINUTES_TEXT);
  await getButton(page, 'Save as note').click();
  await expect(page.getByText('Saved to Notes')).toBeVisible();
  await getField(page, 'Recognized text').fill('Staff meeting summary');
  await getButton(page, 'Save as note').click();
  await getField(page, 'Recognized text').fill('the minutes');
  await getButton(page, 'Insert into block').click();
  await expect(getField(page, 'Output')).toHaveValue('Filed the minutes today');
  await expect(getField(page, 'Task description')).toHaveValue('Attended the meeting');
  await expectEmptyCache(page);

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(getButton(page, 'Add block')).toBeVisible();
  await getButton(page, 'Back').click();
  await getTab(page, 'Notes').click();
  await expect(page.getByRole('button', { name: 'Staff meeting' })).toHaveText([/summary/]);
});
