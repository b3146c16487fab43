import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { STATUS_APPEARANCES } from '../../constants/theme';
import { RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useSettings } from '../../contexts/SettingsContext';
import { listDayStatuses } from '../../domain/dayStatus';
import { layoutStyles } from '../common/layoutStyles';
import { Touchable } from '../common/Touchable';

// Seven cells share one row, so their text cannot double in size.
const MAX_FONT_SCALE = 1.25;

export function WeekOverview({ period, summaries, today, onSelectDate }) {
  const { workingDays } = useSettings().settings;
  return (
    <View testID="week-overview" style={styles.row}>
      {listDayStatuses({
        period,
        reportSummaries: summaries,
        absences: [],
        firstReportDate: period.startDate,
        workingDays,
        today,
      }).map(({ date, status }) => (
        <DayCell
          key={date}
          date={date}
          status={status}
          today={today}
          onPress={() => onSelectDate(date)}
        />
      ))}
    </View>
  );
}

function DayCell({ date, status, today, onPress }) {
  const { colors } = useTheme();
  const { translateMessage, formatDate } = useLocalizer();
  const { containerRole, contentRole, icon } = STATUS_APPEARANCES[status];
  const color = colors[contentRole];
  const isToday = date === today;

  return (
    <Touchable
      role="button"
      aria-label={`${formatDate(date, 'full')}: ${translateMessage(`statuses.${status}`)}`}
      aria-current={isToday ? 'date' : undefined}
      disabled={date > today}
      onPress={onPress}
      style={[
        styles.cell,
        {
          backgroundColor: colors[containerRole],
          borderColor: isToday ? colors.primary : colors[containerRole],
        },
      ]}
    >
      <View style={styles.cellContent}>
        <Text variant="labelSmall" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color }}>
          {formatDate(date, 'weekday')}
        </Text>
        <Text
          variant="titleSmall"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[layoutStyles.bold, { color }]}
        >
          {formatDate(date, 'day')}
        </Text>
        <Icon source={icon} size={18} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  cell: { flex: 1, borderWidth: 2, borderRadius: RADIUS.control },
  cellContent: { alignItems: 'center', paddingVertical: SPACE.xs, gap: 2 },
});
