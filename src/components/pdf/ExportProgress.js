import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { layoutStyles } from '../common/layoutStyles';
import { ProgressPanel } from '../common/ProgressPanel';
import { SectionCard } from '../common/SectionCard';

/** `progress` is `{ stage, fraction }`, and is absent until the export first reports it. */
export function ExportProgress({ progress, onCancel }) {
  const { translateMessage } = useLocalizer();
  const label = translateMessage(`pdfProgress.${progress?.stage ?? 'preparing'}`);
  return (
    <View style={[layoutStyles.content, styles.container]}>
      <SectionCard>
        <ProgressPanel label={label} fraction={progress?.fraction} onCancel={onCancel} />
      </SectionCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
});
