import { StyleSheet, View } from 'react-native';

import { BackupFailure } from './BackupFailure';
import { SPACE } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { useBackupAction } from '../../hooks/backup/useBackupAction';
import { useBackupStatusQuery } from '../../hooks/backup/useBackupStatusQuery';

/** Stands above History's calendar, because a small screen shows nothing below it. */
export function BackupFailureNotice() {
  const { automaticBackupService } = useServices();
  const createAction = useBackupAction();
  const reason = useBackupStatusQuery(automaticBackupService.getStatus, { isLive: false }).data
    ?.failureReason;
  return reason ? (
    <View style={styles.container}>
      <BackupFailure
        reason={reason}
        action={createAction(reason === 'directoryUnavailable' ? 'chooseDirectory' : 'runBackup')}
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACE.sm },
});
