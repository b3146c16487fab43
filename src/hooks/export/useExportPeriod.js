import { useState } from 'react';

import { useRememberedChoices } from './useRememberedChoices';
import { getDefaultExportPeriod } from '../../domain/exportSettings';
import { isDateInPeriod, validatePeriod } from '../../domain/periods';
import { pickFields } from '../../utils/collections';
import { useToday } from '../common/useToday';

/** The period to export. Its type, the first day of a month and a custom range are remembered. */
export function useExportPeriod(initialDate) {
  const { settings, bindSetting } = useRememberedChoices();
  const today = useToday();
  const [period, setPeriod] = useState(() =>
    getDefaultExportPeriod({
      ...settings,
      type: settings.exportPeriodType,
      date: initialDate,
      today,
    }),
  );

  function changeSetting(settingName, value, type) {
    const date = isDateInPeriod(initialDate, period) ? initialDate : period.endDate;
    setPeriod(getDefaultExportPeriod({ ...settings, [settingName]: value, type, date, today }));
    bindSetting(settingName).onChange(value);
  }

  function changePeriod(nextPeriod) {
    setPeriod(nextPeriod);
    if (nextPeriod.type === 'custom' && !validatePeriod(nextPeriod)) {
      bindSetting('customDateRange').onChange(pickFields(nextPeriod, ['startDate', 'endDate']));
    }
  }

  return {
    period,
    changePeriod,
    periodError: validatePeriod(period),
    typeBinding: {
      value: period.type,
      onChange: (type) => changeSetting('exportPeriodType', type, type),
    },
    monthStartDayBinding: {
      value: settings.monthStartDay,
      onChange: (day) => changeSetting('monthStartDay', day, 'month'),
    },
  };
}
