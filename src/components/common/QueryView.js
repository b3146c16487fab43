import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { ErrorState } from './ErrorState';
import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';

/** Renders the loading or error state of a `useQuery` result, and then `children(data)`. */
export function QueryView({ query, children }) {
  const { colors } = useTheme();
  const { translateMessage } = useLocalizer();

  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.reloadData} />;
  }
  if (query.data === undefined) {
    return (
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label={translateMessage('common.loading')}
        style={styles.indicator}
      />
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACE.xl },
});
