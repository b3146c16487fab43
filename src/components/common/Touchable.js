import { useContext } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';

import { TapContext } from '../../contexts/TapContext';

const RIPPLE = { color: 'rgba(128, 128, 128, 0.24)', foreground: true };

/**
 * The base of every control: it shows the press, and calls `onPress` without arguments unless the
 * tap is the second of a double tap. `isRepeatable` controls, such as arrows, take every tap.
 */
export function Touchable({ onPress, isRepeatable, style, ...pressableProps }) {
  const acceptTap = useContext(TapContext);

  function handlePress(event) {
    // A press by keyboard or screen reader has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (isRepeatable || !pageX || acceptTap({ pageX, pageY })) {
      return onPress();
    }
  }

  return (
    <Pressable
      role="button"
      android_ripple={RIPPLE}
      onPress={handlePress}
      style={
        Platform.OS === 'android'
          ? [styles.rippleBounds, style]
          : ({ pressed }) => [style, pressed && styles.pressed]
      }
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  rippleBounds: { overflow: 'hidden' },
  pressed: { opacity: 0.6 },
});
