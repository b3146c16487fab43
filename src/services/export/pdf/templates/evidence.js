import { createJpegDataUri, html } from './html';
import { createExcerpt, renderInlineText } from './text';
import { groupItems, splitIntoChunks } from '../../../../utils/collections';

export const PHOTOS_PER_ROW = 2;

function renderFileLines({ localizer, includesPhotos }, listedFiles) {
  const labelKeys = {
    pdf: 'pdf.attachedPdf',
    photo: includesPhotos ? 'pdf.unavailablePhoto' : 'pdf.omittedPhoto',
  };
  const groups = groupItems(listedFiles, ({ block, kind }) => `${block.id} ${kind}`);
  return [...groups.values()].map((files) => {
    const [{ kind, block }] = files;
    const label = localizer.translateMessage(labelKeys[kind], { count: files.length });
    const names = files.map(({ fileName }, index) => [
      index > 0 && '; ',
      renderInlineText(fileName),
    ]);
    return html`<p class="files">
      <b>${label}</b> (${localizer.formatTimeRange(block)}): ${names}
    </p>`;
  });
}

function renderPhoto({ localizer, base64ByUri }, date, { uri, number, block }) {
  const { translateMessage, formatDate, formatTimeRange } = localizer;
  return html`<figure>
    <img alt="" src="${createJpegDataUri(base64ByUri.get(uri))}" />
    <figcaption>
      <p>
        <b>${translateMessage('pdf.photoNumber', { number })}</b> · ${formatDate(date, 'dayMonth')},
        ${formatTimeRange(block)}
      </p>
      <p>${renderInlineText(createExcerpt(block.description))}</p>
    </figcaption>
  </figure>`;
}

/** Returns the lines of file names, then the photo rows. A page can break between two items. */
export function renderEvidenceItems(context, { report, photos, listedFiles }) {
  const photoRows = splitIntoChunks(photos, PHOTOS_PER_ROW).map(
    (row) =>
      html`<div class="keep-together">
        <div class="photos">${row.map((photo) => renderPhoto(context, report.date, photo))}</div>
      </div>`,
  );
  return [...renderFileLines(context, listedFiles), ...photoRows];
}
