import { StyleSheet, Text } from 'react-native';
import { MD3LightTheme, useTheme } from 'react-native-paper';

import { STATUS_APPEARANCES } from '../../constants/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { getDayOfMonth } from '../../domain/dates';
import { isWorkedDay } from '../../domain/dayStatus';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Touchable } from '../common/Touchable';

// Seven cells share one row, so their text cannot double in size.
export const MAX_CELL_FONT_SCALE = 1.25;
const CELL_HEIGHT = 44;

/** A month has up to 31 of these, so they omit Paper's Text wrapper. */
export function DayCell({ day, monthName, isToday, onOpenDay, onOpenAbsence }) {
  const { colors } = useTheme();
  const { translateMessage, formatWeekday } = useLocalizer();
  const { date, weekday, status } = day;
  const { containerRole, contentRole, icon } = STATUS_APPEARANCES[status];
  const color = colors[contentRole];
  const dayOfMonth = getDayOfMonth(date);
  const canBeAbsent = !isWorkedDay(day);

  return (
    <Touchable
      aria-label={`${formatWeekday(weekday, 'wide')}, ${dayOfMonth} ${monthName}: ${translateMessage(`statuses.${status}`)}`}
      aria-current={isToday ? 'date' : undefined}
      // React Native has no aria-current.
      accessibilityValue={isToday ? { text: translateMessage('history.today') } : undefined}
      accessibilityHint={canBeAbsent ? translateMessage('history.absenceHint') : undefined}
      hitSlop={(MIN_TOUCH_SIZE - CELL_HEIGHT) / 2}
      onPress={() => onOpenDay(date)}
      onLongPress={canBeAbsent ? () => onOpenAbsence(date) : undefined}
      style={[
        styles.cell,
        { backgroundColor: colors[containerRole] },
        isToday && [styles.today, { borderColor: colors.primary }],
      ]}
    >
      <Text
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        style={[styles.number, icon && layoutStyles.bold, { color }]}
      >
        {dayOfMonth}
        {icon && '\n'}
        {icon && <Icon name={icon} size={16} />}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: CELL_HEIGHT,
    paddingTop: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  today: { borderWidth: 2, paddingTop: SPACE.xs - 2 },
  number: {
    fontFamily: MD3LightTheme.fonts.bodyMedium.fontFamily,
    fontSize: 14,
    lineHeight: 18,
    textAlign: 'center',
  },
});
