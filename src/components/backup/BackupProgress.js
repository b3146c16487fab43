import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { ProgressPanel } from '../common/ProgressPanel';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';

/** `progress` is `{ phase, fraction }`, or null before the task reports `initialPhase`. */
export function BackupProgress({ progress, initialPhase, onCancel }) {
  const { translateMessage } = useLocalizer();
  const phase = progress?.phase ?? initialPhase;
  return (
    <View style={styles.container}>
      <SectionCard>
        <ProgressPanel
          label={translateMessage(`backupProgress.${phase}`)}
          fraction={progress?.fraction}
          onCancel={phase === 'finishing' ? undefined : onCancel}
        />
        <SecondaryText>{translateMessage('backupProgress.hint')}</SecondaryText>
      </SectionCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
});
