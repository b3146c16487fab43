import { useState } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { ISO_WEEKDAYS } from '../../domain/options';
import { ListRow } from '../common/ListRow';
import { ModalDialog } from '../common/ModalDialog';
import { SelectionRow } from '../common/SelectionRow';

/** `value` is a sorted array of ISO weekdays. */
export function WorkingDaysRow({ value, onChange }) {
  const { translateMessage, formatWeekday } = useLocalizer();
  // null while the dialog is closed.
  const [selectedDays, setSelectedDays] = useState(null);
  const title = translateMessage('settings.workingDays');
  const dayNames = value.map((weekday) => formatWeekday(weekday, 'abbreviated')).join(', ');
  const closeDialog = () => setSelectedDays(null);

  const toggleDay = (toggledDay) =>
    setSelectedDays((days) =>
      ISO_WEEKDAYS.filter((day) => days.includes(day) !== (day === toggledDay)),
    );

  function confirmSelection() {
    closeDialog();
    onChange(selectedDays);
  }

  return (
    <>
      <ListRow
        icon="calendar-week"
        title={title}
        description={dayNames || translateMessage('settings.noWorkingDays')}
        onPress={() => setSelectedDays(value)}
      />
      {selectedDays && (
        <ModalDialog
          title={title}
          onDismiss={closeDialog}
          actions={[
            { label: translateMessage('common.cancel'), onPress: closeDialog },
            { label: translateMessage('common.ok'), onPress: confirmSelection },
          ]}
        >
          {ISO_WEEKDAYS.map((weekday) => (
            <SelectionRow
              key={weekday}
              role="checkbox"
              title={formatWeekday(weekday, 'wide')}
              isChecked={selectedDays.includes(weekday)}
              onPress={() => toggleDay(weekday)}
            />
          ))}
        </ModalDialog>
      )}
    </>
  );
}
