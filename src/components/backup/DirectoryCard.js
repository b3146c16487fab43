import { useLocalizer } from '../../contexts/LocalizerContext';
import { describeLastBackup } from '../../i18n/backupStatus';
import { Notice } from '../common/Notice';
import { ProgressPanel } from '../common/ProgressPanel';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';

/** The chosen directory and its latest backup, or the `progress` of the running one. */
export function DirectoryCard({ status, progress }) {
  const localizer = useLocalizer();
  const { translateMessage } = localizer;
  return (
    <SectionCard
      title={
        status.failureReason ? undefined : translateMessage(`automaticBackup.modes.${status.mode}`)
      }
    >
      {Boolean(status.directoryName) && (
        <SecondaryText>
          {translateMessage('automaticBackup.directory', { name: status.directoryName })}
        </SecondaryText>
      )}
      {progress ? (
        <ProgressPanel
          label={translateMessage(`backupProgress.${progress.stage}`)}
          fraction={progress.fraction}
        />
      ) : (
        <SecondaryText>{describeLastBackup(status, localizer)}</SecondaryText>
      )}
      {status.missingFileCount > 0 && (
        <Notice
          tone="warning"
          message={translateMessage('backup.missingTitle', { count: status.missingFileCount })}
        />
      )}
    </SectionCard>
  );
}
