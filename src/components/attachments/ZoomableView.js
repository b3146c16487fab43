import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
// Without a limit, two quick swipes are a double tap.
const MAX_TAP_DISTANCE = 40;

const clampValue = (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum);

function createZoomController(childGestures) {
  const animatedScale = new Animated.Value(1);
  const animatedOffset = new Animated.ValueXY();
  let viewport = { width: 0, height: 0 };
  let zoom = { scale: 1, x: 0, y: 0 };

  function updateZoom({ scaleChange = 1, changeX = 0, changeY = 0 }) {
    const scale = clampValue(zoom.scale * scaleChange, 1, MAX_SCALE);
    const clampOffset = (offset, length) => {
      const maxOffset = (length * (scale - 1)) / 2;
      return clampValue((offset * scale) / zoom.scale, -maxOffset, maxOffset);
    };
    zoom = {
      scale,
      x: clampOffset(zoom.x + changeX, viewport.width),
      y: clampOffset(zoom.y + changeY, viewport.height),
    };
    animatedScale.setValue(scale);
    animatedOffset.setValue(zoom);
  }

  const toggleZoom = () => updateZoom({ scaleChange: zoom.scale > 1 ? 0 : DOUBLE_TAP_SCALE });

  const gestures = [
    Gesture.Pinch().onChange(updateZoom),
    Gesture.Pan().onChange(updateZoom),
    Gesture.Tap().numberOfTaps(2).maxDistance(MAX_TAP_DISTANCE).onStart(toggleZoom),
  ].map((gesture) => gesture.runOnJS(true).simultaneousWithExternalGesture(...childGestures));

  return {
    gesture: Gesture.Simultaneous(...gestures),
    transform: [...animatedOffset.getTranslateTransform(), { scale: animatedScale }],
    setViewport(layout) {
      viewport = layout;
    },
  };
}

/**
 * Centers `children(viewportSize)`. Pinch or double-tap zooms it, and dragging pans it.
 * `childGestures` stay active meanwhile.
 */
export function ZoomableView({ childGestures = [], children }) {
  const [controller] = useState(() => createZoomController(childGestures));
  const [viewport, setViewport] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    controller.setViewport(layout);
    setViewport(layout);
  }

  return (
    <GestureDetector gesture={controller.gesture}>
      <View testID="zoomable-view" onLayout={handleLayout} style={styles.viewport}>
        <Animated.View style={[styles.content, { transform: controller.transform }]}>
          {viewport && children(viewport)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
