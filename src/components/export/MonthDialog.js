import { monthsInYear } from 'date-fns/constants';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { getPeriod, shiftPeriod } from '../../domain/periods';
import { ActionButton } from '../common/ActionButton';
import { ModalDialog } from '../common/ModalDialog';
import { PeriodNavigator } from '../common/PeriodNavigator';

/** A year with arrows above its twelve months. `period` is the selected month. */
export function MonthDialog({ period, onSelect, onDismiss }) {
  const { translateMessage, formatDate } = useLocalizer();
  const [year, setYear] = useState(() => getPeriod('year', period.startDate));

  function renderMonth(_, monthIndex) {
    const month = shiftPeriod(getPeriod('month', year.startDate), monthIndex);
    return (
      <ActionButton
        key={monthIndex}
        mode={month.startDate === period.startDate ? 'contained' : 'text'}
        label={formatDate(month.startDate, 'shortMonth')}
        onPress={() => onSelect(month)}
        style={styles.month}
      />
    );
  }

  return (
    <ModalDialog
      title={translateMessage('monthlyPdf.chooseMonth')}
      onDismiss={onDismiss}
      actions={[{ label: translateMessage('common.cancel'), onPress: onDismiss }]}
    >
      <PeriodNavigator period={year} onChange={setYear} />
      <View style={styles.months}>{Array.from({ length: monthsInYear }, renderMonth)}</View>
    </ModalDialog>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.sm },
  month: { flexGrow: 1, minWidth: '30%' },
});
