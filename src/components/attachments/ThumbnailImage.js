import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../../constants/tokens';
import { useThumbnail } from '../../hooks/attachments/useThumbnail';
import { Icon } from '../common/Icon';

/** A photo's thumbnail at the size that `style` sets, or an icon until it has loaded. */
export function ThumbnailImage({ attachment, resizeMode, style }) {
  const { colors } = useTheme();
  const { uri, error } = useThumbnail(attachment);
  const frameStyle = [styles.frame, { backgroundColor: colors.outlineVariant }, style];
  return uri ? (
    <Image source={{ uri }} resizeMode={resizeMode} resizeMethod="resize" style={frameStyle} />
  ) : (
    <View style={[frameStyle, styles.placeholder]}>
      <Icon
        name={error ? 'image-broken-variant' : 'image-outline'}
        size={24}
        color={colors.onSurfaceVariant}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.control },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
