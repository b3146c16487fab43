import { updateControl } from './controlQuery';
import { acquireTabLock } from './tabLock';
import { createServices } from '../../src/services/createServices';
import { createSerialQueue } from '../../src/utils/serialQueue';
import { deleteAppFiles } from '../adapters/opfs';
import { createOfficePhoto } from '../sampleData/officePhotos';
import { seedSampleMonth } from '../sampleData/sampleMonth';
import { seedDataset } from '../sampleData/seedDataset';

// Keeps a reload from restoring sample records that were deleted.
const SAMPLE_MARKER_KEY = 'dayfolio.isSampleMonthLoaded';
const DATASET_MARKER_KEY = 'dayfolio.isInitialDatasetLoaded';
const SEED_OPTIONS = { createPhotoBytes: createOfficePhoto };

/** Owns `phase`: `starting`, `blocked`, `seeding`, `failed`, or `running`, which mounts App. */
export function createAppLifecycle({ devState, seedAdapters, waitUntilStorageIdle }) {
  const enqueueOperation = createSerialQueue();
  const tabLock = acquireTabLock(() => devState.updateState({ phase: 'blocked' }));

  function runBeforeMount(operation) {
    return enqueueOperation(async () => {
      try {
        await tabLock;
        await operation();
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
    const services = await createServices(seedAdapters);
    await services.storageReserve.allocateReserve();
    return services;
  }

  async function seedOnce(markerKey, seedData) {
    if (!localStorage.getItem(markerKey)) {
      await seedData(await unmountAppAndCreateServices());
      localStorage.setItem(markerKey, 'true');
    }
  }

  /** The control applies once, so that a reload keeps the new installation's data. */
  async function reinstallApp() {
    await deleteAppFiles();
    updateControl(devState, 'install', null);
    localStorage.removeItem(SAMPLE_MARKER_KEY);
  }

  /** Mounts App, after adding a test's `window.initialDataset` and the sample month if selected. */
  function startApp() {
    return runBeforeMount(async () => {
      if (devState.hasControl('install', 'fresh')) {
        await reinstallApp();
      }
      if (window.initialDataset) {
        await seedOnce(DATASET_MARKER_KEY, (services) =>
          seedDataset(services, window.initialDataset, SEED_OPTIONS),
        );
      }
      if (devState.hasControl('sample', 'month')) {
        await seedOnce(SAMPLE_MARKER_KEY, (services) => seedSampleMonth(services, SEED_OPTIONS));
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
