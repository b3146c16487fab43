import { StyleSheet } from 'react-native';
import { ActivityIndicator, Text, useTheme } from 'react-native-paper';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/tokens';

const ICON_SIZE = 20;

function getButtonColors(colors, { mode, isDestructive, disabled }) {
  const accentColor = isDestructive ? colors.error : colors.primary;
  const { containerColor, contentColor = accentColor } = {
    contained: {
      containerColor: accentColor,
      contentColor: isDestructive ? colors.onError : colors.onPrimary,
    },
    tonal: { containerColor: colors.primaryContainer, contentColor: colors.onPrimaryContainer },
    outlined: {},
    text: {},
  }[mode];
  return disabled
    ? {
        containerColor: containerColor && colors.surfaceDisabled,
        contentColor: colors.onSurfaceDisabled,
        borderColor: colors.surfaceDisabled,
      }
    : { containerColor, contentColor, borderColor: colors.outline };
}

/**
 * A Material button whose label wraps; Paper's Button truncates it at large text sizes. `mode` is
 * `contained`, `tonal`, `outlined` or `text`. `isStacked` puts the icon above the label.
 */
export function ActionButton({
  label,
  icon,
  onPress,
  mode = 'contained',
  isDestructive,
  isLoading,
  isStacked,
  disabled,
  style,
}) {
  const { colors } = useTheme();
  const { containerColor, contentColor, borderColor } = getButtonColors(colors, {
    mode,
    isDestructive,
    disabled,
  });

  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: containerColor, borderColor, borderWidth: mode === 'outlined' ? 1 : 0 },
        isStacked && styles.stackedButton,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size={ICON_SIZE} color={contentColor} />
      ) : (
        icon && <Icon name={icon} size={ICON_SIZE} color={contentColor} />
      )}
      <Text variant="labelLarge" style={[styles.label, { color: contentColor }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  stackedButton: {
    flexGrow: 1,
    flexDirection: 'column',
    justifyContent: 'flex-start',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
