import { useState } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { logWarning } from '../../utils/logging';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';
import { layoutStyles } from '../common/layoutStyles';
import { ScrollContent } from '../common/ScrollContent';

/** The viewer, or a message if it fails. The file itself can be intact. */
export function PdfPages({ uri }) {
  const { PdfViewer } = useServices().adapters;
  const { translateMessage } = useLocalizer();
  const [hasFailed, setHasFailed] = useState(false);

  function handleError(error) {
    logWarning('Displaying an exported PDF failed', error);
    setHasFailed(true);
  }

  return hasFailed ? (
    <ScrollContent>
      <EmptyState
        icon="eye-off-outline"
        title={translateMessage('exportResult.viewerFailedTitle')}
        message={translateMessage('exportResult.viewerFailedMessage')}
      >
        <ActionButton
          mode="outlined"
          label={translateMessage('common.retry')}
          onPress={() => setHasFailed(false)}
        />
      </EmptyState>
    </ScrollContent>
  ) : (
    <PdfViewer uri={uri} onError={handleError} style={layoutStyles.fill} />
  );
}
