import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { ActionButton } from '../common/ActionButton';
import { ModalDialog } from '../common/ModalDialog';

/** Offers short `options`, each `{ value, label }`, as a grid below `children`. Open while mounted. */
export function GridDialog({ title, options, value, columnCount, onChange, onClose, children }) {
  const { translateMessage } = useLocalizer();
  return (
    <ModalDialog
      title={title}
      onDismiss={onClose}
      actions={[{ label: translateMessage('common.cancel'), onPress: onClose }]}
    >
      {children}
      <View style={styles.grid}>
        {options.map((option) => (
          <ActionButton
            key={option.value}
            mode={option.value === value ? 'contained' : 'text'}
            label={option.label}
            style={{ minWidth: `${Math.floor(100 / columnCount)}%` }}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </ModalDialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.sm },
});
