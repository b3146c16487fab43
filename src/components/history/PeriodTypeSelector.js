import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { PERIOD_TYPES } from '../../domain/periods';

/** Segmented buttons of full touch height, whose widths follow their labels at large text sizes. */
export function PeriodTypeSelector({ value, onChange }) {
  const { colors } = useTheme();
  const { translateMessage } = useLocalizer();
  return (
    <View
      role="radiogroup"
      aria-label={translateMessage('periods.label')}
      style={[
        styles.group,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant },
      ]}
    >
      {PERIOD_TYPES.map((periodType) => {
        const isChecked = periodType === value;
        return (
          <TouchableRipple
            key={periodType}
            borderless
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(periodType)}
            style={[styles.segment, isChecked && { backgroundColor: colors.primaryContainer }]}
          >
            <Text
              variant="labelLarge"
              style={
                isChecked
                  ? [styles.checkedLabel, { color: colors.onPrimaryContainer }]
                  : { color: colors.onSurfaceVariant }
              }
            >
              {translateMessage(`periods.${periodType}`)}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderWidth: 1, borderRadius: RADIUS.card },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.card - 1,
  },
  checkedLabel: { fontWeight: '700' },
});
