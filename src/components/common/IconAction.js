import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import { MIN_TOUCH_SIZE } from '../../constants/tokens';

export function IconAction({ icon, label, onPress, disabled }) {
  return (
    <IconButton
      icon={icon}
      accessibilityLabel={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    margin: 0,
  },
});
