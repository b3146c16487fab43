import { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Menu, useTheme } from 'react-native-paper';

import { IconAction } from './IconAction';
import { ListRow } from './ListRow';
import { RADIUS } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';

/** A menu item is `{ icon, label, onPress }`. */
export function OverflowMenu({ label, menuItems }) {
  const { colors } = useTheme();
  const { translateMessage } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  const anchor = <IconAction icon="dots-vertical" label={label} onPress={() => setIsOpen(true)} />;

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return undefined;
    }
    // Paper's handler does not consume the event, so Back would also leave the screen.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsOpen(false);
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  if (!isOpen) {
    return anchor;
  }
  return (
    <Menu
      visible
      anchor={anchor}
      anchorPosition="bottom"
      // On edge-to-edge Android, the measured position of the anchor includes the status bar.
      statusBarHeight={0}
      contentStyle={[styles.surface, { borderColor: colors.outlineVariant }]}
      onDismiss={() => setIsOpen(false)}
      overlayAccessibilityLabel={translateMessage('common.dismiss')}
    >
      <View role="menu" style={styles.menu}>
        {menuItems.map((menuItem) => (
          <ListRow
            key={menuItem.label}
            role="menuitem"
            icon={menuItem.icon}
            title={menuItem.label}
            trailing={null}
            onPress={() => {
              setIsOpen(false);
              menuItem.onPress();
            }}
          />
        ))}
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create({
  surface: { borderWidth: 1, borderRadius: RADIUS.control },
  menu: { width: 240 },
});
