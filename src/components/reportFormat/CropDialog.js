import { useState } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { convertEdgesToCrop, getInitialCropEdges, moveCropEdge } from '../../domain/cropEdges';
import { createJpegDataUri } from '../../utils/dataUris';
import { getCropRectangle } from '../../utils/imageGeometry';
import { ModalDialog } from '../common/ModalDialog';

// The dialog's margins and padding, and half a handle on each side.
const HORIZONTAL_INSET = 2 * (SPACE.lg + SPACE.sm) + MIN_TOUCH_SIZE;
const MAX_IMAGE_WIDTH = 360;
const ACCESSIBILITY_STEPS = { increment: 0.02, decrement: -0.02 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS).map((name) => ({ name }));

/** Calls `onClose` with a crop of `image` in fractions, or with null. Open while mounted. */
export function CropDialog({ image, onClose }) {
  const { colors } = useTheme();
  const { translateMessage } = useLocalizer();
  const windowSize = useWindowDimensions();
  const [edges, setEdges] = useState(() => getInitialCropEdges(image));
  const crop = convertEdgesToCrop(edges);
  const scale = Math.min(
    Math.min(MAX_IMAGE_WIDTH, windowSize.width - HORIZONTAL_INSET) / image.width,
    windowSize.height / 2 / image.height,
  );
  const size = { width: image.width * scale, height: image.height * scale };
  const frame = getCropRectangle(size, crop);
  const center = { left: frame.left + frame.width / 2, top: frame.top + frame.height / 2 };
  const imageSource = { uri: createJpegDataUri(image.base64) };

  function renderHandle(edgeName) {
    const isHorizontal = edgeName === 'left' || edgeName === 'right';
    const length = isHorizontal ? size.width : size.height;
    const moveEdge = (change) => setEdges((current) => moveCropEdge(current, edgeName, change));
    const gesture = Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) => moveEdge((isHorizontal ? changeX : changeY) / length));
    return (
      <GestureDetector key={edgeName} gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={translateMessage(`crop.edges.${edgeName}`)}
          aria-valuenow={Math.round(100 * edges[edgeName])}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            moveEdge(ACCESSIBILITY_STEPS[nativeEvent.actionName])
          }
          style={[
            styles.handle,
            center,
            { [isHorizontal ? 'left' : 'top']: edges[edgeName] * length },
          ]}
        >
          <View
            style={[styles.knob, { backgroundColor: colors.brand, borderColor: colors.onBrand }]}
          />
        </View>
      </GestureDetector>
    );
  }

  return (
    <ModalDialog
      title={translateMessage('crop.title')}
      onDismiss={() => onClose(null)}
      actions={[
        { label: translateMessage('common.cancel'), onPress: () => onClose(null) },
        { label: translateMessage('common.done'), onPress: () => onClose(crop) },
      ]}
    >
      <View style={styles.editor}>
        <View style={{ backgroundColor: colors.scrim }}>
          <Image aria-hidden source={imageSource} style={[size, styles.dimmed]} />
          <View style={[styles.frame, frame, { outlineColor: colors.brand }]}>
            <Image
              aria-hidden
              source={imageSource}
              style={[size, { left: -frame.left, top: -frame.top }]}
            />
          </View>
        </View>
        {Object.keys(edges).map(renderHandle)}
      </View>
    </ModalDialog>
  );
}

const styles = StyleSheet.create({
  editor: { alignSelf: 'center', padding: MIN_TOUCH_SIZE / 2 },
  dimmed: { opacity: 0.6 },
  frame: { position: 'absolute', overflow: 'hidden', outlineStyle: 'solid', outlineWidth: 2 },
  handle: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: { width: 20, height: 20, borderRadius: 10, borderWidth: 2 },
});
