import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Snackbar, Text, useTheme } from 'react-native-paper';

import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACE } from '../../constants/tokens';
import { useFeedbackActions, useFeedbackState } from '../../contexts/FeedbackContext';
import { layoutStyles } from '../common/layoutStyles';
import { ModalDialog } from '../common/ModalDialog';
import { Touchable } from '../common/Touchable';

const SNACKBAR_DURATION_MS = 4000;
const ACTION_SNACKBAR_DURATION_MS = 8000;

/** Renders the snackbar and the oldest pending dialog of FeedbackContext. */
export function FeedbackHost() {
  const { dialogs, snackbar, snackbarCount, snackbarOffset } = useFeedbackState();
  const { hideMessage } = useFeedbackActions();
  const { colors } = useTheme();
  const [dialog] = dialogs;

  function handleAction() {
    hideMessage();
    snackbar.action.onPress();
  }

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
          duration={snackbar.action ? ACTION_SNACKBAR_DURATION_MS : SNACKBAR_DURATION_MS}
          onDismiss={hideMessage}
          wrapperStyle={[styles.snackbar, { paddingBottom: snackbarOffset }]}
        >
          <View style={layoutStyles.row}>
            <Text
              variant="bodyMedium"
              style={[layoutStyles.fill, { color: colors.inverseOnSurface }]}
            >
              {snackbar.message}
            </Text>
            {snackbar.action && (
              <Touchable
                aria-label={snackbar.action.label}
                onPress={handleAction}
                style={styles.action}
              >
                <Text variant="labelLarge" style={{ color: colors.inversePrimary }}>
                  {snackbar.action.label}
                </Text>
              </Touchable>
            )}
          </View>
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
  // The negative margin extends the touch target over the snackbar's own padding.
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    marginVertical: -14,
  },
  message: { paddingHorizontal: SPACE.md },
});
