import { BACKUP_DIRECTORY } from './opfs';
import { updateControl } from '../controls/controlQuery';

/** The `picker` of `createBackupDirectory`. It always chooses BACKUP_DIRECTORY. */
export function createDirectoryPicker(devState) {
  const isRevoked = () => devState.hasControl('backupDirectory', 'revoked');
  const canKeepPermission = () => !devState.hasControl('backupDirectory', 'unsupported');
  let isPickedSinceLaunch = false;

  return {
    canKeepPermission,
    hasPermission: () => !isRevoked() && (canKeepPermission() || isPickedSinceLaunch),
    pickFileUri() {
      isPickedSinceLaunch = true;
      if (isRevoked()) {
        updateControl(devState, 'backupDirectory', null);
      }
      return BACKUP_DIRECTORY;
    },
  };
}
