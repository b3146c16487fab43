import { ScreenLayout } from '../components/common/ScreenLayout';
import { useLocalizer } from '../contexts/LocalizerContext';

export function BackupScreen() {
  const { translateMessage } = useLocalizer();
  return <ScreenLayout title={translateMessage('settings.backup')} />;
}
