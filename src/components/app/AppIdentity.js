import { Image, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import appIcon from '../../../assets/icon.png';
import { RADIUS } from '../../constants/tokens';
import { FigureRow } from '../common/FigureRow';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';

export function AppIdentity({ title, message }) {
  return (
    <FigureRow figure={<Image source={appIcon} style={styles.icon} />}>
      <Text variant="titleMedium" style={layoutStyles.bold}>
        {title}
      </Text>
      <SecondaryText>{message}</SecondaryText>
    </FigureRow>
  );
}

const styles = StyleSheet.create({
  icon: { width: 64, height: 64, borderRadius: RADIUS.raisedCard },
});
