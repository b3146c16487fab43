import { StyleSheet, View } from 'react-native';

import { BlockCard } from './BlockCard';
import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { findOverlappingBlocks } from '../../domain/blocks';
import { MAX_BLOCKS_PER_REPORT } from '../../domain/limits';
import { Notice } from '../common/Notice';

/** Each of `blockActions` receives the id of a block. */
export function BlockList({ report: { date, blocks, status, categories }, ...blockActions }) {
  const { translateMessage } = useLocalizer();
  const overlappingBlocks = findOverlappingBlocks(blocks);
  return (
    <View style={styles.list}>
      {overlappingBlocks.length > 0 && (
        <Notice tone="warning" message={translateMessage('report.overlapWarning')} />
      )}
      {blocks.map((block) => (
        <BlockCard
          key={block.id}
          block={block}
          date={date}
          categoryName={categories?.find(({ id }) => id === block.categoryId)?.name}
          isFinal={status === 'final'}
          isOverlapping={overlappingBlocks.includes(block)}
          {...blockActions}
        />
      ))}
      {blocks.length >= MAX_BLOCKS_PER_REPORT && (
        <Notice message={translateMessage('errors.BLOCK_LIMIT_REACHED')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
});
