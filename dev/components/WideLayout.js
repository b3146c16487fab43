import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ControlPanel } from './ControlPanel';
import { DEV_COLORS } from './devTheme';

export const MIN_WIDE_LAYOUT_WIDTH = 600;

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const FRAME_STYLE = { width: '100%', height: '100%', border: 0 };

/**
 * Shows the app beside the control panel. The app runs in a frame because menus, modals and
 * transitions position themselves against the window.
 */
export function WideLayout() {
  const isWide = useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
  const [devControls, setDevControls] = useState(null);

  function handleFrameLoad({ target }) {
    window.devControls = target.contentWindow.devControls;
    setDevControls(window.devControls);
  }

  return (
    <View style={styles.container}>
      <View style={isWide ? [styles.column, styles.phone] : StyleSheet.absoluteFill}>
        <iframe title="Dayfolio" src="/?frame=app" style={FRAME_STYLE} onLoad={handleFrameLoad} />
      </View>
      {isWide && (
        <View style={[styles.column, styles.panel]}>
          {devControls && <ControlPanel devControls={devControls} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 8,
    backgroundColor: DEV_COLORS.background,
  },
  column: { width: PHONE_WIDTH, height: '100%', maxHeight: PHONE_HEIGHT },
  phone: { borderRadius: 16, overflow: 'hidden', backgroundColor: 'white' },
  panel: { flexShrink: 1 },
});
