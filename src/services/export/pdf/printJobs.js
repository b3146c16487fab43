import { PHOTOS_PER_ROW } from './templates/evidence';
import { splitIntoChunks, sumValues } from '../../../utils/collections';

const MAX_JOB_HTML_LENGTH = 5_000_000;
const MARKUP_LENGTH_PER_ITEM = 500;
const BASE64_EXPANSION = 4 / 3;

// Approximate costs in a PDF printed by Chromium.
const PDF_FONT_BYTES = 70_000;
const PDF_BYTES_PER_DAY = 2_500;
const PDF_BYTES_PER_BLOCK = 500;

function countCharacters({ description, implementationPoints, output }) {
  return description.length + implementationPoints.length + output.length;
}

/** Estimates the size of the PDF of `reports`, excluding its photos. */
export function estimateTextBytes(reports) {
  const blocks = reports.flatMap((report) => report.blocks);
  const blockBytes = sumValues(blocks, (block) => PDF_BYTES_PER_BLOCK + countCharacters(block));
  return PDF_FONT_BYTES + reports.length * PDF_BYTES_PER_DAY + blockBytes;
}

function estimateHtmlLength({ report, photos, isDayStart }) {
  const blocks = isDayStart ? report.blocks : [];
  return (
    sumValues(blocks, countCharacters) +
    sumValues(photos, (photo) => photo.sizeBytes * BASE64_EXPANSION) +
    (blocks.length + photos.length) * MARKUP_LENGTH_PER_ITEM
  );
}

/** Groups consecutive `sections` into the fewest batches within MAX_JOB_HTML_LENGTH. */
function batchSections(sections) {
  const batches = [];
  let batchLength = Infinity;
  for (const section of sections) {
    const sectionLength = estimateHtmlLength(section);
    if (batchLength + sectionLength > MAX_JOB_HTML_LENGTH) {
      batches.push([]);
      batchLength = 0;
    }
    batches.at(-1).push(section);
    batchLength += sectionLength;
  }
  return batches;
}

/** Returns one section, or several that end on a full photo row if the day exceeds one job. */
function createDaySections(report, photoFilesById) {
  const photos = report.blocks
    .flatMap((block) =>
      block.attachments
        .filter(({ id }) => photoFilesById.has(id))
        .map(({ id }) => ({ ...photoFilesById.get(id), block })),
    )
    .map((photo, photoIndex) => ({ ...photo, number: photoIndex + 1 }));
  const listedFiles = report.blocks.flatMap((block) =>
    block.attachments
      .filter(({ id }) => !photoFilesById.has(id))
      .map(({ kind, fileName }) => ({ kind, fileName, block })),
  );
  const rows = photos.length > 0 ? splitIntoChunks(photos, PHOTOS_PER_ROW) : [[]];
  const batches = batchSections(
    rows.map((row, rowIndex) => ({ report, photos: row, isDayStart: rowIndex === 0 })),
  );
  return batches.map((batch, batchIndex) => ({
    report,
    photos: batch.flatMap((row) => row.photos),
    listedFiles: batchIndex === 0 ? listedFiles : [],
    isDayStart: batchIndex === 0,
    isDayEnd: batchIndex === batches.length - 1,
  }));
}

/**
 * Returns jobs as `{ sections, isFirst, isLast }`. A section is a day or a part of one. Its
 * `photos` are the attachments in `photoFiles`; the others are its `listedFiles`.
 */
export function planPrintJobs(reports, photoFiles) {
  const photoFilesById = new Map(photoFiles.map((file) => [file.id, file]));
  const batches = batchSections(
    reports.flatMap((report) => createDaySections(report, photoFilesById)),
  );
  return batches.map((sections, jobIndex) => ({
    sections,
    isFirst: jobIndex === 0,
    isLast: jobIndex === batches.length - 1,
  }));
}
