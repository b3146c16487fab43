import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { sumValues } from '../../utils/collections';
import { layoutStyles } from '../common/layoutStyles';

export function PeriodSummary({ summaries }) {
  const { colors } = useTheme();
  const { translateMessage, formatDuration, formatNumber } = useLocalizer();
  const totals = {
    daysWorked: summaries.filter(({ blockCount }) => blockCount > 0).length,
    duration: sumValues(summaries, (summary) => summary.totalMinutes),
    blocks: sumValues(summaries, (summary) => summary.blockCount),
  };

  return (
    <View style={[styles.card, { backgroundColor: colors.brand }]}>
      {Object.entries(totals).map(([totalName, count]) => (
        <View key={totalName} accessible style={styles.figure}>
          <Text
            variant="titleLarge"
            style={[layoutStyles.bold, layoutStyles.centeredText, { color: colors.onBrand }]}
          >
            {totalName === 'duration' ? formatDuration(count) : formatNumber(count)}
          </Text>
          <Text variant="labelMedium" style={{ color: colors.onBrand }}>
            {translateMessage(`summary.${totalName}`, { count })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.raisedCard,
  },
  figure: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
});
