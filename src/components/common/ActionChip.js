import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/tokens';

/** A Material chip inside a touch target of full height; Paper's Chip is 32 dp high. */
export function ActionChip({ label, icon, isSelected, disabled, ...touchableProps }) {
  const { colors } = useTheme();
  const enabledColor = isSelected ? colors.onPrimaryContainer : colors.onSurface;
  const chipColors = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { borderColor: disabled ? colors.surfaceDisabled : colors.outline };

  return (
    <Touchable disabled={disabled} style={styles.target} {...touchableProps}>
      <View style={[styles.chip, chipColors]}>
        {icon && <Icon name={icon} size={18} color={colors.primary} />}
        <Text
          variant="labelLarge"
          style={[
            layoutStyles.shrink,
            { color: disabled ? colors.onSurfaceDisabled : enabledColor },
          ]}
        >
          {label}
        </Text>
      </View>
    </Touchable>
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
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm + SPACE.xs,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
