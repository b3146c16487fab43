import { BackupPreview } from '../components/backup/BackupPreview';
import { BackupProgress } from '../components/backup/BackupProgress';
import { MergeReview } from '../components/backup/MergeReview';
import { RestoreResult } from '../components/backup/RestoreResult';
import { ActionButton } from '../components/common/ActionButton';
import { EmptyState } from '../components/common/EmptyState';
import { FlexibleRow } from '../components/common/FlexibleRow';
import { Notice } from '../components/common/Notice';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { useLocalizer } from '../contexts/LocalizerContext';
import { ErrorCode, hasErrorCode } from '../domain/errors';
import { useRestore } from '../hooks/backup/useRestore';
import { describeBackupError } from '../i18n/backupErrors';

export function RestoreScreen({ navigation }) {
  const localizer = useLocalizer();
  const { translateMessage } = localizer;
  const restore = useRestore();
  const { backup, result, error } = restore;
  const isFileInvalid = hasErrorCode(error, ErrorCode.BACKUP_INVALID);
  const failure = error && {
    tone: 'error',
    title: translateMessage(isFileInvalid ? 'errors.BACKUP_INVALID' : 'restore.failedTitle'),
    message: [
      describeBackupError(error, localizer),
      isFileInvalid && translateMessage('restore.dataUnchanged'),
    ]
      .filter(Boolean)
      .join('\n\n'),
  };

  const renderLayout = (content, footer) => (
    <ScreenLayout title={translateMessage('settings.restore')} footer={footer}>
      <ScrollContent tabIndex={0}>{content}</ScrollContent>
    </ScreenLayout>
  );

  if (restore.isRunning) {
    return renderLayout(
      <BackupProgress
        progress={restore.progress}
        initialStage="reading"
        onCancel={restore.cancelOperation}
      />,
    );
  }
  if (result) {
    return renderLayout(
      <RestoreResult result={result} />,
      <ActionButton
        label={translateMessage('common.done')}
        onPress={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
      />,
    );
  }
  if (restore.mergeReview && !isFileInvalid) {
    return (
      <ScreenLayout
        title={translateMessage('merge.reviewTitle')}
        footer={
          <ActionButton label={translateMessage('merge.finish')} onPress={restore.finishMerge} />
        }
      >
        <MergeReview review={restore.mergeReview}>{failure && <Notice {...failure} />}</MergeReview>
      </ScreenLayout>
    );
  }
  if (backup && !isFileInvalid) {
    return renderLayout(
      <>
        {failure && <Notice {...failure} />}
        <BackupPreview backup={backup} onChooseFile={restore.chooseFile} />
      </>,
      <FlexibleRow>
        <ActionButton
          mode="outlined"
          isDestructive
          label={translateMessage('restore.replaceAll')}
          onPress={restore.replaceAllData}
        />
        <ActionButton label={translateMessage('restore.merge')} onPress={restore.startMerge} />
      </FlexibleRow>,
    );
  }
  return renderLayout(
    <EmptyState
      icon={failure ? 'file-alert-outline' : 'backup-restore'}
      title={translateMessage('restore.chooseTitle')}
      message={translateMessage('restore.chooseMessage')}
      {...failure}
    >
      <ActionButton
        label={translateMessage(isFileInvalid ? 'restore.chooseAnotherFile' : 'restore.chooseFile')}
        onPress={restore.chooseFile}
      />
    </EmptyState>,
  );
}
