import { StyleSheet } from 'react-native';

import { SectionCard } from './SectionCard';
import { Touchable } from './Touchable';
import { SPACE } from '../../constants/tokens';

/** A card that is one button. Controls go in `accessories`, which is outside that button. */
export function PressableCard({ accessories, children, ...touchableProps }) {
  return (
    <SectionCard isPadded={false}>
      <Touchable style={styles.content} {...touchableProps}>
        {children}
      </Touchable>
      {accessories}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm + SPACE.xs, gap: SPACE.xs },
});
