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

// Phone screens are up to 1,440 px wide and up to 22:9. Camera photos of that shape are wider.
const MAX_SCREEN_WIDTH = 1440;
const MIN_SCREEN_HEIGHT_RATIO = 1.9;
const MAX_SCREEN_HEIGHT_RATIO = 2.6;
const MIN_DESKTOP_WIDTH = 1200;
const MAX_DESKTOP_HEIGHT_RATIO = 0.67;
const SCREENSHOT_NAME_PATTERN = /screen[ _-]?(?:shot|cap)|tangkapan[ _-]?layar|\.png$/i;
// More than a line of text, as a fraction of the width, so that each line is whole in some part.
const PART_OVERLAP_RATIO = 0.08;
// Only a strip a few pixels wide would have more parts.
const MAX_PART_COUNT = 60;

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
  return isPhoneScreen || heightRatio > MAX_SCREEN_HEIGHT_RATIO ? 'screenshot' : 'photo';
}

/** Returns the `crop` of each part of an image, from top to bottom. The parts are equally high. */
export function listPartCrops(kind, { width, height }) {
  const heightRatio = height / width;
  if (heightRatio <= MAX_SCREEN_HEIGHT_RATIO) {
    return [undefined];
  }
  const stepRatio = IMAGE_KINDS[kind].partHeightRatio - PART_OVERLAP_RATIO;
  const partCount = Math.min(
    Math.ceil((heightRatio - PART_OVERLAP_RATIO) / stepRatio),
    MAX_PART_COUNT,
  );
  const overlap = PART_OVERLAP_RATIO / heightRatio;
  const step = (1 - overlap) / partCount;
  return Array.from({ length: partCount }, (_, partIndex) => ({
    left: 0,
    top: partIndex * step,
    width: 1,
    height: step + overlap,
  }));
}
