import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/tokens';

/** One button per `{ value, label }` of `options`. Their widths follow their labels. */
export function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.group,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant },
      ]}
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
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
              {option.label}
            </Text>
          </Touchable>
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
