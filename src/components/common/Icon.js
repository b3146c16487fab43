import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, Text } from 'react-native';

/**
 * A decorative Material icon; the control around it carries the accessible name. Startup has loaded
 * the font, so this is one Text without the library's two stateful wrappers.
 */
export function Icon({ name, size, color }) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.icon, { fontSize: size, color }]}
    >
      {String.fromCodePoint(MaterialCommunityIcons.glyphMap[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: {
    fontFamily: MaterialCommunityIcons.getFontFamily(),
    fontWeight: 'normal',
    fontStyle: 'normal',
  },
});
