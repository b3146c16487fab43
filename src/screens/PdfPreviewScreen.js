import { useState } from 'react';

import { EmptyState } from '../components/common/EmptyState';
import { ErrorState } from '../components/common/ErrorState';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { AppendPdfsRow } from '../components/export/AppendPdfsRow';
import { ExportProgress } from '../components/export/ExportProgress';
import { ExportWarnings } from '../components/export/ExportWarnings';
import { FILE_TYPE_ICONS } from '../components/export/fileTypeIcons';
import { PdfPages } from '../components/export/PdfPages';
import { PreviewFooter } from '../components/export/PreviewFooter';
import { SignatureDialog } from '../components/export/SignatureDialog';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useExport } from '../hooks/export/useExport';

/** The result of every export: its progress, and then the file with its actions. */
export function PdfPreviewScreen({ route }) {
  const { translateMessage } = useLocalizer();
  const fileExport = useExport(route.params);
  const { file, fileType, error, appendsPdfsBinding } = fileExport;
  const [isSigning, setIsSigning] = useState(false);
  const signAction = {
    icon: 'draw',
    showsLabel: true,
    label: translateMessage('exportResult.sign'),
    onPress: () => setIsSigning(true),
  };

  function renderContent() {
    if (error) {
      return <ErrorState error={error} onRetry={fileExport.retryGeneration} />;
    }
    if (!file) {
      return (
        <ExportProgress progress={fileExport.progress} onCancel={fileExport.cancelGeneration} />
      );
    }
    return fileType === 'pdf' ? (
      <>
        <ExportWarnings file={file} />
        <PdfPages key={file.uri} uri={file.uri} />
      </>
    ) : (
      <ScrollContent tabIndex={0}>
        <EmptyState
          icon={FILE_TYPE_ICONS.excel}
          tone="success"
          title={translateMessage('exportResult.spreadsheetTitle')}
          message={translateMessage('exportResult.spreadsheetMessage')}
        />
      </ScrollContent>
    );
  }

  return (
    <ScreenLayout
      title={translateMessage(`exportResult.titles.${fileType}`)}
      actions={fileExport.canSign ? [signAction] : []}
      footer={file && <PreviewFooter file={file} {...fileExport.fileActions} />}
    >
      {appendsPdfsBinding && (file || error) && <AppendPdfsRow {...appendsPdfsBinding} />}
      {renderContent()}
      {isSigning && (
        <SignatureDialog
          signerRole="supervisor"
          onConfirm={fileExport.signFile}
          onClose={() => setIsSigning(false)}
        />
      )}
    </ScreenLayout>
  );
}
