import * as fc from 'fast-check';

import { createImageReader } from './imageReader';
import { replaceWords } from './layout/recognizedLines';
import { mapValues } from '../../utils/collections';
import { getCropRectangle, getOutputSize, rotateSize } from '../../utils/imageGeometry';

const ROTATIONS = [0, 90, 180, 270];
const LINE_PITCH = 50;
const WORD_PITCH = 130;

/** Returns the `size` and the `lines` of a grid of words, which are equal if `isRepeated`. */
function createGridImage({ rowCount, columnCount, offset = 0, scale = 1, isRepeated = false }) {
  const lines = Array.from({ length: rowCount }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (__, columnIndex) => ({
      text: isRepeated ? 'present' : String(100000 + rowIndex * 100 + columnIndex),
      frame: mapValues(
        {
          left: offset + columnIndex * WORD_PITCH,
          top: offset + rowIndex * LINE_PITCH,
          width: 118,
          height: 32,
        },
        (length) => length * scale,
      ),
    })),
  );
  const size = {
    width: scale * (offset + columnCount * WORD_PITCH),
    height: scale * (offset + rowCount * LINE_PITCH),
  };
  return { size, lines };
}

function mapWords({ lines }, size, mapWord) {
  return {
    size,
    lines: lines.map((words) => words.flatMap(mapWord)).filter(({ length }) => length > 0),
  };
}

function rotateImage(image, degrees) {
  if (degrees === 0) {
    return image;
  }
  const rotatedImage = mapWords(image, rotateSize(image.size, 90), ({ text, frame }) => ({
    text,
    frame: {
      left: image.size.height - frame.top - frame.height,
      top: frame.left,
      ...rotateSize(frame, 90),
    },
  }));
  return rotateImage(rotatedImage, degrees - 90);
}

/** A word that the edge of the crop cuts is misread, and every frame is off by `errorPx`. */
function cropImage(image, options, errorPx) {
  const rectangle = getCropRectangle(image.size, options.crop);
  const size = getOutputSize(image.size, options);
  return mapWords(image, size, ({ text, frame }) => {
    const [left, top] = [frame.left - rectangle.left, frame.top - rectangle.top];
    const [right, bottom] = [left + frame.width, top + frame.height];
    if (right <= 0 || bottom <= 0 || left >= rectangle.width || top >= rectangle.height) {
      return [];
    }
    const isWhole = left >= 0 && top >= 0 && right <= rectangle.width && bottom <= rectangle.height;
    const scaleLength = (length) => (length * size.width) / rectangle.width + errorPx;
    return { text: isWhole ? text : 'cut', frame: mapValues({ ...frame, left, top }, scaleLength) };
  });
}

// The words that each recognizer returns for a line that is rotated by `degrees`.
const ROTATED_TEXT_BEHAVIORS = {
  reads: (words) => words,
  omits: (words, degrees) => (degrees === 0 ? words : []),
  misreads: (words, degrees) =>
    degrees < 180 ? words : words.map((word) => ({ ...word, text: 'MaIAa1' })).reverse(),
};

async function readSimulatedImage(
  uprightImage,
  { storedDegrees = 0, behavior = 'reads', rotationDegrees } = {},
) {
  const storedImage = rotateImage(uprightImage, storedDegrees);
  const images = [{ ...storedImage, degrees: storedDegrees }];
  async function createJpeg(options) {
    const image = rotateImage(
      cropImage(storedImage, options, (images.length % 3) - 1),
      options.rotationDegrees,
    );
    images.push({ ...image, degrees: (storedDegrees + options.rotationDegrees) % 360 });
    return { uri: images.length - 1, ...image.size };
  }
  const recognizeText = jest.fn(async (uri) => {
    const { lines, degrees } = images[uri];
    const blocks = lines
      .map((words) => ROTATED_TEXT_BEHAVIORS[behavior](words, degrees))
      .filter(({ length }) => length > 0)
      .map((words) => ({ lines: [replaceWords({}, words)] }));
    return { blocks };
  });
  const readImage = createImageReader({
    imageProcessor: { createJpeg },
    textRecognizer: { recognizeText },
    consumeFile: (uri, callback) => callback(),
  });
  const result = await readImage(
    { uri: 0, size: storedImage.size, rotationDegrees },
    { onProgress() {} },
  );
  return { ...result, callCount: recognizeText.mock.calls.length };
}

function expectWords({ text }, { lines }) {
  expect(text.split(/\s+/)).toEqual(lines.flat().map((word) => word.text));
}

describe.each(Object.keys(ROTATED_TEXT_BEHAVIORS))(
  'with a recognizer that %s rotated text',
  (behavior) => {
    test.each([
      ['a page', { rowCount: 20, columnCount: 6 }],
      ['a two-word sign', { rowCount: 1, columnCount: 2 }],
      ['a long screenshot', { rowCount: 120, columnCount: 4 }],
      ['a wide strip', { rowCount: 6, columnCount: 60 }],
      ['a banner', { rowCount: 1, columnCount: 3, scale: 12 }],
    ])('%s gives each word once and in order at every rotation', async (_, grid) => {
      const image = createGridImage(grid);
      for (const storedDegrees of ROTATIONS) {
        const result = await readSimulatedImage(image, { storedDegrees, behavior });
        expectWords(result, image);
        expect((storedDegrees + result.rotationDegrees) % 360).toBe(0);
      }
    });
  },
);

test('tile boundaries at any position neither drop nor duplicate a word, even a repeated one', async () => {
  const grids = fc.record({
    rowCount: fc.integer({ min: 51, max: 150 }),
    columnCount: fc.integer({ min: 2, max: 6 }),
    offset: fc.nat(LINE_PITCH),
    isRepeated: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(grids.map(createGridImage), async (image) =>
      expectWords(await readSimulatedImage(image), image),
    ),
    { seed: 20270108, numRuns: 40 },
  );
});

test.each([
  [0, 'reads', 1],
  [90, 'reads', 2],
  [270, 'reads', 2],
  [180, 'misreads', 2],
])(
  'a page at %d°, with a recognizer that %s rotated text, takes %d calls',
  async (storedDegrees, behavior, expectedCount) => {
    const image = createGridImage({ rowCount: 5, columnCount: 4 });
    expect((await readSimulatedImage(image, { storedDegrees, behavior })).callCount).toBe(
      expectedCount,
    );
  },
);

test('a prescribed rotationDegrees disables the detection', async () => {
  const image = createGridImage({ rowCount: 5, columnCount: 4 });
  expect(await readSimulatedImage(image, { behavior: 'omits', rotationDegrees: 90 })).toEqual({
    text: '',
    rotationDegrees: 90,
    callCount: 1,
  });
});
