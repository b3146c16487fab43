import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/tokens';
import { Icon } from '../common/Icon';
import { IconAction } from '../common/IconAction';
import { layoutStyles } from '../common/layoutStyles';
import { Touchable } from '../common/Touchable';

export function PdfChip({ attachment, removeAction, onPress }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.chip, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      <Touchable role="button" onPress={onPress} style={layoutStyles.shrink}>
        <View style={[layoutStyles.row, styles.label]}>
          <Icon name="file-pdf-box" size={24} color={colors.error} />
          <Text
            variant="labelLarge"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={layoutStyles.shrink}
          >
            {attachment.fileName}
          </Text>
        </View>
      </Touchable>
      {removeAction && <IconAction {...removeAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  label: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.sm },
});
