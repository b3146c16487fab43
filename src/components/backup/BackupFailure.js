import { useLocalizer } from '../../contexts/LocalizerContext';
import { Notice } from '../common/Notice';

/** The cause of the automatic backup's failure, and its remedy. */
export function BackupFailure({ reason, action }) {
  const { translateMessage } = useLocalizer();
  return (
    <Notice
      tone="warning"
      title={translateMessage('automaticBackup.failedTitle')}
      message={translateMessage(`automaticBackup.failures.${reason}`)}
      action={action}
    />
  );
}
