import { StyleSheet, View } from 'react-native';

import { DayCell, MAX_CELL_FONT_SCALE } from './DayCell';
import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { splitIntoWeeks } from '../../domain/calendar';
import { getMonthStart } from '../../domain/dates';
import { ISO_WEEKDAYS } from '../../domain/options';
import { mapValues } from '../../utils/collections';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';

/** A week or a month of `listDayStatuses`. Each of `dayActions` receives a date. */
export function StatusCalendar({ days, today, ...dayActions }) {
  const { formatDate } = useLocalizer();
  // date-fns formats each month once, instead of each date.
  const monthNames = mapValues(
    Object.fromEntries(days.map(({ date }) => [getMonthStart(date), date])),
    (date) => formatDate(date, 'month'),
  );
  const weeks = splitIntoWeeks(days);
  // Today's week has the same key in Week and Month, so its cells do not render again.
  const keyOffset = Math.max(
    0,
    weeks.findIndex((week) => week.some((day) => day?.date === today)),
  );
  const getWeekKey = (weekIndex) => (weekIndex - keyOffset + weeks.length) % weeks.length;

  return (
    <View testID="calendar" style={styles.calendar}>
      <WeekdayRow />
      {weeks.map((week, weekIndex) => (
        <View key={getWeekKey(weekIndex)} style={styles.row}>
          {week.map((day, dayIndex) =>
            day ? (
              <DayCell
                key={dayIndex}
                day={day}
                monthName={monthNames[getMonthStart(day.date)]}
                isToday={day.date === today}
                {...dayActions}
              />
            ) : (
              <View key={dayIndex} style={layoutStyles.fill} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

function WeekdayRow() {
  const { formatWeekday } = useLocalizer();
  return (
    <View aria-hidden style={styles.row}>
      {ISO_WEEKDAYS.map((weekday) => (
        <SecondaryText
          key={weekday}
          variant="labelSmall"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={[layoutStyles.fill, layoutStyles.centeredText]}
        >
          {formatWeekday(weekday, 'abbreviated')}
        </SecondaryText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: SPACE.xs },
  row: { flexDirection: 'row', gap: 3 },
});
