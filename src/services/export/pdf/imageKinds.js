import { hasLongAspectRatio, splitIntoTiles } from '../../../domain/longImages';

const PAGE_ENCODINGS = {
  encoding: { longEdge: 2200, quality: 0.7 },
  // 1,700 px is more than 150 dpi on the longest paper.
  reducedEncodings: [
    { longEdge: 1900, quality: 0.55 },
    { longEdge: 1700, quality: 0.4 },
  ],
};

/**
 * How each kind of image is embedded. `encoding` applies to the original; an ordinary photo uses its
 * thumbnail. `reducedEncodings` are in descending order of size, and the last is still legible.
 * A long image is cut into parts that are at most `partHeightRatio` times as high as wide.
 */
export const IMAGE_KINDS = {
  photo: {
    reducedEncodings: [
      { longEdge: 720, quality: 0.65 },
      { longEdge: 640, quality: 0.6 },
      { longEdge: 560, quality: 0.55 },
      { longEdge: 480, quality: 0.5 },
      { longEdge: 480, quality: 0.35 },
    ],
  },
  screenshot: {
    encoding: { longEdge: 1800, quality: 0.7 },
    reducedEncodings: [
      { longEdge: 1500, quality: 0.55 },
      { longEdge: 1300, quality: 0.45 },
    ],
    partHeightRatio: 1.85,
  },
  wideScreenshot: PAGE_ENCODINGS,
  page: { ...PAGE_ENCODINGS, partHeightRatio: 1.35 },
};

// Phone screens are up to 1,440 px wide. Camera photos of their shape are wider.
const MAX_SCREEN_WIDTH = 1440;
const MIN_SCREEN_HEIGHT_RATIO = 1.9;
const MIN_DESKTOP_WIDTH = 1200;
const MAX_DESKTOP_HEIGHT_RATIO = 0.67;
const SCREENSHOT_NAME_PATTERN = /screen[ _-]?(?:shot|cap)|tangkapan[ _-]?layar|\.png$/i;
// Parts overlap by more than a line of text, so that each line is whole in one of them.
const PART_OVERLAP_FRACTION = 0.05;
const MIN_PART_HEIGHT = 400;

const isTallImage = (size) =>
  size.height > Math.max(size.width, MIN_PART_HEIGHT) && hasLongAspectRatio(size);

const isNamedScreenshot = ({ fileName, mimeType }) =>
  mimeType === 'image/png' || SCREENSHOT_NAME_PATTERN.test(fileName);

/** Whether the thumbnail alone shows that `attachment` is an ordinary photo. */
export function isOrdinaryPhoto(attachment, { width, height }) {
  return (
    !attachment.isFullPage &&
    !isNamedScreenshot(attachment) &&
    height / width < MIN_SCREEN_HEIGHT_RATIO
  );
}

/** Returns the key of IMAGE_KINDS for an attachment whose original is `width` × `height`. */
export function classifyImage(attachment, { width, height }) {
  const heightRatio = height / width;
  if (attachment.isFullPage) {
    return 'page';
  }
  if (isNamedScreenshot(attachment)) {
    const isDesktop = width >= MIN_DESKTOP_WIDTH && heightRatio <= MAX_DESKTOP_HEIGHT_RATIO;
    return isDesktop ? 'wideScreenshot' : 'screenshot';
  }
  const isPhoneScreen = heightRatio >= MIN_SCREEN_HEIGHT_RATIO && width <= MAX_SCREEN_WIDTH;
  return isPhoneScreen || isTallImage({ width, height }) ? 'screenshot' : 'photo';
}

/** Returns the `crop` of each part of an image, from top to bottom. */
export function listPartCrops(kind, size) {
  const tileOptions = {
    tileAspectRatio: IMAGE_KINDS[kind].partHeightRatio,
    minTileLengthPx: MIN_PART_HEIGHT,
  };
  return isTallImage(size) ? splitIntoTiles(size, PART_OVERLAP_FRACTION, tileOptions) : [undefined];
}
