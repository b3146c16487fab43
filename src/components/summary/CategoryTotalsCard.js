import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { RatioBar } from './RatioBar';
import { TaskTotalsList } from './TaskTotalsList';
import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { describeWorkTotals } from '../../i18n/calendarDescriptions';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';

/** `totals` is one of the `categories` of `calculateSummary`. Its bar is its share of `periodMinutes`. */
export function CategoryTotalsCard({ totals, periodMinutes }) {
  const { colors } = useTheme();
  const localizer = useLocalizer();
  const { category, tasks, totalMinutes, progress } = totals;

  return (
    <SectionCard title={category?.name ?? localizer.translateMessage('categories.none')}>
      {tasks.length > 0 ? (
        <View style={styles.measure}>
          <Text variant="titleSmall">{describeWorkTotals(totals, localizer)}</Text>
          <RatioBar ratio={totalMinutes / periodMinutes} />
        </View>
      ) : (
        <SecondaryText>{localizer.translateMessage('summary.noWork')}</SecondaryText>
      )}
      {progress && <TargetProgress progress={progress} />}
      {tasks.length > 0 && (
        <View style={[styles.tasks, { borderColor: colors.outlineVariant }]}>
          <TaskTotalsList tasks={tasks} />
        </View>
      )}
    </SectionCard>
  );
}

function TargetProgress({
  progress: { year, endDate, achievedQty, targetQty, targetUnit, percent },
}) {
  const { translateMessage, formatDate, formatQuantity } = useLocalizer();
  const target = formatQuantity({ outputQty: targetQty, outputUnit: targetUnit });
  return (
    <View accessible style={[styles.measure, styles.target]}>
      <Text variant="titleSmall">
        {translateMessage('summary.progress', { achieved: achievedQty, target, percent })}
      </Text>
      <RatioBar ratio={achievedQty / targetQty} colorRole="secondary" />
      <SecondaryText variant="bodySmall">
        {translateMessage('summary.progressTitle', { year, date: formatDate(endDate, 'dayMonth') })}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  measure: { gap: SPACE.xs },
  target: { paddingTop: SPACE.xs },
  tasks: { gap: SPACE.sm, marginTop: SPACE.xs, paddingTop: SPACE.sm + SPACE.xs, borderTopWidth: 1 },
});
