import { acquireTabLock } from './tabLock';
import { createServices } from '../../src/services/createServices';
import { createSerialQueue } from '../../src/utils/serialQueue';
import { createOfficePhoto } from '../sampleData/officePhotos';
import { seedSampleMonth } from '../sampleData/sampleMonth';
import { seedDataset } from '../sampleData/seedDataset';

// Keeps a reload from restoring sample records that were deleted.
const SAMPLE_MARKER_KEY = 'dayfolio.isSampleMonthLoaded';
const SEED_OPTIONS = { createPhotoBytes: createOfficePhoto };

/** Owns `phase`: `starting`, `blocked`, `seeding`, `failed`, or `running`, which mounts App. */
export function createAppLifecycle({ devState, seedAdapters, waitUntilStorageIdle }) {
  const enqueueTask = createSerialQueue();
  const tabLock = acquireTabLock(() => devState.updateState({ phase: 'blocked' }));

  function runBeforeMount(task) {
    return enqueueTask(async () => {
      try {
        await tabLock;
        await task();
        devState.updateState({ phase: 'running' });
      } catch (error) {
        devState.updateState({ phase: 'failed', errorMessage: error.message });
        throw error;
      }
    });
  }

  // The returned services share the connection with App's but not its queues, so App's pending
  // transactions and file cleanup must finish first.
  async function unmountAppAndCreateServices() {
    devState.updateState({ phase: 'seeding' });
    await waitUntilStorageIdle();
    return createServices(seedAdapters);
  }

  /** Mounts App, after adding the sample month if it is selected and has never been added. */
  function startApp() {
    return runBeforeMount(async () => {
      if (devState.hasControl('sample', 'month') && !localStorage.getItem(SAMPLE_MARKER_KEY)) {
        await seedSampleMonth(await unmountAppAndCreateServices(), SEED_OPTIONS);
        localStorage.setItem(SAMPLE_MARKER_KEY, 'true');
      }
    });
  }

  function loadDataset(dataset) {
    return runBeforeMount(async () =>
      seedDataset(await unmountAppAndCreateServices(), dataset, SEED_OPTIONS),
    );
  }

  return { startApp, loadDataset, waitUntilStorageIdle };
}
