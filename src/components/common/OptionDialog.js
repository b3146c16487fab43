import { View } from 'react-native';

import { ModalDialog } from './ModalDialog';
import { SelectionRow } from './SelectionRow';
import { useLocalizer } from '../../contexts/LocalizerContext';

/** Open while mounted. An option is `{ value, label, description, illustration }`. */
export function OptionDialog({ title, options, value, onChange, onClose }) {
  const { translateMessage } = useLocalizer();

  function handleSelect(option) {
    onClose();
    if (option.value !== value) {
      onChange(option.value);
    }
  }

  return (
    <ModalDialog
      title={title}
      onDismiss={onClose}
      actions={[{ label: translateMessage('common.cancel'), onPress: onClose }]}
    >
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <SelectionRow
            key={option.value}
            role="radio"
            title={option.label}
            description={option.description}
            trailing={option.illustration}
            isChecked={option.value === value}
            onPress={() => handleSelect(option)}
          />
        ))}
      </View>
    </ModalDialog>
  );
}
