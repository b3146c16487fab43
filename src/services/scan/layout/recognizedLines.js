import { splitAtBoundaries } from './geometry';

// In word heights.
const MAX_WORD_GAP = 1.5;
// A horizontal line of up to this many characters can be taller than it is wide.
const MAX_NARROW_TEXT_LENGTH = 4;

export function hasHorizontalFrame({ text, frame }) {
  return frame?.width > 0 && (frame.width > frame.height || text.length <= MAX_NARROW_TEXT_LENGTH);
}

/** The `elements` of a recognized line are its words. */
export function hasWordFrames({ elements = [] }) {
  return elements.length > 1 && elements.every(({ frame }) => frame);
}

function getBoundingFrame(frames) {
  const left = Math.min(...frames.map((frame) => frame.left));
  const top = Math.min(...frames.map((frame) => frame.top));
  const right = Math.max(...frames.map((frame) => frame.left + frame.width));
  const bottom = Math.max(...frames.map((frame) => frame.top + frame.height));
  return { left, top, width: right - left, height: bottom - top };
}

/** Returns `line` with only the words `elements`. */
export function replaceWords(line, elements) {
  const text = elements.map((element) => element.text).join(' ');
  return { ...line, text, elements, frame: getBoundingFrame(elements.map(({ frame }) => frame)) };
}

/** The recognizer can return adjacent table cells as one line. */
function splitAtWideGaps(line) {
  const { elements } = line;
  if (!hasWordFrames(line)) {
    return [line];
  }
  const maxGap = MAX_WORD_GAP * Math.max(...elements.map(({ frame }) => frame.height));
  const segments = splitAtBoundaries(elements, ({ frame }, words) => {
    const { left, width } = words.at(-1).frame;
    return frame.left - (left + width) > maxGap;
  });
  return segments.length === 1 ? [line] : segments.map((words) => replaceWords(line, words));
}

/**
 * Returns the non-empty lines of `block` as `{ text, block, frame, cornerPoints }`. A line without
 * a frame gets a slice of the block's.
 */
export function extractLines(block) {
  const lines = block.lines?.length
    ? block.lines
    : block.text.split('\n').map((text) => ({ text }));
  function sliceBlockFrame(lineIndex) {
    const height = block.frame.height / lines.length;
    return { ...block.frame, top: block.frame.top + lineIndex * height, height };
  }
  return lines
    .flatMap((line, lineIndex) =>
      splitAtWideGaps({
        ...line,
        frame: line.frame ?? (block.frame && sliceBlockFrame(lineIndex)),
      }),
    )
    .map(({ text, frame, cornerPoints }) => ({ text: text.trim(), block, frame, cornerPoints }))
    .filter(({ text }) => text !== '');
}
