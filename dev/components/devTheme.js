import { StyleSheet } from 'react-native';

// Unlike the app's theme on purpose, so that tooling is not mistaken for the app.
export const DEV_COLORS = {
  background: '#18212B',
  text: '#F1F4F7',
  secondaryText: '#B4C0CC',
  accent: '#1F6FD0',
};

export const devTextStyles = StyleSheet.create({
  heading: { color: DEV_COLORS.text, fontSize: 20, fontWeight: '700' },
  body: { color: DEV_COLORS.text, fontSize: 15, lineHeight: 22 },
  caption: { color: DEV_COLORS.secondaryText, fontSize: 13, lineHeight: 18 },
});
