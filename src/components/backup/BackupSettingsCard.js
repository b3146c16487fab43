import { useNavigation } from '@react-navigation/native';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useSettings } from '../../contexts/SettingsContext';
import { ListRow } from '../common/ListRow';
import { SectionCard } from '../common/SectionCard';

export function BackupSettingsCard() {
  const navigation = useNavigation();
  const { translateMessage, formatDate } = useLocalizer();
  const { settings } = useSettings();
  const lastBackupText = settings.lastBackupAt
    ? translateMessage('settings.lastBackup', {
        dateTime: formatDate(settings.lastBackupAt, 'dateTime'),
      })
    : translateMessage('settings.noBackup');

  return (
    <SectionCard title={translateMessage('settings.dataSection')} isPadded={false}>
      <ListRow
        icon="database-export-outline"
        title={translateMessage('settings.backup')}
        description={lastBackupText}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon="backup-restore"
        title={translateMessage('settings.restore')}
        description={translateMessage('settings.restoreHint')}
        onPress={() => navigation.navigate('Restore')}
      />
    </SectionCard>
  );
}
