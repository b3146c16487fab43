import { StyleSheet, View } from 'react-native';
import { Avatar, Text, useTheme } from 'react-native-paper';

import { layoutStyles } from './layoutStyles';
import { SecondaryText } from './SecondaryText';
import { TONES } from '../../constants/theme';
import { SPACE } from '../../constants/tokens';

/** A centered icon, title and message. `children` are the buttons that say what to do next. */
export function EmptyState({ icon, tone = 'info', title, message, children }) {
  const { colors } = useTheme();
  const { containerRole, contentRole } = TONES[tone];
  return (
    <View style={styles.container}>
      {icon && (
        <Avatar.Icon
          icon={icon}
          size={64}
          color={colors[contentRole]}
          style={{ backgroundColor: colors[containerRole] }}
        />
      )}
      <Text variant="titleMedium" style={[layoutStyles.bold, layoutStyles.centeredText]}>
        {title}
      </Text>
      {message && <SecondaryText style={styles.message}>{message}</SecondaryText>}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
  },
  message: { maxWidth: 360, textAlign: 'center' },
  actions: { maxWidth: '100%', marginTop: SPACE.sm, gap: SPACE.sm },
});
