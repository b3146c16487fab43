import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';

import { DEV_COLORS } from './devTheme';

export function DevButton({ label, onPress }) {
  return (
    <Button
      mode="contained"
      buttonColor={DEV_COLORS.accent}
      textColor="white"
      contentStyle={styles.content}
      onPress={onPress}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 48 },
});
