import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE } from '../../constants/tokens';

export function IconAction({ icon, label, disabled, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} disabled={disabled} style={styles.button} {...touchableProps}>
      <Icon
        name={icon}
        size={24}
        color={disabled ? colors.onSurfaceDisabled : colors.onSurfaceVariant}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
