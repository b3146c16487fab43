import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../../constants/tokens';
import { useTaskSuggestions } from '../../hooks/useSuggestions';
import { ListRow } from '../common/ListRow';

export function TaskSuggestions({ description, onSelect }) {
  const suggestedBlocks = useTaskSuggestions(description);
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
