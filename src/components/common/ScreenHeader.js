import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { IconAction } from './IconAction';
import { layoutStyles } from './layoutStyles';
import { OverflowMenu } from './OverflowMenu';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';

/** An action is `{ icon, label, onPress }`, or `{ label, menuItems }` for an overflow menu. */
export function ScreenHeader({ title, actions = [], hasBackButton }) {
  const navigation = useNavigation();
  const { translateMessage } = useLocalizer();

  return (
    <View style={[layoutStyles.centeredColumn, styles.header]}>
      <View style={[styles.side, { minWidth: MIN_TOUCH_SIZE }]}>
        {hasBackButton && (
          <IconAction
            icon="arrow-left"
            label={translateMessage('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <Text role="heading" variant="titleLarge" style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.actions, { minWidth: MIN_TOUCH_SIZE * actions.length }]}>
        {actions.map((action) =>
          action.menuItems ? (
            <OverflowMenu key={action.label} {...action} />
          ) : (
            <IconAction key={action.label} {...action} />
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: SPACE.xs },
  side: { flexDirection: 'row', flexGrow: 1, flexBasis: 0 },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, fontSize: 20, fontWeight: '700', textAlign: 'center' },
});
