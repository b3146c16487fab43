import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '../../constants/tokens';

const MIN_TEXT_WIDTH = 150;

/** `figure` beside its text. At large font scales the text moves below it. */
export function FigureRow({ figure, style, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, style]}>
      {figure}
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
  text: { flexGrow: 1, flexShrink: 1 },
});
