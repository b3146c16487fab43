import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { ABSENCE_KINDS } from '../../domain/options';
import { FlexibleRow } from '../common/FlexibleRow';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';
import { StatusChip } from '../common/StatusChip';

/** The main totals of `summary`, and its number of days of each absence kind and missing. */
export function SummaryFigures({ summary: { dayCounts, totalMinutes, blockCount } }) {
  const { colors } = useTheme();
  const { translateMessage, formatDuration, formatNumber } = useLocalizer();
  const statuses = [...ABSENCE_KINDS, 'missing'].filter((status) => dayCounts[status] > 0);

  const renderFigure = (name, count) => (
    <View accessible>
      <Text
        variant="titleLarge"
        style={[layoutStyles.bold, layoutStyles.centeredText, { color: colors.primary }]}
      >
        {formatNumber(count)}
      </Text>
      <SecondaryText style={layoutStyles.centeredText}>
        {translateMessage(`summary.${name}`, { count })}
      </SecondaryText>
    </View>
  );

  return (
    <View style={styles.figures}>
      <View accessible style={[styles.total, { backgroundColor: colors.brand }]}>
        <Text
          variant="headlineSmall"
          style={[layoutStyles.bold, layoutStyles.centeredText, { color: colors.onBrand }]}
        >
          {formatDuration(totalMinutes)}
        </Text>
        <Text variant="bodyMedium" style={[layoutStyles.centeredText, { color: colors.onBrand }]}>
          {translateMessage('common.blockCount', { count: blockCount })}
        </Text>
      </View>
      <SectionCard>
        <FlexibleRow minItemWidth={110}>
          {renderFigure('daysWorked', dayCounts.worked)}
          {renderFigure('daysAbsent', dayCounts.absent)}
        </FlexibleRow>
      </SectionCard>
      {statuses.length > 0 && (
        <View style={layoutStyles.wrappingRow}>
          {statuses.map((status) => (
            <StatusChip key={status} status={status} count={dayCounts[status]} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACE.sm },
  total: { padding: SPACE.md, borderRadius: RADIUS.raisedCard },
});
