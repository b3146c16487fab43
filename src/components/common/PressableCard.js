import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { SectionCard } from './SectionCard';
import { SPACE } from '../../constants/tokens';

/** A card that is one button. Controls go in `accessories`, which is outside that button. */
export function PressableCard({ accessories, children, ...touchableProps }) {
  return (
    <SectionCard isPadded={false}>
      <TouchableRipple role="button" {...touchableProps}>
        <View style={styles.content}>{children}</View>
      </TouchableRipple>
      {accessories}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm + SPACE.xs, gap: SPACE.xs },
});
