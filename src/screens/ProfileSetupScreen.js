import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { AppIdentity } from '../components/app/AppIdentity';
import { ActionButton } from '../components/common/ActionButton';
import { ListRow } from '../components/common/ListRow';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { SectionCard } from '../components/common/SectionCard';
import { ProfileForm } from '../components/profile/ProfileForm';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useProfile } from '../contexts/ProfileContext';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileSetupScreen({ navigation }) {
  const { translateMessage } = useLocalizer();
  const { profile } = useProfile();
  const form = useProfileForm();

  // Saving the form or restoring a backup creates the profile.
  useFocusEffect(
    useCallback(() => {
      if (profile) {
        navigation.reset({ routes: [{ name: 'Tabs' }] });
      }
    }, [navigation, profile]),
  );

  return (
    <ScreenLayout
      title={translateMessage('profile.setupTitle')}
      hasBackButton={false}
      footer={<ActionButton label={translateMessage('common.save')} onPress={form.submitForm} />}
    >
      <ProfileForm form={form} sections={['employeeSection', 'supervisorSection']}>
        <AppIdentity
          title={translateMessage('profile.welcomeTitle')}
          message={translateMessage('profile.welcomeMessage')}
        />
        <SectionCard isPadded={false}>
          <ListRow
            icon="backup-restore"
            title={translateMessage('settings.restore')}
            description={translateMessage('profile.restoreHint')}
            onPress={() => navigation.navigate('Restore')}
          />
        </SectionCard>
      </ProfileForm>
    </ScreenLayout>
  );
}
