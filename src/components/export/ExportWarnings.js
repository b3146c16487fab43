import { ScrollView, StyleSheet } from 'react-native';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { layoutStyles } from '../common/layoutStyles';
import { Notice } from '../common/Notice';

function getOverLimitCause({ photoCount, appendedPdfCount }) {
  if (appendedPdfCount > 0) {
    return 'pdfs';
  }
  return photoCount > 0 ? 'photos' : 'text';
}

/** Names the files that the PDF `file` lacks, and says if it exceeds the size limit. */
export function ExportWarnings({ file }) {
  const { translateMessage, formatDate, formatFileSize } = useLocalizer();
  const { unavailableFiles, exceededLimitBytes, isLetterheadUnavailable } = file;
  const files = unavailableFiles
    .map(({ fileName, date }) => `${fileName} (${formatDate(date, 'dayMonth')})`)
    .join(', ');
  const warnings = [
    exceededLimitBytes !== null && {
      title: translateMessage('exportResult.overLimitTitle', {
        limit: formatFileSize(exceededLimitBytes),
      }),
      message: translateMessage(`exportResult.overLimitCauses.${getOverLimitCause(file)}`),
    },
    unavailableFiles.length > 0 && {
      title: translateMessage('exportResult.unavailableTitle', { count: unavailableFiles.length }),
      message: translateMessage('exportResult.unavailableMessage', { files }),
    },
    isLetterheadUnavailable && { message: translateMessage('exportResult.letterheadUnavailable') },
  ].filter(Boolean);

  return (
    warnings.length > 0 && (
      <ScrollView
        tabIndex={0}
        style={styles.container}
        contentContainerStyle={layoutStyles.content}
      >
        {warnings.map((warning) => (
          <Notice key={warning.message} tone="warning" {...warning} />
        ))}
      </ScrollView>
    )
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, maxHeight: '40%' },
});
