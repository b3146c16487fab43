import { BackupChooser } from '../components/backup/BackupChooser';
import { BackupPreview } from '../components/backup/BackupPreview';
import { BackupProgress } from '../components/backup/BackupProgress';
import { MergeReview } from '../components/backup/MergeReview';
import { RestoreResult } from '../components/backup/RestoreResult';
import { ActionButton } from '../components/common/ActionButton';
import { FlexibleRow } from '../components/common/FlexibleRow';
import { Notice } from '../components/common/Notice';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { useLocalizer } from '../contexts/LocalizerContext';
import { ErrorCode, hasErrorCode } from '../domain/errors';
import { useRestore } from '../hooks/backup/useRestore';
import { describeRestoreError } from '../i18n/backupErrors';

/** `route.params` is the optional `origin` of `useRestore`. */
export function RestoreScreen({ navigation, route }) {
  const localizer = useLocalizer();
  const { translateMessage } = localizer;
  const origin = route.params ?? {};
  const restore = useRestore(origin);
  const { backup, result, error } = restore;
  const isFileInvalid = hasErrorCode(error, ErrorCode.BACKUP_INVALID);
  const failure = error && {
    tone: 'error',
    title: translateMessage(isFileInvalid ? 'errors.BACKUP_INVALID' : 'restore.failedTitle'),
    message: `${describeRestoreError(error, localizer)}\n\n${translateMessage('restore.dataUnchanged')}`,
  };

  const renderLayout = (content, footer) => (
    <ScreenLayout
      title={translateMessage(
        origin.isFromDirectory ? 'restore.fromDirectory' : 'settings.restore',
      )}
      footer={footer}
    >
      {/* Each step starts at the top. */}
      <ScrollContent key={Boolean(footer)} tabIndex={0}>
        {content}
      </ScrollContent>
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
  if (restore.mergeReview) {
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
  if (backup) {
    return renderLayout(
      <>
        {failure && <Notice {...failure} />}
        <BackupPreview backup={backup} />
        {!origin.isFromDirectory && (
          <ActionButton
            mode="text"
            label={translateMessage('restore.file.chooseAnother')}
            onPress={restore.openPicker}
          />
        )}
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
  return renderLayout(<BackupChooser {...origin} {...restore} failure={failure} />);
}
