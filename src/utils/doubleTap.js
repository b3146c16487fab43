const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 16;

let previousPress = {};

/**
 * Returns the press handler of the control `label`. It ignores the second tap of a double tap whose
 * first tap pressed another control at the same position, such as Save before Mark final.
 */
export function createPressHandler(label, onPress) {
  return (event) => {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    const timeMs = Date.now();
    const isSecondTap =
      label !== previousPress.label &&
      timeMs - previousPress.timeMs < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(pageX - previousPress.pageX, pageY - previousPress.pageY) < DOUBLE_TAP_DISTANCE;
    previousPress = { label, timeMs, pageX, pageY };
    return isSecondTap ? undefined : onPress();
  };
}
