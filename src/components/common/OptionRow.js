import { useState } from 'react';
import { View } from 'react-native';

import { ListRow } from './ListRow';
import { ModalDialog } from './ModalDialog';
import { SelectionRow } from './SelectionRow';
import { useLocalizer } from '../../contexts/LocalizerContext';

/** Shows the selected `{ value, label, description }` of `options`, and opens them in a dialog. */
export function OptionRow({ icon, title, options, value, onChange }) {
  const { translateMessage } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  function handleSelect(option) {
    closeDialog();
    if (option.value !== value) {
      onChange(option.value);
    }
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        description={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalDialog
          title={title}
          onDismiss={closeDialog}
          actions={[{ label: translateMessage('common.cancel'), onPress: closeDialog }]}
        >
          <View role="radiogroup" aria-label={title}>
            {options.map((option) => (
              <SelectionRow
                key={option.label}
                role="radio"
                title={option.label}
                description={option.description}
                isChecked={option.value === value}
                onPress={() => handleSelect(option)}
              />
            ))}
          </View>
        </ModalDialog>
      )}
    </>
  );
}
