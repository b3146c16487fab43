import { StyleSheet, Switch, Text, View } from 'react-native';

import { DEV_COLORS, devTextStyles } from './devTheme';

export function ControlSwitch({ option, isEnabled, onChange }) {
  const { name, value, label } = option;

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text style={devTextStyles.body}>{label}</Text>
        <Text style={devTextStyles.caption}>{`?${name}=${value}`}</Text>
      </View>
      <Switch
        aria-label={label}
        value={isEnabled}
        activeThumbColor={DEV_COLORS.text}
        activeTrackColor={DEV_COLORS.accent}
        style={styles.switch}
        onValueChange={(isChecked) => onChange(name, isChecked ? value : null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  labels: { flex: 1 },
  switch: { height: 24 },
});
