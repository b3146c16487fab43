import sharp from 'sharp';

import { createPhotoJpeg } from '../fixtures/photos';

/** Resolves to the input files of the contract cases, in Base64. */
export async function createContractFixtures() {
  const create = { width: 8, height: 8, channels: 4, background: 'transparent' };
  const rotatedPhoto = await createPhotoJpeg({ width: 400, height: 320, orientation: 6 });
  return {
    rotatedPhoto: rotatedPhoto.toString('base64'),
    transparentPng: (await sharp({ create }).png().toBuffer()).toString('base64'),
  };
}

/**
 * Resolves to the parameter of a case's `run`. `target` has the adapters and
 * `setStorageFull(isFull)`. Like `run`, this function is serialized for the browser.
 */
export async function createContractContext(target, fixtures) {
  const directoryUri = `${target.fileSystem.cacheDirectory}${target.createId()}/`;
  await target.fileSystem.createDirectory(directoryUri);
  return {
    ...target,
    fixtures,
    directoryUri,
    fileUri: `${directoryUri}file`,
    otherUri: `${directoryUri}other`,
    /** Resolves to `resolved`, or to the code under which services see the rejection. */
    getOutcome: (promise) =>
      promise.then(
        () => 'resolved',
        (error) => (error.name === 'AppError' ? error.code : 'UNEXPECTED'),
      ),
  };
}
