import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { ActionButton } from './ActionButton';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { TONES } from '../../constants/theme';
import { RADIUS, SPACE } from '../../constants/tokens';

const APPEARANCES = {
  info: { icon: 'information-outline', accentRole: 'primary' },
  success: { icon: 'check-circle-outline', accentRole: 'secondary' },
  warning: { icon: 'alert-outline', accentRole: 'tertiary' },
  error: { icon: 'alert-circle-outline', accentRole: 'error' },
};

/** An inline message. `action` is optional ActionButton props. */
export function Notice({ tone = 'info', title, message, action }) {
  const { colors, dark } = useTheme();
  const { icon, accentRole } = APPEARANCES[tone];
  const containerColor = colors[TONES[tone].containerRole];
  // The dark container colors are too saturated for a large area, so they only outline it.
  const surfaceStyle = {
    backgroundColor: dark ? colors.surface : containerColor,
    borderColor: containerColor,
  };

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, surfaceStyle]}
    >
      <Icon name={icon} size={20} color={colors[accentRole]} />
      <View style={styles.content}>
        {title && (
          <Text variant="titleSmall" style={layoutStyles.bold}>
            {title}
          </Text>
        )}
        {message && <Text variant="bodyMedium">{message}</Text>}
        {action && <ActionButton mode="outlined" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: SPACE.sm + SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  content: { flex: 1, gap: SPACE.xs },
  action: { alignSelf: 'flex-start', marginTop: SPACE.xs },
});
