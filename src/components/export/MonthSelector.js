import { useState } from 'react';
import { View } from 'react-native';

import { MonthDialog } from './MonthDialog';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { IconAction } from '../common/IconAction';
import { layoutStyles } from '../common/layoutStyles';
import { PeriodNavigator } from '../common/PeriodNavigator';

/** Arrows for the adjacent months, and a dialog for any other month. */
export function MonthSelector({ period, onChange }) {
  const { translateMessage } = useLocalizer();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);

  function handleSelect(month) {
    closeDialog();
    onChange(month);
  }

  return (
    <View style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <PeriodNavigator period={period} onChange={onChange} />
      </View>
      <IconAction
        icon="calendar-month-outline"
        label={translateMessage('monthlyPdf.chooseMonth')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <MonthDialog period={period} onSelect={handleSelect} onDismiss={closeDialog} />
      )}
    </View>
  );
}
