import { StyleSheet, View } from 'react-native';

import { BackupFailure } from './BackupFailure';
import { SPACE } from '../../constants/tokens';
import { useBackupAction } from '../../hooks/backup/useBackupAction';
import { useBackupNotice } from '../../hooks/backup/useBackupNotice';

/** Stands above History's calendar, because a small screen shows nothing below it. */
export function BackupFailureNotice() {
  const createAction = useBackupAction();
  const reason = useBackupNotice({ isLive: false }).notice?.failureReason;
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
