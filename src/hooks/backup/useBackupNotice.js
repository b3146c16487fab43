import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useBackupStatusQuery } from './useBackupStatusQuery';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useOperation } from '../common/useOperation';
import { useToday } from '../common/useToday';

const ACTIONS = {
  chooseDirectory: {
    labelKey: 'restore.directory.choose',
    route: ['AutomaticBackup', { action: 'chooseDirectory' }],
  },
  runBackup: {
    labelKey: 'automaticBackup.runBackup',
    route: ['AutomaticBackup', { action: 'runBackup' }],
  },
  createFile: { labelKey: 'settings.backup', route: ['Backup'] },
};

function listActionNames({ kind, failureReason }) {
  return {
    offer: ['chooseDirectory'],
    overdue: ['chooseDirectory', 'createFile'],
    paused: ['chooseDirectory'],
    unfinished: ['runBackup'],
    monthly: ['createFile'],
    failure: [failureReason === 'directoryUnavailable' ? 'chooseDirectory' : 'runBackup'],
  }[kind];
}

/** Returns History's `notice`, if there is one, and the button props of its `actions`. */
export function useBackupNotice() {
  const navigation = useNavigation();
  const { backupStatusService } = useServices();
  const { translateMessage } = useLocalizer();
  const { runOperation } = useOperation();
  const today = useToday();
  const { data: notice } = useBackupStatusQuery(
    useCallback(() => backupStatusService.getNotice(today), [backupStatusService, today]),
  );

  return {
    notice,
    actions: (notice ? listActionNames(notice) : []).map((name) => ({
      label: translateMessage(ACTIONS[name].labelKey),
      onPress: () => navigation.navigate(...ACTIONS[name].route),
    })),
    dismissNotice: () => runOperation(backupStatusService.dismissNotice),
  };
}
