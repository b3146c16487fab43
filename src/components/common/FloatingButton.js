import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { FAB_SIZE, MIN_TOUCH_SIZE } from '../../constants/tokens';

/** An `isSecondary` button is smaller and tonal. */
export function FloatingButton({ icon, label, onPress, isSecondary }) {
  const { colors } = useTheme();
  const size = isSecondary ? MIN_TOUCH_SIZE : FAB_SIZE;
  const backgroundColor = isSecondary ? colors.primaryContainer : colors.primary;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
    >
      <Icon
        name={icon}
        size={24}
        color={isSecondary ? colors.onPrimaryContainer : colors.onPrimary}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: FAB_SIZE / 2,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.3)',
  },
});
