import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useMountEffect } from '../common/useMountEffect';

/**
 * The first pass of a restore. It opens the picker on mount: for a file, or with `isFromDirectory`
 * for a directory, unless `directory` is given. `installations` lists a directory's snapshots, and
 * `backup` is the validated file or snapshot.
 */
export function useBackupSelection({ isFromDirectory, directory: initialDirectory }, runOperation) {
  const { restoreService, automaticBackupService } = useServices();
  const [installations, setInstallations] = useState(null);
  const [backup, setBackup] = useState(null);

  const chooseFile = () =>
    runOperation(async (operationOptions) => {
      const pickedFile = await restoreService.pickBackupFile();
      if (pickedFile) {
        setBackup(null);
        setBackup(await restoreService.openBackup(pickedFile, operationOptions));
      }
    });

  const openDirectory = (knownDirectory) =>
    runOperation(async () => {
      const directory = knownDirectory ?? (await restoreService.pickDirectory());
      if (directory) {
        setInstallations(null);
        setInstallations(await restoreService.listInstallations(directory));
      }
    });

  const openSnapshot = (installation, snapshotIndex) =>
    runOperation(async (operationOptions) =>
      setBackup(await restoreService.openSnapshot(installation, snapshotIndex, operationOptions)),
    );

  useEffect(() => automaticBackupService.suspendRuns(), [automaticBackupService]);
  useMountEffect(() => (isFromDirectory ? openDirectory(initialDirectory) : chooseFile()));
  useEffect(
    () => () => {
      if (backup) {
        restoreService.closeBackup(backup);
      }
    },
    [backup, restoreService],
  );

  return {
    installations,
    backup,
    openPicker: () => (isFromDirectory ? openDirectory() : chooseFile()),
    openSnapshot,
    clearBackup: () => setBackup(null),
  };
}
