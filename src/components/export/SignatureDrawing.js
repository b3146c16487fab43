import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAPER_COLORS } from '../../constants/paperColors';

// In canvas units.
const PEN_WIDTH = 7;

/** Draws `strokes` with `scale` dp per canvas unit, from the top left corner of its parent. */
export function SignatureDrawing({ strokes, scale }) {
  return strokes.map((points, strokeIndex) => (
    <Stroke key={strokeIndex} points={points} scale={scale} />
  ));
}

function Stroke({ points, scale }) {
  return points.map((point, index) => (
    <Line key={index} start={points[index - 1] ?? point} end={point} scale={scale} />
  ));
}

/** A rotated view with round ends. It is memoized, because each new point renders its whole stroke. */
const Line = memo(function LineView({ start: [startX, startY], end: [endX, endY], scale }) {
  const height = Math.max(1, PEN_WIDTH * scale);
  const length = Math.hypot(endX - startX, endY - startY) * scale + height;
  const position = {
    left: ((startX + endX) * scale - length) / 2,
    top: ((startY + endY) * scale - height) / 2,
    width: length,
    height,
    transform: [{ rotate: `${Math.atan2(endY - startY, endX - startX).toFixed(3)}rad` }],
  };
  return <View style={[styles.line, position]} />;
});

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    borderRadius: PEN_WIDTH,
    backgroundColor: PAPER_COLORS.ink,
    pointerEvents: 'none',
  },
});
