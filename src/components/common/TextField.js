import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, TextInput, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { IconAction } from './IconAction';
import { RADIUS, SPACE } from '../../constants/tokens';

const MAX_LABEL_FONT_SCALE = 1.5;

/**
 * A Material outlined field with its `errorMessage` below. `action` is IconAction props, and
 * `surfaceColor` the color behind the field. Unlike in Paper's TextInput, the label stays on the
 * outline, so a placeholder is visible before the focus and a keystroke renders no animated views.
 */
export function TextField({
  label,
  errorMessage,
  action,
  minHeight,
  surfaceColor,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors, fonts } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const accentColor = errorMessage ? colors.error : isFocused && colors.primary;

  useEffect(() => {
    // iOS has no live regions.
    if (errorMessage && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(errorMessage, { queue: true });
    }
  }, [errorMessage]);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View>
      <View style={styles.field}>
        <View
          style={[
            styles.outline,
            { borderColor: accentColor || colors.outline, borderWidth: accentColor ? 2 : 1 },
          ]}
        />
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(errorMessage)}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.primary}
          // iOS scrolls the screen to the cursor only if the field does not scroll itself.
          scrollEnabled={!inputProps.multiline}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            action && styles.inputBeforeAction,
            { minHeight, color: colors.onSurface, fontFamily: fonts.bodyLarge.fontFamily },
          ]}
          {...inputProps}
        />
        {action && (
          <View style={styles.action}>
            <IconAction accessibilityHint={label} {...action} />
          </View>
        )}
        <View aria-hidden style={styles.labelRow}>
          <Text
            variant="bodySmall"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            testID="field-label"
            style={[
              styles.label,
              {
                color: accentColor || colors.onSurfaceVariant,
                backgroundColor: surfaceColor ?? colors.surfaceVariant,
              },
            ]}
          >
            {label}
          </Text>
        </View>
      </View>
      {errorMessage && (
        <Text
          role="alert"
          accessibilityLiveRegion="polite"
          variant="bodySmall"
          style={[styles.error, { color: colors.error }]}
        >
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', minHeight: 52, marginTop: 6 },
  outline: { position: 'absolute', inset: 0, borderRadius: RADIUS.control, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    padding: SPACE.md,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputBeforeAction: { paddingRight: 0 },
  action: { paddingTop: 2 },
  labelRow: {
    position: 'absolute',
    top: -SPACE.md,
    left: 12,
    right: 12,
    height: SPACE.xl,
    alignItems: 'flex-start',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  label: { paddingHorizontal: SPACE.xs },
  error: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
});
