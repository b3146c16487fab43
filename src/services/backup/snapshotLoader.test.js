import * as fc from 'fast-check';

import { loadRecords } from './recordTypes';
import { createSnapshotLoader } from './snapshotLoader';
import { seedDataset } from '../../../dev/sampleData/seedDataset';
import { manageEnvironments } from '../../../testing/manageEnvironments';
import { addDaysToDate } from '../../domain/dates';
import { splitIntoChunks } from '../../utils/collections';

const createEnvironment = manageEnvironments();

test('a write between any two pages completes at once, and the snapshot is consistent', async () => {
  const { services, clock } = await createEnvironment();
  const reports = Array.from({ length: 40 }, (_, index) => ({
    id: `report-${index}`,
    date: addDaysToDate('2026-09-01', index),
    blocks: Array(20).fill({}),
  }));
  await seedDataset(services, { reports });
  const loadSnapshot = createSnapshotLoader({
    ...services,
    ...services.database,
    getCurrentTime: () => clock.now,
  });

  for (let writeIndex = 0; writeIndex < 8; writeIndex += 1) {
    let pageIndex = -1;
    const { snapshot } = await loadSnapshot(async () => {
      pageIndex += 1;
      if (pageIndex === writeIndex) {
        // Every tenth report has the last block of a page, where the next page starts.
        const { id } = reports.splice(9, 1)[0];
        await services.reportService.deleteReport(id);
      }
    });

    expect(snapshot.records.reports).toHaveLength(39 - writeIndex);
    expect(snapshot.records).toEqual(await loadRecords(services.database));
  }
});

test('pages hold every number and text exactly as stored', async () => {
  const { services } = await createEnvironment();
  const blocks = fc.sample(
    fc.record({
      outputQty: fc.oneof(fc.constant(0.1 + 0.2), fc.double({ min: 1e-9, max: 1e18, noNaN: true })),
      output: fc.oneof(fc.string({ unit: 'binary' }), fc.json()),
    }),
    { seed: 4, numRuns: 100 },
  );
  const reports = splitIntoChunks(blocks, 20).map((chunk, index) => ({
    date: addDaysToDate('2026-09-01', index),
    blocks: chunk,
  }));
  await seedDataset(services, { reports });
  const { blockRepository } = services.database;

  expect(await blockRepository.listRecordsAfter(null, 100)).toEqual(
    await blockRepository.listRecords(),
  );
});
