import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { createBackupDirectory } from '../../dev/adapters/backupDirectory';

/**
 * Returns the `backupDirectory` adapter. A test changes its `controls`: the `pickedPath`, which is
 * null for a cancellation, `hasPermission`, which a pick sets, and `canKeepPermission`.
 */
export function createNodeBackupDirectory(fileSystem, rootDirectory) {
  const controls = {
    pickedPath: join(rootDirectory, 'Backups'),
    hasPermission: true,
    canKeepPermission: true,
  };
  const adapter = createBackupDirectory(fileSystem, {
    canKeepPermission: () => controls.canKeepPermission,
    hasPermission: () => controls.hasPermission,
    pickFileUri() {
      controls.hasPermission ||= controls.pickedPath !== null;
      return controls.pickedPath && `${pathToFileURL(controls.pickedPath).href}/`;
    },
  });
  return Object.assign(adapter, { controls });
}
