import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { describeCalendarTotals } from '../../i18n/calendarDescriptions';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';
import { Touchable } from '../common/Touchable';

/** Precedes the reports of the month of `date`. `totals` is a result of `calculateCalendarTotals`. */
export function MonthHeading({ date, totals, onPress }) {
  const { colors } = useTheme();
  const localizer = useLocalizer();
  return (
    <Touchable onPress={() => onPress(date)} style={[layoutStyles.row, styles.heading]}>
      <View style={layoutStyles.fill}>
        <Text variant="titleMedium" style={[layoutStyles.bold, { color: colors.primary }]}>
          {localizer.formatDate(date, 'month')}
        </Text>
        <SecondaryText>{describeCalendarTotals(totals, localizer)}</SecondaryText>
      </View>
      <Icon name="calendar-month-outline" size={24} color={colors.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { padding: SPACE.sm, borderRadius: RADIUS.control },
});
