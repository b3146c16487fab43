import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { ThumbnailImage } from './ThumbnailImage';
import { RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { hasOtherCaptureDate } from '../../domain/attachments';
import { IconAction } from '../common/IconAction';
import { Touchable } from '../common/Touchable';

const THUMBNAIL_SIZE = 56;
const REMOVABLE_THUMBNAIL_SIZE = 100;

/** A photo that was not taken on `date` shows its capture date in place of `caption`. */
export function PhotoThumbnail({ attachment, date, caption, size, removeAction, onPress }) {
  const { colors } = useTheme();
  const { formatDate } = useLocalizer();
  const edge = size ?? (removeAction ? REMOVABLE_THUMBNAIL_SIZE : THUMBNAIL_SIZE);
  const hasOtherDate = hasOtherCaptureDate(attachment, date);
  const captionText = hasOtherDate ? formatDate(attachment.captureDate, 'dayMonth') : caption;

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={attachment.fileName}
        accessibilityHint={captionText}
        onPress={onPress}
        style={styles.button}
      >
        <ThumbnailImage attachment={attachment} style={{ width: edge, height: edge }} />
        {captionText && (
          <Text
            variant="labelMedium"
            style={{ color: hasOtherDate ? colors.tertiary : colors.onSurfaceVariant }}
          >
            {captionText}
          </Text>
        )}
      </Touchable>
      {removeAction && (
        <View style={styles.removeButton}>
          <View style={[styles.removeBackground, { backgroundColor: colors.surface }]} />
          <IconAction {...removeAction} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-start' },
  button: { alignItems: 'center', gap: 2, borderRadius: RADIUS.control },
  removeButton: { position: 'absolute', top: -SPACE.xs, right: -SPACE.xs },
  removeBackground: { position: 'absolute', inset: 9, borderRadius: RADIUS.raisedCard },
});
