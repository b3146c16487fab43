import { StyleSheet, View } from 'react-native';

import { ProgressPanel } from './ProgressPanel';
import { SectionCard } from './SectionCard';

/** A ProgressPanel above `children`, centered in the content of a screen. */
export function ProgressCard({ children, ...panelProps }) {
  return (
    <View style={styles.container}>
      <SectionCard>
        <ProgressPanel {...panelProps} />
        {children}
      </SectionCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
});
