import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ProgressBar, Text, useTheme } from 'react-native-paper';

import { ActionButton } from './ActionButton';
import { layoutStyles } from './layoutStyles';
import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';

/**
 * A spinner, `label` and bar for running work. `fraction` is 0 to 1. The spinner is the platform's
 * and the bar is not eased, so that no animation competes with the work for the JavaScript thread.
 */
export function ProgressPanel({ label, fraction = 0, onCancel }) {
  const { colors } = useTheme();
  const { translateMessage } = useLocalizer();
  return (
    <View style={styles.panel}>
      <View style={layoutStyles.row}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="bodyMedium" accessibilityLiveRegion="polite" style={layoutStyles.fill}>
          {label}
        </Text>
        {onCancel && (
          <ActionButton mode="text" label={translateMessage('common.cancel')} onPress={onCancel} />
        )}
      </View>
      <View style={styles.bar}>
        <ProgressBar
          aria-label={label}
          aria-valuenow={Math.round(fraction * 100)}
          progress={fraction}
          animatedValue={fraction}
          style={[styles.bar, { backgroundColor: colors.outlineVariant }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  bar: { height: 6, borderRadius: 3 },
});
