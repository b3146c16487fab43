import { PixelRatio, StyleSheet, View } from 'react-native';

import { ViewerImage } from './ViewerImage';
import { ZoomableView } from './ZoomableView';

const MAX_BITMAP_PIXELS = 6_000_000;
const MAX_TEXTURE_LENGTH_PX = 4096;

/**
 * An image is decoded at the size of its view, so the view has the size to decode. Its parent is
 * scaled, because on iOS the decoded size includes the view's own transform.
 */
function ScaledImage({ size: { width, height }, viewport, ...imageProps }) {
  const bitmapScale = Math.min(
    1,
    Math.sqrt(MAX_BITMAP_PIXELS / (width * height)),
    MAX_TEXTURE_LENGTH_PX / Math.max(width, height),
  );
  const layoutScale = bitmapScale / PixelRatio.get();
  const displayScale = Math.min(viewport.width / width, viewport.height / height);
  return (
    <View style={[styles.frame, { transform: [{ scale: displayScale / layoutScale }] }]}>
      <ViewerImage
        {...imageProps}
        contentFit="contain"
        style={{ width: width * layoutScale, height: height * layoutScale }}
      />
    </View>
  );
}

/** Shows the whole photo of `size`, with enough pixels to read a letter when zoomed. */
export function FittedPhoto(props) {
  return (
    <ZoomableView>{(viewport) => <ScaledImage {...props} viewport={viewport} />}</ZoomableView>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
});
