import { ScreenLayout } from '../components/common/ScreenLayout';
import { useLocalizer } from '../contexts/LocalizerContext';

export function ScanTextScreen() {
  const { translateMessage } = useLocalizer();
  return <ScreenLayout title={translateMessage('notes.scanText')} />;
}
