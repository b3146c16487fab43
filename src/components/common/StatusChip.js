import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { Icon } from './Icon';
import { STATUS_APPEARANCES } from '../../constants/theme';
import { RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';

/** `count` is an optional number of days. */
export function StatusChip({ status, count }) {
  const { colors } = useTheme();
  const { translateMessage } = useLocalizer();
  const { containerRole, contentRole, icon } = STATUS_APPEARANCES[status];
  return (
    <View style={[styles.chip, { backgroundColor: colors[containerRole] }]}>
      <Icon name={icon} size={14} color={colors[contentRole]} />
      <Text variant="labelMedium" style={{ color: colors[contentRole] }}>
        {translateMessage(`statuses.${status}`)}
        {count !== undefined && `: ${count}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
});
