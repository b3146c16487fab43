import { useLocalizer } from '../../contexts/LocalizerContext';
import { ErrorCode, hasErrorCode } from '../../domain/errors';
import { describeBackupError } from '../../i18n/backupErrors';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';

/** Says why there is no file yet, and offers the ways to get one. Takes the result of `useBackup`. */
export function UnwrittenBackup({ plan, needsSizeChoice, error, createBackup }) {
  const localizer = useLocalizer();
  const { translateMessage, formatFileSize } = localizer;
  const sizes = plan && {
    size: formatFileSize(plan.sizeBytes),
    reducedSize: formatFileSize(plan.sizeBytes - plan.attachmentBytes),
  };
  const omitButton = (
    <ActionButton
      mode="outlined"
      label={translateMessage('backup.withoutAttachments')}
      onPress={() => createBackup({ includesAttachments: false })}
    />
  );

  if (needsSizeChoice) {
    return (
      <EmptyState
        icon="alert-outline"
        tone="warning"
        title={translateMessage('backup.largeTitle')}
        message={translateMessage('backup.largeMessage', sizes)}
      >
        <ActionButton
          label={translateMessage('backup.withAttachments')}
          onPress={() => createBackup({ includesAttachments: true })}
        />
        {omitButton}
      </EmptyState>
    );
  }

  const canReduceSize = hasErrorCode(error, ErrorCode.STORAGE_FULL) && plan?.attachmentBytes > 0;
  const errorMessage = canReduceSize
    ? translateMessage('backup.noSpaceMessage', sizes)
    : error && describeBackupError(error, localizer);
  return (
    <EmptyState
      icon={error ? 'alert-circle-outline' : 'database-export-outline'}
      tone={error ? 'error' : 'info'}
      title={translateMessage('backup.cancelledTitle')}
      message={errorMessage ?? translateMessage('backup.cancelledMessage')}
    >
      <ActionButton
        label={translateMessage(error ? 'common.retry' : 'backup.create')}
        onPress={() => createBackup()}
      />
      {canReduceSize && omitButton}
    </EmptyState>
  );
}
