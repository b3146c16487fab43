import { BackupProgress } from '../components/backup/BackupProgress';
import { BackupResult } from '../components/backup/BackupResult';
import { BackupScopeCard } from '../components/backup/BackupScopeCard';
import { UnwrittenBackup } from '../components/backup/UnwrittenBackup';
import { ActionButton } from '../components/common/ActionButton';
import { FlexibleRow } from '../components/common/FlexibleRow';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useBackup } from '../hooks/backup/useBackup';

export function BackupScreen() {
  const { translateMessage } = useLocalizer();
  const backup = useBackup();
  const { plan, result, createBackup } = backup;

  function renderContent() {
    if (backup.isRunning && !result) {
      return (
        <BackupProgress
          progress={backup.progress}
          initialStage="loading"
          onCancel={backup.cancelOperation}
        />
      );
    }
    const scopeCard = plan && (
      <BackupScopeCard plan={plan} isWritten={Boolean(result)} onChange={createBackup} />
    );
    return result ? (
      <BackupResult result={result}>{scopeCard}</BackupResult>
    ) : (
      <>
        <UnwrittenBackup {...backup} />
        {scopeCard}
      </>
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
      <ScrollContent tabIndex={0}>{renderContent()}</ScrollContent>
    </ScreenLayout>
  );
}
