import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { calculateCalendarTotals } from '../../domain/calendar';
import { describeCalendarTotals } from '../../i18n/calendarDescriptions';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Touchable } from '../common/Touchable';

/** The one-line totals of `calendar`. `onPress` receives its period. */
export function PeriodSummary({ calendar, onPress }) {
  const { colors } = useTheme();
  const localizer = useLocalizer();
  const totals = calculateCalendarTotals(calendar);
  if (totals.dayCounts.worked + totals.dayCounts.missing === 0 && calendar.absences.length === 0) {
    return null;
  }
  const title = localizer.translateMessage('summary.title');
  const totalsText = describeCalendarTotals(totals, localizer);

  return (
    <Touchable
      aria-label={[title, totalsText].filter(Boolean).join(': ')}
      onPress={() => onPress(calendar.period)}
      style={[layoutStyles.row, styles.bar, { backgroundColor: colors.brand }]}
    >
      <Icon name="chart-box-outline" size={20} color={colors.onBrand} />
      <Text variant="labelLarge" style={[layoutStyles.fill, { color: colors.onBrand }]}>
        {totalsText || title}
      </Text>
      <Icon name="chevron-right" size={20} color={colors.onBrand} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACE.sm,
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.sm + SPACE.xs,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.card,
  },
});
