import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal, Text, useTheme } from 'react-native-paper';

import { ActionButton } from './ActionButton';
import { layoutStyles } from './layoutStyles';
import { RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';

/**
 * Open while mounted. `actions` are ActionButton props. It uses Paper's Modal, because Paper's
 * Dialog does not pass a translated label to the backdrop.
 */
export function ModalDialog({ title, label = title, actions, onDismiss, children }) {
  const { colors } = useTheme();
  const { translateMessage } = useLocalizer();

  // The keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={translateMessage('common.dismiss')}
        style={styles.wrapper}
        contentContainerStyle={[styles.surface, { backgroundColor: colors.elevation.level3 }]}
      >
        <View role="dialog" aria-modal aria-label={label} style={styles.dialog}>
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
  wrapper: { padding: SPACE.lg },
  surface: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    flexShrink: 1,
    borderRadius: RADIUS.raisedCard,
  },
  dialog: { flexShrink: 1, padding: SPACE.sm, paddingTop: SPACE.lg, gap: SPACE.md },
  title: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
