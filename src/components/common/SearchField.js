import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon } from './Icon';
import { IconAction } from './IconAction';
import { layoutStyles } from './layoutStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';

/** A search bar without the inert buttons that Paper's Searchbar exposes to screen readers. */
export function SearchField({ label, value, onChangeText, autoFocus }) {
  const { colors, fonts } = useTheme();
  const { translateMessage } = useLocalizer();
  return (
    <View style={[layoutStyles.centeredColumn, styles.container]}>
      <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
        <Icon name="magnify" size={24} color={colors.onSurfaceVariant} />
        <TextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.onSurfaceVariant}
          value={value}
          onChangeText={onChangeText}
          autoFocus={autoFocus}
          autoCorrect={false}
          enterKeyHint="search"
          style={[
            styles.input,
            { color: colors.onSurface, fontFamily: fonts.bodyLarge.fontFamily },
          ]}
        />
        {value !== '' && (
          <IconAction
            icon="close"
            label={translateMessage('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.sm,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
