import { useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Snackbar, Text } from 'react-native-paper';

import { MAX_CONTENT_WIDTH, SPACE } from '../../constants/tokens';
import { useFeedbackActions, useFeedbackState } from '../../contexts/FeedbackContext';
import { ModalDialog } from '../common/ModalDialog';

const SNACKBAR_DURATION_MS = 4000;
const ACTION_SNACKBAR_DURATION_MS = 8000;

/** Renders the snackbar and the oldest pending dialog of FeedbackContext. */
export function FeedbackHost() {
  const { dialogs, snackbar, snackbarCount, snackbarOffset } = useFeedbackState();
  const { hideMessage } = useFeedbackActions();
  const [dialog] = dialogs;

  useEffect(() => {
    // The keyboard would cover the snackbar.
    if (snackbar) {
      Keyboard.dismiss();
    }
  }, [snackbar]);

  return (
    <>
      {snackbar && (
        <Snackbar
          key={snackbarCount}
          visible
          action={snackbar.action}
          duration={snackbar.action ? ACTION_SNACKBAR_DURATION_MS : SNACKBAR_DURATION_MS}
          onDismiss={hideMessage}
          wrapperStyle={[styles.snackbar, { paddingBottom: snackbarOffset }]}
        >
          {snackbar.message}
        </Snackbar>
      )}
      {dialog && (
        <ModalDialog
          title={dialog.title}
          label={dialog.title ?? dialog.message}
          onDismiss={() => dialog.closeDialog()}
          actions={dialog.choices.map(({ value, ...choice }) => ({
            ...choice,
            onPress: () => dialog.closeDialog(value),
          }))}
        >
          <Text variant={dialog.title ? 'bodyMedium' : 'bodyLarge'} style={styles.message}>
            {dialog.message}
          </Text>
        </ModalDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  snackbar: { maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  message: { paddingHorizontal: SPACE.md },
});
