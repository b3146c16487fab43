import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

const BAR_HEIGHT = 6;

/** A decorative bar that is full from a `ratio` of 1. The adjacent text states its value. */
export function RatioBar({ ratio, colorRole = 'primary' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
      <View
        style={[
          styles.bar,
          { width: `${100 * Math.min(ratio, 1)}%`, backgroundColor: colors[colorRole] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: BAR_HEIGHT / 2 },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
