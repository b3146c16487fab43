import { useState } from 'react';

import { DateTimeDialog } from './DateTimeDialog';
import { ListRow } from './ListRow';
import { useLocalizer } from '../../contexts/LocalizerContext';

/** Shows a date or time, and opens it in a DateTimeDialog with `dialogProps`. */
export function DateTimeRow({ icon, onChange, ...dialogProps }) {
  const { mode, title, value } = dialogProps;
  const { formatDate } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        description={mode === 'date' ? formatDate(value, 'full') : value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog {...dialogProps} onConfirm={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
