import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '../../constants/tokens';

/**
 * Gives its children equal widths, and wraps them when one would be narrower than `minItemWidth`
 * multiplied by the font scale.
 */
export function FlexibleRow({ minItemWidth = 130, children }) {
  const { fontScale } = useWindowDimensions();
  const itemStyle = [styles.item, { flexBasis: minItemWidth * fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={itemStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  item: { flexGrow: 1, flexShrink: 1 },
});
