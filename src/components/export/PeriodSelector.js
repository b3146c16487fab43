import { useState } from 'react';
import { View } from 'react-native';

import { MonthDialog } from './MonthDialog';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { DateTimeRow } from '../common/DateTimeRow';
import { IconAction } from '../common/IconAction';
import { layoutStyles } from '../common/layoutStyles';
import { PeriodNavigator } from '../common/PeriodNavigator';
import { SectionCard } from '../common/SectionCard';

/** Arrows for the adjacent periods and a dialog for any month, or the two ends of a custom range. */
export function PeriodSelector({ period, onChange }) {
  const { translateMessage } = useLocalizer();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  if (period.type === 'custom') {
    const renderDateRow = (fieldName, icon) => (
      <DateTimeRow
        allowsFuture
        mode="date"
        icon={icon}
        title={translateMessage(`periods.${fieldName}`)}
        value={period[fieldName]}
        onChange={(date) => onChange({ ...period, [fieldName]: date })}
      />
    );
    return (
      <SectionCard isPadded={false}>
        {renderDateRow('startDate', 'calendar-start')}
        {renderDateRow('endDate', 'calendar-end')}
      </SectionCard>
    );
  }
  return (
    <View style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <PeriodNavigator period={period} onChange={onChange} />
      </View>
      {period.type === 'month' && (
        <IconAction
          icon="calendar-month-outline"
          label={translateMessage('monthlyPdf.chooseMonth')}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <MonthDialog period={period} onChange={onChange} onClose={() => setIsDialogOpen(false)} />
      )}
    </View>
  );
}
