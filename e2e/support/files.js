import { readFile } from 'node:fs/promises';

function activateTrigger(trigger) {
  return typeof trigger === 'function' ? trigger() : trigger.click();
}

/**
 * Answers the file chooser that `trigger` opens. `trigger` is a locator to click or a function.
 * `files` is one or an array of paths or `{ name, mimeType, buffer }`; `[]` cancels.
 */
export async function chooseFiles(page, trigger, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), activateTrigger(trigger)]);
  await chooser.setFiles(files);
}

/** Resolves to `{ fileName, filePath, bytes }` of the download that `trigger` starts. */
export async function downloadFile(page, trigger) {
  const [download] = await Promise.all([page.waitForEvent('download'), activateTrigger(trigger)]);
  const filePath = await download.path();
  return { fileName: download.suggestedFilename(), filePath, bytes: await readFile(filePath) };
}

/** `content` is the text of the file, or a value to serialize. */
export function createJsonFile(content) {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  return { name: 'backup.json', mimeType: 'application/octet-stream', buffer: Buffer.from(text) };
}
