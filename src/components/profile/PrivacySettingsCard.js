import { useNavigation } from '@react-navigation/native';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useSettingsEditor } from '../../hooks/profile/useSettingsEditor';
import { ListRow } from '../common/ListRow';
import { SectionCard } from '../common/SectionCard';
import { SwitchRow } from '../common/SwitchRow';

export function PrivacySettingsCard() {
  const navigation = useNavigation();
  const { translateMessage } = useLocalizer();
  const { bindSetting } = useSettingsEditor();
  return (
    <SectionCard title={translateMessage('settings.privacySection')} isPadded={false}>
      <SwitchRow
        icon="shield-account-outline"
        title={translateMessage('settings.nonPersonalizedAds')}
        {...bindSetting('nonPersonalizedAds')}
      />
      <SwitchRow
        icon="microphone-outline"
        title={translateMessage('settings.allowsOnlineSpeech')}
        description={translateMessage('settings.allowsOnlineSpeechHint')}
        {...bindSetting('allowsOnlineSpeech')}
      />
      <ListRow
        icon="information-outline"
        title={translateMessage('about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </SectionCard>
  );
}
