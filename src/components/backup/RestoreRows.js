import { useNavigation } from '@react-navigation/native';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { ListRow } from '../common/ListRow';

export function RestoreRows() {
  const navigation = useNavigation();
  const { translateMessage } = useLocalizer();
  return (
    <>
      <ListRow
        icon="backup-restore"
        title={translateMessage('settings.restore')}
        description={translateMessage('settings.restoreHint')}
        onPress={() => navigation.navigate('Restore')}
      />
      <ListRow
        icon="folder-refresh-outline"
        title={translateMessage('restore.fromDirectory')}
        description={translateMessage('restore.fromDirectoryHint')}
        onPress={() => navigation.navigate('Restore', { isFromDirectory: true })}
      />
    </>
  );
}
