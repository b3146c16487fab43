import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TapContext } from '../../contexts/TapContext';

const DOUBLE_TAP_INTERVAL_MS = 350;
const TAP_RADIUS = 16;

const isSamePosition = (tap, otherTap) =>
  Math.abs(tap.pageX - otherTap.pageX) < TAP_RADIUS &&
  Math.abs(tap.pageY - otherTap.pageY) < TAP_RADIUS;

/**
 * Absorbs the second tap of a double tap on any Touchable, which would repeat the action or press
 * whatever replaces the control. A transparent overlay covers the position of the first tap, and
 * `acceptTap` refuses a tap that arrived before the overlay was rendered.
 */
export function DoubleTapGuard({ children }) {
  const [tap, setTap] = useState(null);
  const tapRef = useRef(null);

  useEffect(() => {
    function releaseTap() {
      tapRef.current = null;
      setTap(null);
    }
    const timerId = tap && setTimeout(releaseTap, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, [tap]);

  const acceptTap = useCallback((nextTap) => {
    if (tapRef.current && isSamePosition(tapRef.current, nextTap)) {
      return false;
    }
    tapRef.current = nextTap;
    setTap(nextTap);
    return true;
  }, []);

  return (
    <TapContext value={acceptTap}>
      {children}
      {tap && (
        <View
          collapsable={false}
          style={[styles.overlay, { left: tap.pageX - TAP_RADIUS, top: tap.pageY - TAP_RADIUS }]}
        />
      )}
    </TapContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', width: 2 * TAP_RADIUS, height: 2 * TAP_RADIUS },
});
