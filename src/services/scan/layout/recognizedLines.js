import { splitAtBoundaries } from './geometry';

// In word heights.
const MAX_WORD_GAP = 1.5;

function getBoundingFrame(frames) {
  const left = Math.min(...frames.map((frame) => frame.left));
  const top = Math.min(...frames.map((frame) => frame.top));
  const right = Math.max(...frames.map((frame) => frame.left + frame.width));
  const bottom = Math.max(...frames.map((frame) => frame.top + frame.height));
  return { left, top, width: right - left, height: bottom - top };
}

/** The recognizer can return adjacent table cells as one line. Its `elements` are the words. */
function splitAtWideGaps(line) {
  const { elements = [] } = line;
  if (elements.length < 2 || !elements.every(({ frame }) => frame)) {
    return [line];
  }
  const maxGap = MAX_WORD_GAP * Math.max(...elements.map(({ frame }) => frame.height));
  const segments = splitAtBoundaries(elements, ({ frame }, words) => {
    const { left, width } = words.at(-1).frame;
    return frame.left - (left + width) > maxGap;
  });
  if (segments.length === 1) {
    return [line];
  }
  return segments.map((words) => ({
    ...line,
    text: words.map(({ text }) => text).join(' '),
    frame: getBoundingFrame(words.map(({ frame }) => frame)),
  }));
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
