import { useNavigation } from '@react-navigation/native';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { ListRow } from '../common/ListRow';
import { SectionCard } from '../common/SectionCard';

/** The first-run screen's alternatives to typing a profile. */
export function RestoreOptionsCard() {
  const navigation = useNavigation();
  const { translateMessage } = useLocalizer();
  return (
    <SectionCard title={translateMessage('profile.restoreHint')} isPadded={false}>
      <ListRow
        icon="backup-restore"
        title={translateMessage('settings.restore')}
        onPress={() => navigation.navigate('Restore')}
      />
    </SectionCard>
  );
}
