import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';

import { formatIsoDate, parseIsoDate } from '../../../domain/dates';

// docs/backup-format.md shows the layout of an installation's directory.

/** Android's gallery skips a directory that has this file, and its subdirectories. */
export const MEDIA_MARKER_NAME = '.nomedia';

const SNAPSHOT_NAME_PATTERN = /^snapshot-(\d{4}-\d\d-\d\d)-(\d\d)(\d\d)-(\d+)\.json$/;
const ATTACHMENT_NAME_PATTERN = /^([\da-f]{64})\.\w+$/;
const DIGEST_LENGTH = 64;
const ATTACHMENT_DIRECTORY_PREFIX = 'attachments-';

export const createInstallationName = (time, id) =>
  `Dayfolio-backup-${formatIsoDate(time)}-${id.slice(0, 8)}`;

/** `sequenceNumber` orders the snapshots, whatever happens to the clock. */
export const createSnapshotName = (exportedAt, sequenceNumber) =>
  `snapshot-${lightFormat(new Date(exportedAt), 'yyyy-MM-dd-HHmm')}-${sequenceNumber}.json`;

/** Android queries every entry of a directory to add one, so each month has its own. */
export const getAttachmentLocation = ({ addedAt, localPath }, sha256) => ({
  directoryName: ATTACHMENT_DIRECTORY_PREFIX + addedAt.slice(0, 7),
  fileName: `${sha256}.${localPath.split('.').at(-1)}`,
});

/** Returns the snapshots among `entries`, newest first, with their local `date` and `dateTime`. */
export function selectSnapshots(entries) {
  return entries
    .flatMap((entry) => {
      const [, date, hours, minutes, number] = SNAPSHOT_NAME_PATTERN.exec(entry.id) ?? [];
      const dateTime = `${date}T${hours}:${minutes}`;
      const isSnapshot = date && isValid(parseIsoDate(dateTime));
      return isSnapshot ? { ...entry, date, dateTime, sequenceNumber: Number(number) } : [];
    })
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

export const isAttachmentEntry = ({ id }) => id.length === DIGEST_LENGTH && !id.includes('-');

/** Returns the ids of the entries that a snapshot with these records references. */
export const listDigests = ({ attachments }) => attachments.map(({ sha256 }) => sha256);

/** Lists `directoryUri`, with each entry's name as its `id`. */
export async function listChildEntries(backupDirectory, directoryUri) {
  const entries = await backupDirectory.listEntries(directoryUri);
  return entries.map((entry) => ({ ...entry, id: entry.name }));
}

/**
 * Returns the `{ id, uri, isDirectory }` of each entry of an installation's directory that has one
 * of this layout's names. The `id` of an attachment is its SHA-256 digest. Awaits `onDirectory()`
 * before it lists a subdirectory.
 */
export async function listInstallationEntries(backupDirectory, installationUri, onDirectory) {
  const children = await listChildEntries(backupDirectory, installationUri);
  const directories = children.filter(
    ({ id, isDirectory }) => isDirectory && id.startsWith(ATTACHMENT_DIRECTORY_PREFIX),
  );
  const entries = [
    ...children.filter(({ id }) => id === MEDIA_MARKER_NAME),
    ...selectSnapshots(children),
    ...directories,
  ];
  for (const directory of directories) {
    await onDirectory();
    for (const entry of await backupDirectory.listEntries(directory.uri)) {
      const [, id] = ATTACHMENT_NAME_PATTERN.exec(entry.name) ?? [];
      if (id) {
        entries.push({ ...entry, id });
      }
    }
  }
  return entries;
}
