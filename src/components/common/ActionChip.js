import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/tokens';

/** A Material chip inside a touch target of full height; Paper's Chip is 32 dp high. */
export function ActionChip({ label, isSelected, disabled, onPress }) {
  const { colors } = useTheme();
  const enabledColor = isSelected ? colors.onPrimaryContainer : colors.onSurface;
  const chipColors = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { borderColor: disabled ? colors.surfaceDisabled : colors.outline };

  return (
    <TouchableRipple
      borderless
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, chipColors]}>
        <Text
          variant="labelLarge"
          style={{ color: disabled ? colors.onSurfaceDisabled : enabledColor }}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: SPACE.xs,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: SPACE.sm + SPACE.xs,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
