import { StyleSheet, View } from 'react-native';

import { PeriodSummary } from './PeriodSummary';
import { StatusCalendar } from './StatusCalendar';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { isDateInPeriod, PERIOD_TYPES } from '../../domain/periods';
import { BackupFailureNotice } from '../backup/BackupFailureNotice';
import { ActionButton } from '../common/ActionButton';
import { layoutStyles } from '../common/layoutStyles';
import { PeriodNavigator } from '../common/PeriodNavigator';
import { SegmentedControl } from '../common/SegmentedControl';

/** The period selector, the calendar and the summary. `history` is the result of `useHistory`. */
export function HistoryHeader({ history }) {
  const { translateMessage, createOptions } = useLocalizer();
  const { today, period } = history;
  const calendar = history.query.data;

  return (
    <View>
      <BackupFailureNotice />
      <View style={layoutStyles.wrappingRow}>
        <View style={styles.periodTypes}>
          <SegmentedControl
            label={translateMessage('periods.label')}
            options={createOptions(PERIOD_TYPES, 'periods')}
            value={period.type}
            onChange={history.setPeriodType}
          />
        </View>
        <ActionButton
          mode="text"
          label={translateMessage('history.today')}
          disabled={isDateInPeriod(today, period)}
          onPress={history.selectToday}
        />
      </View>
      <PeriodNavigator period={period} onChange={history.selectPeriod} />
      {calendar && calendar.period.type !== 'year' && (
        <StatusCalendar
          days={calendar.days}
          today={today}
          onOpenDay={history.openDay}
          onOpenAbsence={history.openAbsence}
        />
      )}
      {calendar && <PeriodSummary calendar={calendar} onPress={history.openSummary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  periodTypes: { flexGrow: 1, maxWidth: '100%' },
});
