import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

const clampValue = (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum);

function createZoomController() {
  const animatedScale = new Animated.Value(1);
  const animatedOffset = new Animated.ValueXY();
  let viewport = { width: 0, height: 0 };
  let view = { scale: 1, x: 0, y: 0 };

  function updateView({ scaleChange = 1, changeX = 0, changeY = 0 }) {
    const scale = clampValue(view.scale * scaleChange, 1, MAX_SCALE);
    const clampOffset = (offset, length) => {
      const maxOffset = (length * (scale - 1)) / 2;
      return clampValue((offset * scale) / view.scale, -maxOffset, maxOffset);
    };
    view = {
      scale,
      x: clampOffset(view.x + changeX, viewport.width),
      y: clampOffset(view.y + changeY, viewport.height),
    };
    animatedScale.setValue(scale);
    animatedOffset.setValue(view);
  }

  const toggleZoom = () => updateView({ scaleChange: view.scale > 1 ? 0 : DOUBLE_TAP_SCALE });

  return {
    gesture: Gesture.Simultaneous(
      Gesture.Pinch().runOnJS(true).onChange(updateView),
      Gesture.Pan().runOnJS(true).onChange(updateView),
      Gesture.Tap().runOnJS(true).numberOfTaps(2).onStart(toggleZoom),
    ),
    transform: [...animatedOffset.getTranslateTransform(), { scale: animatedScale }],
    handleLayout(event) {
      viewport = event.nativeEvent.layout;
    },
  };
}

/** Fits the image to the available space. Pinch or double-tap zooms it, and dragging pans it. */
export function ZoomableImage({ uri, label, onError }) {
  const [{ gesture, transform, handleLayout }] = useState(createZoomController);
  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={handleLayout} style={styles.viewport}>
        <Animated.Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          resizeMode="contain"
          // Android otherwise decodes at the view's size, which blurs when zoomed.
          resizeMethod="resize"
          resizeMultiplier={2}
          onError={onError}
          style={[styles.image, { transform }]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
});
