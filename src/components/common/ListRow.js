import { StyleSheet, View } from 'react-native';
import { Icon, List, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, SPACE } from '../../constants/tokens';

/** A pressable row whose text wraps. `trailing` is decorative and defaults to a chevron. */
export function ListRow({ title, description, icon, iconColor, trailing, ...itemProps }) {
  const { colors } = useTheme();
  const chevron = <Icon source="chevron-right" size={24} color={colors.onSurfaceVariant} />;

  return (
    <List.Item
      role="button"
      aria-label={title}
      accessibilityHint={description}
      title={title}
      description={description}
      titleNumberOfLines={0}
      descriptionNumberOfLines={0}
      style={styles.row}
      left={() =>
        icon && (
          <View style={styles.accessory}>
            <Icon source={icon} size={24} color={iconColor ?? colors.primary} />
          </View>
        )
      }
      right={() =>
        trailing !== null && (
          <View aria-hidden style={styles.accessory}>
            {trailing ?? chevron}
          </View>
        )
      }
      {...itemProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    paddingRight: SPACE.md,
  },
  accessory: { justifyContent: 'center', paddingLeft: SPACE.md, pointerEvents: 'none' },
});
