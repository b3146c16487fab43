import { useCallback, useState } from 'react';

import { FullPageSwitch } from '../components/attachments/FullPageSwitch';
import { ZoomableImage } from '../components/attachments/ZoomableImage';
import { EmptyState } from '../components/common/EmptyState';
import { layoutStyles } from '../components/common/layoutStyles';
import { QueryView } from '../components/common/QueryView';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { SecondaryText } from '../components/common/SecondaryText';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';
import { useQuery } from '../hooks/common/useQuery';

export function AttachmentViewerScreen({ route }) {
  const { attachment } = route.params;
  const {
    attachmentService,
    adapters: { PdfViewer },
  } = useServices();
  const { translateMessage, formatFileSize } = useLocalizer();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const { kind, localPath } = attachment;
  const query = useQuery(
    useCallback(
      () => attachmentService.getViewerUri({ kind, localPath }),
      [attachmentService, kind, localPath],
    ),
    { isLive: false },
  );
  const handleError = useCallback(() => setIsUnreadable(true), []);
  const isPhoto = kind === 'photo';

  function renderFile(uri) {
    if (isUnreadable) {
      const title = translateMessage(
        isPhoto ? 'errors.IMAGE_UNDECODABLE' : 'errors.PDF_UNREADABLE',
      );
      return (
        <EmptyState
          icon="file-alert-outline"
          tone="error"
          title={title}
          message={translateMessage('attachments.unreadable')}
        />
      );
    }
    return isPhoto ? (
      <ZoomableImage uri={uri} label={attachment.fileName} onError={handleError} />
    ) : (
      <PdfViewer uri={uri} onError={handleError} style={layoutStyles.fill} />
    );
  }

  return (
    <ScreenLayout
      title={translateMessage('attachments.title')}
      footer={
        <>
          {isPhoto && <FullPageSwitch attachment={attachment} />}
          <SecondaryText numberOfLines={3} style={layoutStyles.centeredText}>
            {attachment.fileName} · {formatFileSize(attachment.sizeBytes)}
          </SecondaryText>
        </>
      }
    >
      <QueryView query={query}>{renderFile}</QueryView>
    </ScreenLayout>
  );
}
