import { useCallback } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { RADIUS, SPACE } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { useQuery } from '../../hooks/common/useQuery';
import { IconAction } from '../common/IconAction';
import { Touchable } from '../common/Touchable';

const THUMBNAIL_SIZE = 56;
const REMOVABLE_THUMBNAIL_SIZE = 100;

export function PhotoThumbnail({ attachment: { id, localPath, fileName }, removeAction, onPress }) {
  const { colors } = useTheme();
  const { attachmentService } = useServices();
  const { data: uri, error } = useQuery(
    useCallback(
      () => attachmentService.getThumbnailDisplayUri({ id, localPath }),
      [attachmentService, id, localPath],
    ),
    { isLive: false },
  );
  const size = removeAction ? REMOVABLE_THUMBNAIL_SIZE : THUMBNAIL_SIZE;
  const dimensions = { width: size, height: size };

  return (
    <View>
      <Touchable
        role="button"
        aria-label={fileName}
        onPress={onPress}
        style={[styles.frame, dimensions, { backgroundColor: colors.outlineVariant }]}
      >
        {uri ? (
          <Image source={{ uri }} style={dimensions} />
        ) : (
          <Icon
            source={error ? 'image-broken-variant' : 'image-outline'}
            size={24}
            color={colors.onSurfaceVariant}
          />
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
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  removeButton: { position: 'absolute', top: -SPACE.xs, right: -SPACE.xs },
  removeBackground: { position: 'absolute', inset: 9, borderRadius: RADIUS.raisedCard },
});
