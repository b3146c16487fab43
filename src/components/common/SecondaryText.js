import { Text, useTheme } from 'react-native-paper';

export function SecondaryText({ style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text variant="bodyMedium" style={[{ color: colors.onSurfaceVariant }, style]} {...textProps} />
  );
}
