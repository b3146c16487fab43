import { openApp } from './app';
import { fillFields, getButton } from './controls';
import { createPhotoJpeg } from '../../testing/fixtures/photos';

/** A Thursday. */
export const TEST_TIME = '2026-10-15T16:00';

export const getReportRows = (page) => getButton(page, /^\w{3}, \d+ \w{3} \d{4}/);
export const getBlockCards = (page) => getButton(page, /^\d\d:\d\d–\d\d:\d\d/);
export const getDailyTotal = (page) => page.getByTestId('daily-total');

export async function createTodaysReport(page) {
  await getButton(page, 'New report').click();
  await getButton(page, 'OK').click();
}

/** Opens the app in the editor of `report`, which is dated today. `dataset` adds other records. */
export async function openReportEditor(page, report = {}, dataset = {}) {
  const reports = [{ date: '2026-10-15', ...report }, ...(dataset.reports ?? [])];
  await openApp(page, { now: TEST_TIME, dataset: { ...dataset, reports } });
  await getReportRows(page).first().click();
}

export async function addBlock(page, startTime, endTime, description = 'Sort incoming letters') {
  await getButton(page, 'Add block').click();
  await fillFields(page, {
    'Start time': startTime,
    'End time': endTime,
    'Task description': description,
  });
  await getButton(page, 'Save').click();
}

export async function createPhotoFile(name, options) {
  const buffer = await createPhotoJpeg({ width: 400, height: 300, seed: 1, ...options });
  return { name, mimeType: 'image/jpeg', buffer };
}
