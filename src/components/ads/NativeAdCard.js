import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';

/** Unfilled and labelled, so that it cannot be mistaken for a report. */
export function NativeAdCard({ ad }) {
  const { colors } = useTheme();
  const label = useLocalizer().translateMessage('ads.label');
  return (
    <View
      role="complementary"
      aria-label={label}
      style={[styles.card, { borderColor: colors.outlineVariant }]}
    >
      <View style={layoutStyles.row}>
        <Text variant="labelSmall" style={[styles.badge, { borderColor: colors.outline }]}>
          {label}
        </Text>
        <SecondaryText variant="bodySmall" style={layoutStyles.fill}>
          {ad.advertiser}
        </SecondaryText>
      </View>
      <Text variant="titleSmall">{ad.headline}</Text>
      <SecondaryText>{ad.body}</SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: SPACE.sm,
    padding: SPACE.md,
    gap: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  badge: { paddingHorizontal: SPACE.xs, borderWidth: 1, borderRadius: SPACE.xs },
});
