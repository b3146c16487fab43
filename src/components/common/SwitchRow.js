import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Switch, Text, useTheme } from 'react-native-paper';

import { layoutStyles } from './layoutStyles';
import { SecondaryText } from './SecondaryText';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/tokens';

/** The whole row is the touch target; the switch alone is the accessible control. */
export function SwitchRow({ icon, title, description, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <Icon source={icon} size={24} color={colors.primary} />
        <View style={layoutStyles.fill}>
          <Text variant="bodyLarge" style={styles.title}>
            {title}
          </Text>
          {description && <SecondaryText style={styles.title}>{description}</SecondaryText>}
        </View>
      </Pressable>
      <Switch aria-label={title} value={value} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.md },
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  title: { letterSpacing: 0 },
});
