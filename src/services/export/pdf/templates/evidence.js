import { html } from './html';
import { getContentSize } from './templates';
import { renderInlineText, renderParagraph } from './text';
import { splitIntoChunks } from '../../../../utils/collections';
import { createExcerpt } from '../../documentText';

const PHOTOS_PER_ROW = 2;
const FILE_LINES_PER_GROUP = 6;
const MAX_CAPTION_LENGTH = 90;
const MIN_PAGE_DPI = 150;
const POINTS_PER_INCH = 72;
// In points. Two rows of screenshots fit on a page, and so do a full page, a title and a caption.
const MAX_FIGURE_HEIGHT = 305;
const FIGURE_INSET = 14;
const FULL_PAGE_TEXT_HEIGHT = 95;

/** A width in percent gives the same size in both engines. */
export function renderImage({ urisByImage }, image, widthFraction) {
  const style = `width: ${(100 * widthFraction).toFixed(2)}%; aspect-ratio: ${image.width} / ${image.height}`;
  return html`<img alt="" style="${style}" src="${urisByImage.get(image)}" />`;
}

const isFullWidth = ({ kind }) => kind === 'page' || kind === 'wideScreenshot';

/** Returns the width of `image` as a fraction of its figure. */
function calculateWidthFraction({ template, pageSetup }, image) {
  const content = getContentSize(pageSetup);
  const aspectRatio = image.width / image.height;
  const { minWidth, minHeight } = template.photoSize;
  const widthsByKind = {
    photo: Math.min(Math.max(minWidth, minHeight * aspectRatio), MAX_FIGURE_HEIGHT * aspectRatio),
    page: Math.min(
      (content.height - FULL_PAGE_TEXT_HEIGHT) * aspectRatio,
      Math.floor((image.width * POINTS_PER_INCH) / MIN_PAGE_DPI),
    ),
  };
  const figureWidth = isFullWidth(image)
    ? content.width
    : content.width / PHOTOS_PER_ROW - FIGURE_INSET;
  return Math.min(1, (widthsByKind[image.kind] ?? MAX_FIGURE_HEIGHT * aspectRatio) / figureWidth);
}

function renderReference({ translateMessage, formatDate, formatTimeRange }, item, partLabel) {
  const label = translateMessage('document.evidenceNumber', { number: String(item.number) });
  const time = `${formatDate(item.date, 'medium')}, ${formatTimeRange(item.block)}`;
  return html`<b>${label}</b><span>${partLabel} · </span>${time}`;
}

function renderFigure(context, { item, image }) {
  const { images, block } = item;
  const partLabel = images.length > 1 && ` (${images.indexOf(image) + 1}/${images.length})`;
  return html`<figure class="${isFullWidth(image) && 'full-width'} ${image.kind}">
    ${renderImage(context, image, calculateWidthFraction(context, image))}
    <figcaption>
      <p>${renderReference(context.localizer, item, partLabel)}</p>
      ${renderParagraph({ text: createExcerpt(block.description, MAX_CAPTION_LENGTH) })}
    </figcaption>
  </figure>`;
}

const listFigures = (evidence) =>
  evidence
    .filter(({ attachment }) => attachment.kind === 'photo')
    .flatMap((item) => item.images.map((image) => ({ item, image })));

/** Renders the photos and screenshots of `evidence` in rows. */
export function renderPhotoRows(context, evidence) {
  const rows = [];
  for (const figure of listFigures(evidence).filter(({ image }) => image.kind !== 'page')) {
    const row = rows.at(-1);
    if (row?.length < PHOTOS_PER_ROW && !isFullWidth(row[0].image) && !isFullWidth(figure.image)) {
      row.push(figure);
    } else {
      rows.push([figure]);
    }
  }
  return rows.map(
    (row) => html`<div class="photos">${row.map((figure) => renderFigure(context, figure))}</div>`,
  );
}

/** Renders one figure for each page of the photos that are marked "Print full page". */
export function renderFullPageFigures(context, evidence) {
  return listFigures(evidence)
    .filter(({ image }) => image.kind === 'page')
    .map((figure) => renderFigure(context, figure));
}

function getFileStatusKey({ attachment, isUnavailable }, pageCount) {
  if (isUnavailable) {
    return 'unavailable';
  }
  return pageCount > 0 ? 'appended' : attachment.kind === 'photo' && 'omitted';
}

/** Names the evidence that is in no photo row, in groups of lines between which a page can end. */
export function renderFileLists({ localizer }, evidence) {
  const lines = evidence
    .filter(({ images }) => images.every(({ kind }) => kind === 'page'))
    .map((item) => {
      const count = item.pageCount ?? item.images.length;
      const statusKey = getFileStatusKey(item, count);
      const status =
        statusKey &&
        ` (${localizer.translateMessage(`document.fileStatuses.${statusKey}`, { count })})`;
      const fileName = renderInlineText(item.attachment.fileName);
      return html`<p>${renderReference(localizer, item)} · ${fileName}${status}</p>`;
    });
  return splitIntoChunks(lines, FILE_LINES_PER_GROUP).map(
    (group) => html`<div class="files">${group}</div>`,
  );
}
