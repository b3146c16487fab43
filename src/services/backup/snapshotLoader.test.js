import { loadRecords } from './recordTypes';
import { createSnapshotLoader } from './snapshotLoader';
import { seedDataset } from '../../../dev/sampleData/seedDataset';
import { manageEnvironments } from '../../../testing/manageEnvironments';
import { addDaysToDate } from '../../domain/dates';

const createEnvironment = manageEnvironments();

test('a write between any two pages completes at once, and the snapshot is consistent', async () => {
  const { services, clock } = await createEnvironment();
  const reports = Array.from({ length: 20 }, (_, index) => ({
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
        // Every fifth report has the last block of a page, where the next page starts.
        const { id } = reports.splice(4, 1)[0];
        await services.reportService.deleteReport(id);
      }
    });

    expect(snapshot.records.reports).toHaveLength(19 - writeIndex);
    expect(snapshot.records).toEqual(await loadRecords(services.database));
  }
});
