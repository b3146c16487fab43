import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TapContext } from '../../contexts/TapContext';

const DOUBLE_TAP_INTERVAL_MS = 350;
const OVERLAY_RADIUS = 16;

/**
 * Covers the position of a button press with a transparent overlay, so that the second tap of a
 * double tap does not press the control that replaces the button, such as Mark final after Save.
 */
export function DoubleTapGuard({ children }) {
  const [tap, setTap] = useState(null);

  useEffect(() => {
    const timerId = tap && setTimeout(() => setTap(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, [tap]);

  return (
    <TapContext value={setTap}>
      {children}
      {tap && (
        <View
          collapsable={false}
          style={[
            styles.overlay,
            { left: tap.pageX - OVERLAY_RADIUS, top: tap.pageY - OVERLAY_RADIUS },
          ]}
        />
      )}
    </TapContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', width: 2 * OVERLAY_RADIUS, height: 2 * OVERLAY_RADIUS },
});
