import { FittedPhoto } from '../components/attachments/FittedPhoto';
import { FullPageSwitch } from '../components/attachments/FullPageSwitch';
import { TiledPhoto } from '../components/attachments/TiledPhoto';
import { EmptyState } from '../components/common/EmptyState';
import { layoutStyles } from '../components/common/layoutStyles';
import { QueryView } from '../components/common/QueryView';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { SecondaryText } from '../components/common/SecondaryText';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';
import { useAttachmentViewer } from '../hooks/attachments/useAttachmentViewer';

export function AttachmentViewerScreen({ route }) {
  const { attachment } = route.params;
  const { PdfViewer } = useServices().adapters;
  const { translateMessage, getErrorMessage, formatFileSize } = useLocalizer();
  const { query, isUnreadable, handleError } = useAttachmentViewer(attachment);
  const isPhoto = attachment.kind === 'photo';

  function renderFile({ uri, size, crops }) {
    if (!isPhoto) {
      return <PdfViewer uri={uri} onError={handleError} style={layoutStyles.fill} />;
    }
    return crops ? (
      <TiledPhoto attachment={attachment} size={size} crops={crops} onError={handleError} />
    ) : (
      <FittedPhoto uri={uri} size={size} label={attachment.fileName} onError={handleError} />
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
      {isUnreadable ? (
        <EmptyState
          icon="file-alert-outline"
          tone="error"
          title={getErrorMessage(query.error)}
          message={translateMessage('attachments.unreadable')}
        />
      ) : (
        <QueryView query={query}>{renderFile}</QueryView>
      )}
    </ScreenLayout>
  );
}
