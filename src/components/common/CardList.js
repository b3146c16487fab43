import { FlatList, StyleSheet, View } from 'react-native';

import { layoutStyles } from './layoutStyles';
import { QueryView } from './QueryView';
import { FAB_SIZE, SPACE } from '../../constants/tokens';

const getItemId = (item) => item.id;

// A `gap` lies between the measured cells. FlatList mounts every row if its window ends in one.
const RowSeparator = () => <View style={styles.spacing} />;

/** A virtualized list of the records in `query.data`, with loading, error and empty states. */
export function CardList({ query, emptyState, hasFab, ...listProps }) {
  return (
    <FlatList
      strictMode
      data={query.data}
      keyExtractor={getItemId}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponentStyle={styles.spacing}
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
  content: { gap: 0 },
  spacing: { paddingBottom: SPACE.sm },
  fabClearance: { paddingBottom: FAB_SIZE + SPACE.xl },
});
