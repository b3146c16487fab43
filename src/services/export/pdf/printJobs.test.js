import { array, assert, integer, property } from 'fast-check';

import { planPrintJobs } from './printJobs';
import { createBlockContent } from '../../../../testing/fixtures/records';
import { sumValues } from '../../../utils/collections';

/** `photoSizesByDay` holds each day's photo sizes in bytes. */
function createInput(photoSizesByDay) {
  const filesByDay = photoSizesByDay.map((sizes, dayIndex) =>
    sizes.map((sizeBytes, index) => ({ id: `${dayIndex}-${index}`, kind: 'photo', sizeBytes })),
  );
  const reports = filesByDay.map((attachments) => ({
    blocks: [createBlockContent({ attachments })],
  }));
  return [reports, filesByDay.flat()];
}

test('a month of 44 typical photos is one job', () => {
  expect(planPrintJobs(...createInput(Array(22).fill([75_000, 75_000])))).toHaveLength(1);
});

test('a day that fits in a job is not split', () => {
  const jobs = planPrintJobs(...createInput(Array(3).fill(Array(20).fill(75_000))));

  expect(jobs.map(({ sections }) => sections.map(({ photos }) => photos.length))).toEqual([
    [20, 20],
    [20],
  ]);
});

test('jobs stay within 5 MB and hold every day and photo once, in order', () => {
  const daySizes = array(integer({ min: 1000, max: 400_000 }), { maxLength: 200, size: 'max' });
  assert(
    property(array(daySizes, { minLength: 1, maxLength: 6 }), (photoSizesByDay) => {
      const [reports, photoFiles] = createInput(photoSizesByDay);
      const jobs = planPrintJobs(reports, photoFiles);
      const sections = jobs.flatMap((job) => job.sections);

      expect(sections.flatMap(({ photos }) => photos.map(({ id }) => id))).toEqual(
        photoFiles.map(({ id }) => id),
      );
      expect(sections.filter(({ isDayStart }) => isDayStart)).toHaveLength(reports.length);
      expect(sections.filter(({ isDayEnd }) => isDayEnd)).toHaveLength(reports.length);
      expect(sections.every(({ isDayEnd, photos }) => isDayEnd || photos.length % 2 === 0)).toBe(
        true,
      );
      for (const job of jobs) {
        const photos = job.sections.flatMap((section) => section.photos);
        expect((sumValues(photos, (photo) => photo.sizeBytes) * 4) / 3).toBeLessThan(5_000_000);
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});
