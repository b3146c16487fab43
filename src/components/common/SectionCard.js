import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { layoutStyles } from './layoutStyles';
import { RADIUS, SPACE } from '../../constants/tokens';

/** The rounded gray card. Without `isPadded`, list rows can span its whole width. */
export function SectionCard({ title, isPadded = true, children }) {
  const { colors } = useTheme();
  const cardColors = { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant };
  return (
    <View style={[styles.card, isPadded && styles.padded, cardColors]}>
      {title && (
        <Text
          role="heading"
          aria-level={2}
          variant="titleMedium"
          style={[layoutStyles.bold, !isPadded && styles.insetTitle]}
        >
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACE.md - 1, gap: SPACE.sm },
  insetTitle: { padding: SPACE.md, paddingBottom: SPACE.xs },
});
