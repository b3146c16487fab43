import { monthsInYear } from 'date-fns/constants';
import { useState } from 'react';

import { GridDialog } from './GridDialog';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { addDaysToDate, getDayOfMonth } from '../../domain/dates';
import { getPeriod, shiftPeriod } from '../../domain/periods';
import { PeriodNavigator } from '../common/PeriodNavigator';

/** A year with arrows above the twelve months in which a month like `period` can start. */
export function MonthDialog({ period, onChange, onClose }) {
  const { translateMessage, formatDate } = useLocalizer();
  const [year, setYear] = useState(() => getPeriod('year', period.startDate));
  const startDay = getDayOfMonth(period.startDate);
  const firstMonth = getPeriod('month', addDaysToDate(year.startDate, startDay - 1), startDay);
  const options = Array.from({ length: monthsInYear }, (_, monthIndex) => {
    const { startDate } = shiftPeriod(firstMonth, monthIndex);
    return {
      value: startDate,
      label: formatDate(startDate, startDay > 1 ? 'dayMonth' : 'shortMonth'),
    };
  });

  return (
    <GridDialog
      title={translateMessage('monthlyPdf.chooseMonth')}
      options={options}
      value={period.startDate}
      columnCount={3}
      onChange={(startDate) => onChange(getPeriod('month', startDate, startDay))}
      onClose={onClose}
    >
      <PeriodNavigator period={year} onChange={setYear} />
    </GridDialog>
  );
}
