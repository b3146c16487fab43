import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { PAPER_COLORS } from '../../constants/paperColors';
import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useFormatPreview } from '../../hooks/export/useFormatPreview';
import { createJpegDataUri } from '../../utils/dataUris';
import { Notice } from '../common/Notice';
import { Touchable } from '../common/Touchable';

const A4_ASPECT_RATIO = Math.SQRT1_2;

/** Two printed pages. A press switches between a row of small pages and full-width ones. */
export function FormatPreview({ reportFormat, isValid }) {
  const { colors } = useTheme();
  const { translateMessage, getErrorMessage } = useLocalizer();
  const { images = [null, null], error, isLoading } = useFormatPreview(reportFormat, isValid);
  const [isEnlarged, setIsEnlarged] = useState(false);

  if (error) {
    return (
      <Notice
        tone="warning"
        title={translateMessage('exportResult.viewerFailedTitle')}
        message={getErrorMessage(error)}
      />
    );
  }
  const getPageStyle = (image) => ({
    width: isEnlarged ? '100%' : '49%',
    aspectRatio: image ? image.width / image.height : A4_ASPECT_RATIO,
    borderColor: colors.outline,
  });
  return (
    <Touchable
      aria-label={translateMessage('reportFormat.preview')}
      aria-expanded={isEnlarged}
      aria-busy={isLoading}
      onPress={() => setIsEnlarged(!isEnlarged)}
      style={styles.pages}
    >
      {images.map((image, pageIndex) => (
        <View key={pageIndex} aria-hidden style={[styles.page, getPageStyle(image)]}>
          {image && (
            <Image
              fadeDuration={0}
              source={{ uri: createJpegDataUri(image.base64) }}
              style={StyleSheet.absoluteFill}
            />
          )}
          {isLoading && <ActivityIndicator size="large" color={colors.brand} />}
        </View>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pages: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACE.sm,
  },
  page: {
    justifyContent: 'center',
    borderWidth: 1,
    backgroundColor: PAPER_COLORS.paper,
  },
});
