import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../../constants/tokens';
import { useTaskSuggestions } from '../../hooks/block/useSuggestions';
import { isBlank } from '../../utils/text';
import { ListRow } from '../common/ListRow';

/** The earlier tasks that match `description`, or `likelyBlocks` while it is blank. */
export function TaskSuggestions({ description, likelyBlocks, onSelect }) {
  const matchingBlocks = useTaskSuggestions(description);
  const suggestedBlocks = isBlank(description) ? likelyBlocks : matchingBlocks;
  return (
    suggestedBlocks.length > 0 && (
      <SuggestionRows suggestedBlocks={suggestedBlocks} onSelect={onSelect} />
    )
  );
}

const SuggestionRows = memo(function SuggestionRows({ suggestedBlocks, onSelect }) {
  const { colors } = useTheme();
  return (
    <View
      testID="task-suggestions"
      style={[styles.list, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      {suggestedBlocks.map((block) => (
        <ListRow
          key={block.description}
          icon="history"
          title={block.description}
          titleNumberOfLines={2}
          trailing={null}
          onPress={() => onSelect(block)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { borderWidth: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
});
