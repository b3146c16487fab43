import { useLocalizer } from '../../contexts/LocalizerContext';
import { ProgressCard } from '../common/ProgressCard';
import { SecondaryText } from '../common/SecondaryText';

/** `progress` is `{ stage, fraction }`, or null before the operation reports `initialStage`. */
export function BackupProgress({ progress, initialStage, onCancel }) {
  const { translateMessage } = useLocalizer();
  const stage = progress?.stage ?? initialStage;
  return (
    <ProgressCard
      label={translateMessage(`backupProgress.${stage}`)}
      fraction={progress?.fraction}
      onCancel={stage === 'finishing' ? undefined : onCancel}
    >
      <SecondaryText>{translateMessage('backupProgress.hint')}</SecondaryText>
    </ProgressCard>
  );
}
