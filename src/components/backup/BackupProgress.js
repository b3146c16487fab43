import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { ProgressPanel } from '../common/ProgressPanel';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';

/** `progress` is `{ stage, fraction }`, or null before the task reports `initialStage`. */
export function BackupProgress({ progress, initialStage, onCancel }) {
  const { translateMessage } = useLocalizer();
  const stage = progress?.stage ?? initialStage;
  return (
    <View style={styles.container}>
      <SectionCard>
        <ProgressPanel
          label={translateMessage(`backupProgress.${stage}`)}
          fraction={progress?.fraction}
          onCancel={stage === 'finishing' ? undefined : onCancel}
        />
        <SecondaryText>{translateMessage('backupProgress.hint')}</SecondaryText>
      </SectionCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
});
