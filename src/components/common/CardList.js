import { FlatList, StyleSheet } from 'react-native';

import { layoutStyles } from './layoutStyles';
import { QueryView } from './QueryView';
import { FAB_SIZE, SPACE } from '../../constants/tokens';

const getItemId = (item) => item.id;

/** A virtualized list of the records in `query.data`, with loading, error and empty states. */
export function CardList({ query, emptyState, hasFab, ...listProps }) {
  return (
    <FlatList
      data={query.data}
      keyExtractor={getItemId}
      initialNumToRender={8}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layoutStyles.content, styles.content, hasFab && styles.fabClearance]}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm },
  fabClearance: { paddingBottom: FAB_SIZE + SPACE.xl },
});
