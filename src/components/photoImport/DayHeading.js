import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { layoutStyles } from '../common/layoutStyles';
import { StatusChip } from '../common/StatusChip';

export function DayHeading({ date, isFinal }) {
  const { formatDate } = useLocalizer();
  return (
    <View style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween, styles.heading]}>
      <Text
        role="heading"
        aria-level={2}
        variant="titleMedium"
        style={[layoutStyles.bold, layoutStyles.shrink]}
      >
        {formatDate(date, 'full')}
      </Text>
      {isFinal && <StatusChip status="final" />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACE.sm },
});
