import { ErrorState } from '../components/common/ErrorState';
import { layoutStyles } from '../components/common/layoutStyles';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ExportProgress } from '../components/export/ExportProgress';
import { ExportWarnings } from '../components/export/ExportWarnings';
import { PreviewFooter } from '../components/export/PreviewFooter';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';
import { usePdfPreview } from '../hooks/export/usePdfPreview';

export function PdfPreviewScreen({ navigation, route }) {
  const { PdfViewer } = useServices().adapters;
  const { translateMessage } = useLocalizer();
  const { file, progress, error, retryPreview, handleViewerError, fileActions } = usePdfPreview(
    route.params,
  );

  function renderContent() {
    if (error) {
      return <ErrorState error={error} onRetry={retryPreview} />;
    }
    if (!file) {
      return (
        <ExportProgress
          progress={progress}
          onCancel={() => navigation.isFocused() && navigation.goBack()}
        />
      );
    }
    return (
      <>
        <ExportWarnings file={file} />
        <PdfViewer uri={file.uri} onError={handleViewerError} style={layoutStyles.fill} />
      </>
    );
  }

  return (
    <ScreenLayout
      title={translateMessage('pdfPreview.title')}
      footer={file && <PreviewFooter file={file} {...fileActions} />}
    >
      {renderContent()}
    </ScreenLayout>
  );
}
