import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { PAPER_COLORS } from '../../constants/paperColors';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useFormatPreview } from '../../hooks/export/useFormatPreview';
import { createJpegDataUri } from '../../utils/dataUris';
import { Notice } from '../common/Notice';
import { Touchable } from '../common/Touchable';

const A4_ASPECT_RATIO = Math.SQRT1_2;

/** The printed first page. A press switches between a small and a full-width view. */
export function FormatPreview({ reportFormat, isValid }) {
  const { colors } = useTheme();
  const { translateMessage, getErrorMessage } = useLocalizer();
  const { image, error, isLoading } = useFormatPreview(reportFormat, isValid);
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
  const pageStyle = {
    width: isEnlarged ? '100%' : '64%',
    aspectRatio: image ? image.width / image.height : A4_ASPECT_RATIO,
    borderColor: colors.outline,
  };
  return (
    <Touchable
      aria-label={translateMessage('reportFormat.preview')}
      aria-expanded={isEnlarged}
      aria-busy={isLoading}
      onPress={() => setIsEnlarged(!isEnlarged)}
      style={[styles.page, pageStyle]}
    >
      {image && (
        <Image
          aria-hidden
          fadeDuration={0}
          source={{ uri: createJpegDataUri(image.base64) }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isLoading && <ActivityIndicator aria-hidden size="large" color={colors.brand} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  page: {
    alignSelf: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    backgroundColor: PAPER_COLORS.paper,
  },
});
