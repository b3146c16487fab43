import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useToday } from '../../hooks/common/useToday';

/** The platform's picker, open while mounted. `onClose` is called on every outcome. */
export function DateTimeDialog({ mode, title, value, allowsFuture, onConfirm, onClose }) {
  const { DateTimePicker } = useServices().adapters;
  const { language, translateMessage } = useLocalizer();
  const today = useToday();

  return (
    <DateTimePicker
      mode={mode}
      value={value}
      maximumDate={mode === 'date' && !allowsFuture ? today : undefined}
      language={language}
      labels={{
        title,
        confirm: translateMessage('common.ok'),
        cancel: translateMessage('common.cancel'),
      }}
      onConfirm={(pickedValue) => {
        onClose();
        onConfirm(pickedValue);
      }}
      onDismiss={onClose}
    />
  );
}
