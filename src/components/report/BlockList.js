import { StyleSheet, View } from 'react-native';

import { BlockCard } from './BlockCard';
import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { findOverlappingBlocks } from '../../domain/blocks';
import { MAX_BLOCKS_PER_REPORT } from '../../domain/limits';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';

/** `editor` is the result of `useReportEditor`. */
export function BlockList({ report: { blocks, status, previousReport }, editor }) {
  const { translateMessage } = useLocalizer();
  const overlappingBlocks = findOverlappingBlocks(blocks);
  const isAtLimit = blocks.length >= MAX_BLOCKS_PER_REPORT;
  const addBlockAction = {
    icon: 'plus',
    label: translateMessage('report.addBlock'),
    onPress: editor.openBlock,
  };

  if (blocks.length === 0) {
    return (
      <EmptyState
        icon="clock-plus-outline"
        title={translateMessage('report.emptyTitle')}
        message={translateMessage('report.emptyMessage')}
      >
        <ActionButton {...addBlockAction} />
        {previousReport && (
          <ActionButton
            mode="tonal"
            icon="content-copy"
            label={translateMessage('report.copyPrevious')}
            onPress={() => editor.copyReport(previousReport.id)}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <View style={styles.list}>
      {overlappingBlocks.length > 0 && (
        <Notice tone="warning" message={translateMessage('report.overlapWarning')} />
      )}
      {blocks.map((block) => (
        <BlockCard
          key={block.id}
          block={block}
          isFinal={status === 'final'}
          isOverlapping={overlappingBlocks.includes(block)}
          onOpen={() => editor.openBlock(block.id)}
          onDuplicate={() => editor.duplicateBlock(block.id)}
          onDelete={() => editor.deleteBlock(block.id)}
        />
      ))}
      {isAtLimit && <Notice message={translateMessage('errors.BLOCK_LIMIT_REACHED')} />}
      <ActionButton mode="tonal" disabled={isAtLimit} {...addBlockAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
});
