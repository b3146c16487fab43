import * as fc from 'fast-check';

import { assignPhotos, listMoveTargets, movePhotos } from './photoAssignment';
import { applySuggestionToProposal, editProposal } from './proposals';
import {
  excludeProposal,
  listPhotosByStatus,
  listReviewBlocks,
  updatePhotos,
  updateProposal,
  createReviewPhoto,
} from './review';
import { createBlockContent } from '../../../testing/fixtures/records';
import { findOverlappingBlocks, getTaskKey, hasOverlap } from '../blocks';
import { convertMinutesToTime } from '../time';
import { hasTime } from '../timeRanges';

/** A Monday. */
const DATE = '2026-10-26';
const MONDAYS = ['2026-10-19', '2026-10-12', '2026-10-05'];
let idCount = 0;
const OPTIONS = { createId: () => `id-${(idCount += 1)}`, decimalSeparator: '.' };

/** `text` is `HH:mm-HH:mm description`. */
function createBlock(text, fields) {
  const [, startTime, endTime, description] = /^(.{5})-(.{5}) ?(.*)/.exec(text);
  const content = createBlockContent({ startTime, endTime, description, ...fields });
  return { id: OPTIONS.createId(), attachments: [], taskKey: getTaskKey(content), ...content };
}

const createMondays = (...days) =>
  days.flatMap((texts, index) => texts.map((text) => createBlock(text, { date: MONDAYS[index] })));

function createReview(times, { blocks = [], recentBlocks = [] } = {}) {
  const report = { date: DATE, blocks };
  const attachments = times.map((captureTime) =>
    createReviewPhoto({ id: OPTIONS.createId(), captureDate: DATE, captureTime }),
  );
  const review = assignPhotos({ attachments, proposals: [] }, { report, recentBlocks }, OPTIONS);
  return { review, report };
}

const formatBlocks = ({ review, report }) =>
  listReviewBlocks(review, report).map(
    ({ content: { startTime, endTime, description }, photos }) =>
      `${startTime}-${endTime} ${description}: ${photos.length}`,
  );
const countUnassigned = ({ review }) => listPhotosByStatus(review, 'unassigned').length;
const listTimes = (count, firstMinutes, intervalMinutes) =>
  Array.from({ length: count }, (_, index) =>
    convertMinutesToTime(firstMinutes + index * intervalMinutes),
  );

test('photos are grouped by interval into quarter hours, and those without a time get no times', () => {
  expect(
    formatBlocks(createReview([null, '23:59', '08:52', '08:07', '09:38', '00:00', null])),
  ).toEqual([
    '00:00-00:30 : 1',
    '08:00-09:00 : 2',
    '09:30-10:00 : 1',
    '23:45-24:00 : 1',
    'null-null : 2',
  ]);
});

test('a photo joins the stored block of its time, and a proposal stops at a stored block', () => {
  const blocks = [createBlock('08:10-08:40 Assembly')];

  expect(formatBlocks(createReview(['08:05', '08:10', '08:39', '08:40'], { blocks }))).toEqual([
    '08:00-08:10 : 1',
    '08:10-08:40 Assembly: 2',
    '08:40-09:00 : 1',
  ]);
});

test('a task of most Mondays is proposed with its most frequent times, and other tasks are not', () => {
  const recentBlocks = [
    createBlock('13:00-14:00 Tuesday meeting', { date: '2026-10-20' }),
    ...createMondays(
      ['07:00-09:00 Teach 7A', '10:00-11:00 Dentist'],
      ['07:10-08:40 Teach 7A'],
      ['07:10-08:40 teach 7a.'],
    ),
  ];

  expect(
    formatBlocks(createReview(['07:15', '08:35', '10:20', '13:20'], { recentBlocks })),
  ).toEqual(['07:10-08:40 Teach 7A: 2', '10:15-10:45 : 1', '13:15-13:45 : 1']);
});

test('the later of two Mondays decides, and its block is clipped at a stored block', () => {
  const recentBlocks = createMondays(['08:00-10:00 New timetable'], ['08:00-11:00 Old timetable']);
  const blocks = [createBlock('08:00-08:30 Assembly')];

  expect(formatBlocks(createReview(['09:00', '10:30'], { blocks, recentBlocks }))).toEqual([
    '08:00-08:30 Assembly: 0',
    '08:30-10:00 New timetable: 1',
    '10:30-11:00 : 1',
  ]);
});

test.each([
  [[2, 2], { outputQty: 2, outputUnit: 'JP' }],
  [[2, 3], { outputQty: null, outputUnit: null }],
  [[2], { outputQty: null, outputUnit: null }],
])(
  'a usual task has its text and category, and after quantities %j has %j',
  (quantities, expected) => {
    const fields = { implementationPoints: 'Quiz', output: 'Lesson', categoryId: 'teaching' };
    const recentBlocks = quantities.map((outputQty, index) =>
      createBlock('08:00-09:00 Teach 7A', {
        ...fields,
        outputQty,
        outputUnit: 'JP',
        date: MONDAYS[index],
      }),
    );

    const { review, report } = createReview(['08:30'], { recentBlocks });

    expect(listReviewBlocks(review, report)[0].content).toMatchObject({ ...fields, ...expected });
  },
);

