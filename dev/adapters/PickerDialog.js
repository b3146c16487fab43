import { Modal, StyleSheet, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';

/** Replaces the modals of react-native-paper-dates, which have no accessible name. */
export function PickerDialog({ labels, onConfirm, onDismiss, children }) {
  const { colors } = useTheme();

  return (
    <Modal transparent aria-label={labels.title} onRequestClose={() => onDismiss()}>
      {/* tabIndex makes the modal focus this view instead of the first control. */}
      <View tabIndex={-1} style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <View style={[styles.dialog, { backgroundColor: colors.elevation.level3 }]}>
          <Text variant="titleMedium" style={styles.title}>
            {labels.title}
          </Text>
          {children}
          <View style={styles.actions}>
            <Button contentStyle={styles.action} onPress={() => onDismiss()}>
              {labels.cancel}
            </Button>
            <Button testID="picker-confirm" contentStyle={styles.action} onPress={onConfirm}>
              {labels.confirm}
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'auto', outlineStyle: 'none' },
  dialog: { margin: 'auto', maxWidth: '100%', borderRadius: 28, overflow: 'hidden' },
  title: { paddingHorizontal: 24, paddingTop: 20 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: 8, padding: 12 },
  action: { minHeight: 48 },
});
