import { useState } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { DateTimeDialog } from '../common/DateTimeDialog';
import { ListRow } from '../common/ListRow';

export function ReminderTimeRow({ value, onChange }) {
  const title = useLocalizer().translateMessage('reminder.time');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="clock-outline"
        title={title}
        description={value}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimeDialog
          mode="time"
          title={title}
          value={value}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
