import { StyleSheet, View } from 'react-native';
import { Text, TextInput, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/tokens';

/** An outlined field with its `errorMessage` below. `action` is `{ icon, label, onPress }`. */
export function TextField({ label, errorMessage, action, minHeight, ...inputProps }) {
  const { colors } = useTheme();
  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        aria-invalid={Boolean(errorMessage)}
        error={Boolean(errorMessage)}
        // iOS scrolls the screen to the cursor only if the field does not scroll itself.
        scrollEnabled={!inputProps.multiline}
        outlineStyle={styles.outline}
        contentStyle={{ minHeight }}
        style={{ backgroundColor: colors.surfaceVariant }}
        right={
          action && (
            <TextInput.Icon
              icon={action.icon}
              accessibilityLabel={action.label}
              accessibilityHint={label}
              forceTextInputFocus={false}
              onPress={() => action.onPress()}
              style={styles.action}
            />
          )
        }
        {...inputProps}
      />
      {errorMessage && (
        <Text
          role="alert"
          aria-live="polite"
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
  outline: { borderRadius: RADIUS.control },
  action: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2 },
  error: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
});
