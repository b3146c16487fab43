import { PixelRatio, StyleSheet } from 'react-native';

import { ViewerImage } from './ViewerImage';
import { ZoomableView } from './ZoomableView';

const MAX_BITMAP_PIXELS = 6_000_000;
const MAX_TEXTURE_LENGTH_PX = 4096;

/** An image is decoded at the size of its view, so the view has the size to decode and is scaled. */
function getImageStyle({ width, height }, viewport) {
  const bitmapScale = Math.min(
    1,
    Math.sqrt(MAX_BITMAP_PIXELS / (width * height)),
    MAX_TEXTURE_LENGTH_PX / Math.max(width, height),
  );
  const layoutScale = bitmapScale / PixelRatio.get();
  const displayScale = Math.min(viewport.width / width, viewport.height / height);
  return {
    width: width * layoutScale,
    height: height * layoutScale,
    transform: [{ scale: displayScale / layoutScale }],
  };
}

/** Shows the whole photo of `size`, with enough pixels to read a letter when zoomed. */
export function FittedPhoto({ size, ...imageProps }) {
  return (
    <ZoomableView>
      {(viewport) => (
        <ViewerImage
          {...imageProps}
          contentFit="contain"
          style={[styles.image, getImageStyle(size, viewport)]}
        />
      )}
    </ZoomableView>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute' },
});
