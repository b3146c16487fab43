import { StyleSheet, View } from 'react-native';
import { Switch, Text, useTheme } from 'react-native-paper';

import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { SecondaryText } from './SecondaryText';
import { Touchable } from './Touchable';

/** The whole row is the touch target; the switch alone is the accessible control. */
export function SwitchRow({ icon, title, description, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View style={layoutStyles.listRow}>
      <Icon name={icon} size={24} color={colors.primary} />
      <View style={layoutStyles.fill}>
        <Text variant="bodyLarge" style={styles.text}>
          {title}
        </Text>
        {description && <SecondaryText style={styles.text}>{description}</SecondaryText>}
      </View>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={StyleSheet.absoluteFill}
      />
      <Switch aria-label={title} value={value} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { letterSpacing: 0 },
});
