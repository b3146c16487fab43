import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';
import { useLocalizer } from '../../contexts/LocalizerContext';

export function ErrorState({ error, onRetry }) {
  const { translateMessage, getErrorMessage } = useLocalizer();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={translateMessage('common.errorTitle')}
      message={getErrorMessage(error)}
    >
      <ActionButton icon="refresh" label={translateMessage('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
