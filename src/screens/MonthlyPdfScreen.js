import { ScreenLayout } from '../components/common/ScreenLayout';
import { useLocalizer } from '../contexts/LocalizerContext';

export function MonthlyPdfScreen() {
  const { translateMessage } = useLocalizer();
  return <ScreenLayout title={translateMessage('history.monthlyPdf')} />;
}
