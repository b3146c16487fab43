import { AutomaticBackupGuide } from '../components/backup/AutomaticBackupGuide';
import { BackupFailure } from '../components/backup/BackupFailure';
import { DirectoryCard } from '../components/backup/DirectoryCard';
import { ActionButton } from '../components/common/ActionButton';
import { FlexibleRow } from '../components/common/FlexibleRow';
import { Notice } from '../components/common/Notice';
import { QueryView } from '../components/common/QueryView';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useAutomaticBackup } from '../hooks/backup/useAutomaticBackup';

/** `route.params.action` is the optional `initialAction` of `useAutomaticBackup`. */
export function AutomaticBackupScreen({ navigation, route }) {
  const { translateMessage, formatDate } = useLocalizer();
  const backup = useAutomaticBackup(route.params?.action);
  const { query, progress, otherBackup } = backup;
  const isEnabled = query.data?.mode === 'on';

  const footer = query.data && (
    <FlexibleRow>
      <ActionButton
        mode={isEnabled ? 'outlined' : 'contained'}
        label={translateMessage('restore.directory.choose')}
        disabled={backup.isRunning}
        onPress={backup.chooseDirectory}
      />
      {isEnabled && (
        <ActionButton
          label={translateMessage('automaticBackup.runBackup')}
          disabled={backup.isRunning}
          onPress={backup.runBackup}
        />
      )}
    </FlexibleRow>
  );

  const otherBackupNotice = otherBackup && (
    <Notice
      title={translateMessage('automaticBackup.otherTitle')}
      message={translateMessage('automaticBackup.otherMessage', {
        dateTime: formatDate(otherBackup.dateTime, 'dateTime'),
      })}
      action={{
        label: translateMessage('restore.fromDirectory'),
        onPress: () =>
          navigation.navigate('Restore', {
            isFromDirectory: true,
            directory: otherBackup.directory,
          }),
      }}
    />
  );

  return (
    <ScreenLayout title={translateMessage('automaticBackup.title')} footer={footer}>
      <QueryView query={query}>
        {(status) => (
          <ScrollContent tabIndex={0}>
            {otherBackupNotice}
            {status.failureReason && !progress && <BackupFailure reason={status.failureReason} />}
            {status.mode !== 'off' && <DirectoryCard status={status} progress={progress} />}
            <AutomaticBackupGuide canKeepPermission={status.canKeepPermission} />
            {status.mode !== 'off' && (
              <ActionButton
                mode="text"
                label={translateMessage('automaticBackup.disable')}
                disabled={backup.isRunning}
                onPress={backup.disableBackup}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
