import { StyleSheet, View } from 'react-native';
import { Card, Text, useTheme } from 'react-native-paper';

import { layoutStyles } from './layoutStyles';
import { RADIUS, SPACE } from '../../constants/tokens';

/** The rounded gray card. Without `isPadded`, list rows can span its whole width. */
export function SectionCard({ title, isPadded = true, children }) {
  const { colors } = useTheme();
  return (
    <Card
      mode="outlined"
      style={{ backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant }}
    >
      <View style={[styles.content, isPadded && styles.padded]}>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACE.md, gap: SPACE.sm },
  insetTitle: { padding: SPACE.md, paddingBottom: SPACE.xs },
});
