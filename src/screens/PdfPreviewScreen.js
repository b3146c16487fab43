import { ScreenLayout } from '../components/common/ScreenLayout';
import { useLocalizer } from '../contexts/LocalizerContext';

export function PdfPreviewScreen() {
  const { translateMessage } = useLocalizer();
  return <ScreenLayout title={translateMessage('report.exportPdf')} />;
}
