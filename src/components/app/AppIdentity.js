import { Image, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import appIcon from '../../../assets/icon.png';
import { RADIUS, SPACE } from '../../constants/tokens';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';

export function AppIdentity({ title, message }) {
  return (
    <View style={styles.row}>
      <Image source={appIcon} style={styles.icon} />
      <View style={layoutStyles.fill}>
        <Text variant="titleMedium" style={layoutStyles.bold}>
          {title}
        </Text>
        <SecondaryText>{message}</SecondaryText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  icon: { width: 64, height: 64, borderRadius: RADIUS.raisedCard },
});
