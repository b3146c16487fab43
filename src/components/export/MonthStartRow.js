import { useState } from 'react';

import { GridDialog } from './GridDialog';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { MONTH_START_DAYS } from '../../domain/periods';
import { ListRow } from '../common/ListRow';

const DAY_OPTIONS = MONTH_START_DAYS.map((day) => ({ value: day, label: String(day) }));

export function MonthStartRow({ value, onChange }) {
  const title = useLocalizer().translateMessage('exportOptions.monthStartDay');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="calendar-start"
        title={title}
        description={String(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <GridDialog
          title={title}
          options={DAY_OPTIONS}
          value={value}
          columnCount={4}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
