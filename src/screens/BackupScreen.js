import { BackupProgress } from '../components/backup/BackupProgress';
import { BackupResult } from '../components/backup/BackupResult';
import { ActionButton } from '../components/common/ActionButton';
import { EmptyState } from '../components/common/EmptyState';
import { FlexibleRow } from '../components/common/FlexibleRow';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useBackup } from '../hooks/backup/useBackup';
import { describeBackupError } from '../i18n/backupErrors';

export function BackupScreen() {
  const localizer = useLocalizer();
  const { translateMessage, formatFileSize } = localizer;
  const backup = useBackup();
  const { result, largePlan, error } = backup;

  function renderContent() {
    if (result) {
      return <BackupResult result={result} />;
    }
    if (backup.isRunning) {
      return (
        <BackupProgress
          progress={backup.progress}
          initialStage="loading"
          onCancel={backup.cancelOperation}
        />
      );
    }
    if (largePlan) {
      return (
        <EmptyState
          icon="alert-outline"
          tone="warning"
          title={translateMessage('backup.largeTitle')}
          message={translateMessage('backup.largeMessage', {
            size: formatFileSize(largePlan.sizeBytes),
            reducedSize: formatFileSize(largePlan.sizeWithoutAttachmentsBytes),
          })}
        >
          <ActionButton
            label={translateMessage('backup.withAttachments')}
            onPress={() => backup.continueBackup(true)}
          />
          <ActionButton
            mode="outlined"
            label={translateMessage('backup.withoutAttachments')}
            onPress={() => backup.continueBackup(false)}
          />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon={error ? 'alert-circle-outline' : 'database-export-outline'}
        tone={error ? 'error' : 'info'}
        title={translateMessage('backup.cancelledTitle')}
        message={
          error
            ? describeBackupError(error, localizer)
            : translateMessage('backup.cancelledMessage')
        }
      >
        <ActionButton
          label={translateMessage(error ? 'common.retry' : 'backup.create')}
          onPress={backup.startBackup}
        />
      </EmptyState>
    );
  }

  const footer = result && (
    <FlexibleRow>
      <ActionButton
        mode="outlined"
        icon="download-outline"
        label={translateMessage('common.save')}
        isLoading={backup.isSaving}
        onPress={backup.saveFile}
      />
      <ActionButton
        icon="share-variant-outline"
        label={translateMessage('common.share')}
        onPress={backup.shareFile}
      />
    </FlexibleRow>
  );

  return (
    <ScreenLayout title={translateMessage('settings.backup')} footer={footer}>
      <ScrollContent>{renderContent()}</ScrollContent>
    </ScreenLayout>
  );
}
