import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from './ActionButton';
import { layoutStyles } from './layoutStyles';
import { RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';

const MAX_DIALOG_WIDTH = 440;

/**
 * Open while mounted. `actions` are ActionButton props. It uses Paper's Modal, because Paper's
 * Dialog does not pass a translated label to the backdrop.
 */
export function ModalDialog({ title, label = title, actions, onDismiss, children }) {
  const { colors } = useTheme();
  const { translateMessage } = useLocalizer();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // On iOS, Paper divides a surface's style between two views, so its sizes cannot be relative.
  const width = Math.min(MAX_DIALOG_WIDTH, windowSize.width - 2 * SPACE.lg);
  const maxHeight = windowSize.height - insets.top - insets.bottom - 2 * SPACE.lg;

  // The keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={translateMessage('common.dismiss')}
        contentContainerStyle={[
          styles.surface,
          { width, backgroundColor: colors.elevation.level3 },
        ]}
      >
        <View role="dialog" aria-modal aria-label={label} style={[styles.dialog, { maxHeight }]}>
          <ScrollView>
            {title && (
              <Text role="heading" variant="titleLarge" style={[layoutStyles.bold, styles.title]}>
                {title}
              </Text>
            )}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {actions.map((action) => (
              <ActionButton key={action.label} mode="text" {...action} />
            ))}
          </View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  surface: { alignSelf: 'center', borderRadius: RADIUS.raisedCard },
  dialog: { padding: SPACE.sm, paddingTop: SPACE.lg, gap: SPACE.md },
  title: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
