import { StyleSheet, Text, View } from 'react-native';

import { DEV_COLORS, devTextStyles } from './devTheme';

export function FullScreenNotice({ title, message, children }) {
  return (
    <View style={styles.container}>
      <Text role="heading" style={[devTextStyles.heading, styles.text]}>
        {title}
      </Text>
      <Text role="status" style={[devTextStyles.body, styles.text]}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'center',
    gap: 16,
    padding: 32,
    backgroundColor: DEV_COLORS.background,
  },
  text: { textAlign: 'center' },
});
