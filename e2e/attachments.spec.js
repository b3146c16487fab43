import { listStoredFiles } from './support/app';
import { answerDialog, fillFields, getButton, getField, getText } from './support/controls';
import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { createPhotoFile, getBlockCards, getReportRows, openReportEditor } from './support/reports';
import { createSamplePdf } from '../dev/sampleData/samplePdf';
import { createDatedPhoto } from '../testing/fixtures/datedPhotos';
import { findMarkerCorner } from '../testing/fixtures/photos';

const countStoredFiles = async (page) => (await listStoredFiles(page)).length;

/** Returns the corner in which the browser draws the marker of the `<img>` at `locator`. */
async function findDisplayedMarker(locator) {
  const dataUrl = await locator.evaluate(async (image) => {
    await image.decode();
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: image.naturalWidth, height: image.naturalHeight });
    canvas.getContext('2d').drawImage(image, 0, 0);
    return canvas.toDataURL('image/jpeg');
  });
  return findMarkerCorner(Buffer.from(dataUrl.split(',')[1], 'base64'));
}

test('each refused photo is named with its cause, and the others are added', async ({ page }) => {
  await openReportEditor(page, { blocks: [{ photoCount: 8 }] });
  await getBlockCards(page).click();
  const photo = await createPhotoFile('a.jpg');

  await chooseFiles(page, getButton(page, 'Add photo'), [
    photo,
    { ...photo, name: 'large.jpg', buffer: Buffer.concat([photo.buffer], 16 * 1024 * 1024) },
    { ...photo, name: 'corrupt.jpg', buffer: Buffer.from('text') },
    { ...photo, name: 'b.jpg' },
    { ...photo, name: 'extra.jpg' },
  ]);

  await expect(page.getByRole('dialog')).toContainText(
    /large.jpg: .*15 MB\s+corrupt.jpg: .*cannot be read\s+extra.jpg: .*at most 10/,
  );
  await answerDialog(page, 'OK');
  await expect(getText(page, '10 of 10 attached')).toBeVisible();
  await expect(getButton(page, 'Add photo')).toBeDisabled();
});

test('photos with EXIF rotation are upright in the strip and in the viewer', async ({ page }) => {
  await openReportEditor(page);
  await getBlockCards(page).click();
  const files = await Promise.all(
    [3, 6, 8].map((orientation) => createPhotoFile(`${orientation}.jpg`, { orientation })),
  );

  await chooseFiles(page, getButton(page, 'Add photo'), files);

  await expect(getText(page, '3 of 10 attached')).toBeVisible();
  for (const { name } of files) {
    expect(await findDisplayedMarker(getButton(page, name).locator('img'))).toBe('top-left');
    await getButton(page, name).click();
    expect(await findDisplayedMarker(page.getByAltText(name))).toBe('top-left');
    await getButton(page, 'Back').click();
  }
});

test('attachments open after a reload, and their files are deleted only on Save', async ({
  page,
}) => {
  await openReportEditor(page, { blocks: [{ photoCount: 1 }] });
  await getBlockCards(page).click();
  const pdfFile = {
    name: 'minutes.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(await createSamplePdf()),
  };
  await chooseFiles(page, getButton(page, 'Add PDF'), pdfFile);
  await expect(getText(page, '2 of 10 attached')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getBlockCards(page)).toBeVisible();

  await page.reload();
  await getReportRows(page).click();
  await getButton(page, 'minutes.pdf').click();
  await expect(page.getByRole('img').first()).toBeVisible();
  await getButton(page, 'Back').click();

  await getBlockCards(page).click();
  await getButton(page, 'Remove IMG_0001.jpg').click();
  expect(await countStoredFiles(page)).toBe(3);
  await getButton(page, 'Save').click();
  await expect.poll(() => countStoredFiles(page)).toBe(1);

  await getBlockCards(page).click();
  await getButton(page, 'Delete block').click();
  await answerDialog(page, 'Delete');
  await expect(getText(page, 'No blocks yet')).toBeVisible();
  expect(await countStoredFiles(page)).toBe(0);
});

test('a new block takes its times from its first photo unless they were set, and another date is pointed out', async ({
  page,
}) => {
  await openReportEditor(page);
  const photos = await Promise.all([
    createDatedPhoto('first.jpg', '2026-10-15 10:20'),
    createDatedPhoto('other.jpg', '2026-10-12 14:00'),
  ]);
  const notice = getText(page, '1 photo was taken on another date: 12 October 2026.');
  await getButton(page, 'Add block').click();
  await expect(getField(page, 'Start time')).toHaveValue('09:00');

  await chooseFiles(page, getButton(page, 'Add photo'), photos);

  await expect(getText(page, 'Time set from the photo: 10:15–10:45')).toBeVisible();
  await expect(notice).toBeVisible();
  await expect(getButton(page, 'other.jpg')).toHaveText('12 Oct');
  await getField(page, 'Task description').fill('Field visit');
  await getButton(page, 'Save and add next').click();
  await expect(getField(page, 'Start time')).toHaveValue('10:45');

  await fillFields(page, { 'End time': '12', 'Task description': 'Write the minutes' });
  await chooseFiles(page, getButton(page, 'Add photo'), photos[1]);
  await expect(notice).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getBlockCards(page)).toHaveText([/^08:00/, /^10:15–10:45/, /^10:45–12:00/]);
  await getBlockCards(page).nth(1).click();
  await expect(notice).toBeVisible();
});
