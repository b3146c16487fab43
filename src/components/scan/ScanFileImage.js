import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../contexts/LocalizerContext';

/** Fits the image of `scanFile`, rotated by its `rotationDegrees`, in a view with `style`. */
export function ScanFileImage({ scanFile: { displayUri, rotationDegrees = 0 }, style }) {
  const { translateMessage } = useLocalizer();
  const [layout, setLayout] = useState(null);
  const hasSwappedDimensions = rotationDegrees % 180 !== 0;

  return (
    <View
      style={[styles.viewport, style]}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {layout && (
        <Image
          accessible
          accessibilityLabel={translateMessage('scan.imagePreview')}
          source={{ uri: displayUri }}
          resizeMode="contain"
          style={[
            styles.image,
            {
              width: hasSwappedDimensions ? layout.height : layout.width,
              height: hasSwappedDimensions ? layout.width : layout.height,
              transform: [{ rotate: `${rotationDegrees}deg` }],
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { position: 'absolute' },
});
