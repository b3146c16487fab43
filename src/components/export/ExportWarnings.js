import { ScrollView, StyleSheet } from 'react-native';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { layoutStyles } from '../common/layoutStyles';
import { Notice } from '../common/Notice';

/** Names the photos that `file` lacks, and says if it exceeds the size limit. */
export function ExportWarnings({ file }) {
  const { translateMessage, formatDate, formatFileSize } = useLocalizer();
  const { unavailablePhotos, exceededLimitBytes, photoCount } = file;
  if (unavailablePhotos.length === 0 && exceededLimitBytes === null) {
    return null;
  }
  const photos = unavailablePhotos
    .map(({ fileName, date }) => `${fileName} (${formatDate(date, 'dayMonth')})`)
    .join(', ');

  return (
    <ScrollView tabIndex={0} style={styles.container} contentContainerStyle={layoutStyles.content}>
      {exceededLimitBytes !== null && (
        <Notice
          tone="warning"
          title={translateMessage('pdfPreview.overLimitTitle', {
            limit: formatFileSize(exceededLimitBytes),
          })}
          message={translateMessage(
            photoCount > 0 ? 'pdfPreview.photosOverLimit' : 'pdfPreview.textOverLimit',
          )}
        />
      )}
      {unavailablePhotos.length > 0 && (
        <Notice
          tone="warning"
          title={translateMessage('pdfPreview.unavailableTitle', {
            count: unavailablePhotos.length,
          })}
          message={translateMessage('pdfPreview.unavailableMessage', { photos })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, maxHeight: '40%' },
});
