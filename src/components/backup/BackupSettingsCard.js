import { useNavigation } from '@react-navigation/native';

import { RestoreRows } from './RestoreRows';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useBackupStatusQuery } from '../../hooks/backup/useBackupStatusQuery';
import { useQuery } from '../../hooks/common/useQuery';
import { describeAutomaticStatus, describeLastBackup } from '../../i18n/backupStatus';
import { ListRow } from '../common/ListRow';
import { SectionCard } from '../common/SectionCard';

export function BackupSettingsCard() {
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const { translateMessage } = localizer;
  const { automaticBackupService, backupStatusService } = useServices();
  const { lastBackupAt } = useSettings().settings;
  const { data: status } = useBackupStatusQuery(automaticBackupService.getStatus);
  const { data: scope } = useQuery(backupStatusService.getLastBackupScope);

  return (
    <SectionCard title={translateMessage('settings.dataSection')} isPadded={false}>
      <ListRow
        icon="folder-sync-outline"
        title={translateMessage('automaticBackup.title')}
        description={
          status ? describeAutomaticStatus(status, localizer) : translateMessage('common.loading')
        }
        onPress={() => navigation.navigate('AutomaticBackup')}
      />
      <ListRow
        icon="database-export-outline"
        title={translateMessage('settings.backup')}
        description={describeLastBackup({ lastBackupAt, ...scope }, localizer)}
        onPress={() => navigation.navigate('Backup')}
      />
      <RestoreRows />
    </SectionCard>
  );
}
