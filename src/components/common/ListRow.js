import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { SecondaryText } from './SecondaryText';
import { Touchable } from './Touchable';

/** A pressable row whose text wraps. `trailing` is decorative and defaults to a chevron. */
export function ListRow({
  title,
  description,
  icon,
  iconColor,
  trailing,
  titleNumberOfLines,
  descriptionStyle,
  ...touchableProps
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      style={layoutStyles.listRow}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={24} color={iconColor ?? colors.primary} />}
      <View style={layoutStyles.fill}>
        <Text variant="bodyLarge" numberOfLines={titleNumberOfLines} style={styles.text}>
          {title}
        </Text>
        {Boolean(description) && (
          <SecondaryText style={[styles.text, descriptionStyle]}>{description}</SecondaryText>
        )}
      </View>
      {trailing !== null && (
        <View aria-hidden style={styles.trailing}>
          {trailing ?? <Icon name="chevron-right" size={24} color={colors.onSurfaceVariant} />}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { letterSpacing: 0 },
  trailing: { pointerEvents: 'none' },
});