test('suggested details follow the description, and typed details stay', () => {
  const fields = { date: MONDAYS[0], output: 'Lesson', categoryId: 'teaching' };
  const { review, report } = createReview(['08:30'], {
    recentBlocks: [createBlock('08:00-09:00 Teach 7A', fields)],
  });
  let [proposal] = review.proposals;
  const getContent = () =>
    listReviewBlocks({ ...review, proposals: [proposal] }, report)[0].content;

  proposal = editProposal(proposal, () => ({
    description: 'Teach 7B',
    implementationPoints: 'Quiz',
  }));
  expect(getContent()).toMatchObject({ output: 'Lesson', categoryId: 'teaching' });

  proposal = editProposal(proposal, () => ({ description: 'Staff' }));
  expect(getContent()).toMatchObject({ output: '', categoryId: null });

  const suggestedBlock = createBlock('13:00-15:00 Staff meeting', {
    output: 'Minutes',
    implementationPoints: 'Agenda',
  });
  proposal = applySuggestionToProposal(proposal, suggestedBlock, '.');
  expect(getContent()).toMatchObject({
    startTime: '08:00',
    description: 'Staff meeting',
    implementationPoints: 'Quiz',
    output: 'Minutes',
  });
});

test('more than 10 photos are split at a quarter hour, and otherwise wait for a block', () => {
  const series = createReview(listTimes(12, 8 * 60, 5));
  const burst = createReview(Array(12).fill('08:00'));
  const blocks = [createBlock('08:00-09:00 Stored', { attachments: Array(9).fill({}) })];

  expect(formatBlocks(series)).toEqual(['08:00-08:45 : 9', '08:45-09:15 : 3']);
  expect(
    [series, burst, createReview(['08:10', '08:20'], { blocks })].map(countUnassigned),
  ).toEqual([0, 2, 1]);
});

test('a day with 20 blocks offers no new block, and a full block no room', () => {
  const { review, report } = createReview([...Array(9).fill('00:00'), ...listTimes(22, 0, 60)]);
  const unassignedPhotos = listPhotosByStatus(review, 'unassigned');

  const { blocks, newBlock } = listMoveTargets(review, unassignedPhotos[0], report);

  expect(unassignedPhotos.map(({ captureTime }) => captureTime)).toEqual(['20:00', '21:00']);
  expect(newBlock).toBeNull();
  expect(blocks.map(({ isFull }) => isFull)).toEqual([true, ...Array(19).fill(false)]);
});

test('a proposal that loses its photos stays only if it was edited, and returns with a photo', () => {
  const { review, report } = createReview(['08:00', '10:00']);
  const { id } = review.proposals[0];
  const editedReview = updateProposal(review, id, (proposal) =>
    editProposal(proposal, () => ({ description: 'Typed' })),
  );
  const withoutPhotos = updatePhotos(editedReview, review.attachments, { isExcluded: true });
  const withoutBlock = excludeProposal(withoutPhotos, id);
  const [photo] = withoutBlock.attachments;
  const [target] = listMoveTargets(withoutBlock, photo, report).blocks;

  expect(
    [withoutPhotos, withoutBlock, movePhotos(withoutBlock, [photo], target, OPTIONS)].map(
      (result) => formatBlocks({ review: result, report }),
    ),
  ).toEqual([['08:00-08:30 Typed: 0'], [], ['08:00-08:30 Typed: 1']]);
});

test('proposals contain their photos, overlap nothing and keep the limits, for any day', () => {
  const timeArbitrary = fc.nat(24 * 60 - 1).map(convertMinutesToTime);
  const rangeArbitrary = fc
    .tuple(fc.nat(22 * 60), fc.integer({ min: 1, max: 120 }))
    .map(([start, duration]) => [start, start + duration].map(convertMinutesToTime).join('-'));
  const dayArbitrary = fc.array(rangeArbitrary, { maxLength: 20, size: 'max' });

  fc.assert(
    fc.property(
      fc.array(timeArbitrary, { maxLength: 60, size: 'max' }),
      dayArbitrary,
      dayArbitrary,
      (times, storedRanges, usualRanges) => {
        const { review, report } = createReview(times, {
          blocks: storedRanges.map((range) => createBlock(range)),
          recentBlocks: createMondays(usualRanges.map((range) => `${range} Task ${range}`)),
        });

        const blocks = listReviewBlocks(review, report);
        const proposed = blocks.filter(({ isStored }) => !isStored).map(({ content }) => content);
        expect(blocks.length).toBeLessThanOrEqual(20);
        expect(findOverlappingBlocks(proposed)).toEqual([]);
        expect(
          proposed.filter((item) => report.blocks.some((stored) => hasOverlap(stored, item))),
        ).toEqual([]);
        for (const { content, photos } of blocks) {
          expect(photos.length).toBeLessThanOrEqual(10);
          expect(photos.filter(({ captureTime }) => !hasTime(content, captureTime))).toEqual([]);
        }
        const isInFullBlock = ({ captureTime }) =>
          blocks.some(({ content, capacity }) => capacity === 0 && hasTime(content, captureTime));
        expect(
          blocks.length === 20 || listPhotosByStatus(review, 'unassigned').every(isInFullBlock),
        ).toBe(true);
      },
    ),
    { seed: 15, numRuns: 150 },
  );
});
