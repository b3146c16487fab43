import { useState } from 'react';
import { ActivityIndicator, FlatList } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';

import { ViewerImage } from './ViewerImage';
import { ZoomableView } from './ZoomableView';
import { MAX_CONTENT_WIDTH } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { usePhotoTile } from '../../hooks/attachments/usePhotoTile';

function PhotoTile({ localPath, crop, label, style, onError }) {
  const { colors } = useTheme();
  const uri = usePhotoTile(localPath, crop, onError);
  if (!uri) {
    return (
      <ActivityIndicator size="large" color={colors.primary} aria-label={label} style={style} />
    );
  }
  // A tile has a bounded size, and keeps all of its pixels for zooming.
  return (
    <ViewerImage
      uri={uri}
      label={label}
      contentFit="fill"
      allowDownscaling={false}
      enforceEarlyResizing={false}
      onError={onError}
      style={style}
    />
  );
}

/** Scrolls a long screenshot at the width of the screen. Only the tiles near the viewport exist. */
export function TiledPhoto({ attachment: { fileName, localPath }, size, crops, onError }) {
  const { translateMessage } = useLocalizer();
  const [scrollGesture] = useState(() => Gesture.Native());

  function renderTiles(viewport) {
    const width = Math.min(viewport.width, MAX_CONTENT_WIDTH);
    const height = Math.round((width * size.height) / size.width / crops.length);
    return (
      <GestureDetector gesture={scrollGesture} touchAction="pan-y">
        <FlatList
          tabIndex={0}
          data={crops}
          initialNumToRender={1}
          windowSize={5}
          getItemLayout={(_, index) => ({ index, length: height, offset: index * height })}
          style={{ width }}
          renderItem={({ item: crop, index }) => (
            <PhotoTile
              localPath={localPath}
              crop={crop}
              label={translateMessage('attachments.photoPart', {
                fileName,
                position: index + 1,
                totalCount: crops.length,
              })}
              style={{ width, height }}
              onError={onError}
            />
          )}
        />
      </GestureDetector>
    );
  }

  return <ZoomableView childGestures={[scrollGesture]}>{renderTiles}</ZoomableView>;
}
