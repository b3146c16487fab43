import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ActionButton } from './ActionButton';
import { IconAction } from './IconAction';
import { layoutStyles } from './layoutStyles';
import { OverflowMenu } from './OverflowMenu';
import { SecondaryText } from './SecondaryText';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';

const MIN_WIDTH_FOR_LABELS = 360;
// The header does not scroll, so its title stops at the size of doubled body text.
const MAX_TITLE_FONT_SCALE = 1.4;

/**
 * An action is `{ icon, label, onPress }`, or `{ label, menuItems }` for an overflow menu. With
 * `showsLabel`, it is a text button where that fits.
 */
export function ScreenHeader({ title, subtitle, leadingAction, actions = [], hasBackButton }) {
  const navigation = useNavigation();
  const { translateMessage } = useLocalizer();
  const backAction = {
    icon: 'arrow-left',
    label: translateMessage('common.back'),
    onPress: () => navigation.isFocused() && navigation.goBack(),
  };
  const firstAction = hasBackButton ? backAction : leadingAction;
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_LABELS;
  // Yoga adds minWidth to the flex basis, so the title is centered only if both sides have the same.
  const sideStyle = [styles.side, { minWidth: MIN_TOUCH_SIZE * Math.max(1, actions.length) }];

  return (
    <View style={[layoutStyles.centeredColumn, styles.header]}>
      <View style={[sideStyle, isNarrow && styles.narrowSide]}>
        {firstAction && <HeaderAction {...firstAction} />}
      </View>
      <View style={layoutStyles.shrink}>
        <Text
          role="heading"
          variant="titleLarge"
          testID="screen-title"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {subtitle && (
          <SecondaryText
            variant="bodySmall"
            testID="screen-subtitle"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={layoutStyles.centeredText}
          >
            {subtitle}
          </SecondaryText>
        )}
      </View>
      <View style={[sideStyle, styles.actions]}>
        {actions.map((action) => (
          <HeaderAction
            key={action.label}
            {...action}
            showsLabel={action.showsLabel && !isNarrow}
          />
        ))}
      </View>
    </View>
  );
}

function HeaderAction({ showsLabel, ...action }) {
  if (action.menuItems) {
    return <OverflowMenu {...action} />;
  }
  return showsLabel ? (
    <ActionButton mode="text" label={action.label} onPress={action.onPress} />
  ) : (
    <IconAction {...action} />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: SPACE.xs },
  side: { flexDirection: 'row', flexGrow: 1, flexBasis: 0 },
  narrowSide: { minWidth: MIN_TOUCH_SIZE },
  actions: { justifyContent: 'flex-end' },
  title: { fontSize: 20, fontWeight: '700', textAlign: 'center' },
});
