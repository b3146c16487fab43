import { useState } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { DateTimeDialog } from '../common/DateTimeDialog';
import { ListRow } from '../common/ListRow';

export function AbsenceDateRow({ icon, title, value, onChange }) {
  const { formatDate } = useLocalizer();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        description={formatDate(value, 'full')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimeDialog
          allowsFuture
          mode="date"
          title={title}
          value={value}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
