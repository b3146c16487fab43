import { listStoredFiles } from './support/app';
import { getButton } from './support/controls';
import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { closeTesseract, recognizeImageText } from '../dev/server/textRecognition';
import { createChatPage } from '../testing/fixtures/samplePages';
import { measureRecall } from '../testing/wordMetrics';
import { getBlockCards, openReportEditor } from './support/reports';
import { createScreenshotPng } from '../testing/fixtures/scanDocuments';

test.use({ colorScheme: 'dark', deviceScaleFactor: 2 });
test.afterAll(closeTesseract);

test('the viewer shows a long screenshot and a transparent PNG legibly in the dark theme', async ({
  page,
}) => {
  const chatPage = createChatPage({ messageCount: 60 });
  const shortPage = { ...createChatPage({ messageCount: 2 }), hasBubbles: false };
  const viewer = page.getByTestId('zoomable-view');
  async function expectLegibleText(image, expectedText) {
    await image.evaluate((element) => element.decode());
    const { text } = await recognizeImageText(await viewer.screenshot());
    expect(measureRecall(expectedText, text).orderedRecall).toBeGreaterThanOrEqual(0.9);
  }
  await openReportEditor(page);
  await getBlockCards(page).click();
  await chooseFiles(page, getButton(page, 'Add photo'), [
    { name: 'chat.png', mimeType: 'image/png', buffer: await createScreenshotPng(chatPage) },
    {
      name: 'text.png',
      mimeType: 'image/png',
      buffer: await createScreenshotPng(shortPage, { isTransparent: true }),
    },
  ]);

  await getButton(page, 'text.png').click();
  await expectLegibleText(viewer.getByAltText('text.png'), shortPage.expectedText);
  await getButton(page, 'Back').click();

  await getButton(page, 'chat.png').click();
  await viewer.getByAltText('chat.png, part 1 of 6').hover();
  await page.mouse.wheel(0, 10000);
  const lastMessages = chatPage.expectedText.slice(chatPage.expectedText.indexOf('Message 55'));
  await expectLegibleText(viewer.getByAltText('chat.png, part 6 of 6'), lastMessages);
  await getButton(page, 'Back').click();
  await expect.poll(() => listStoredFiles(page, 'cache')).toEqual([]);
});
