import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { AppIdentity } from '../components/app/AppIdentity';
import { RestoreOptionsCard } from '../components/backup/RestoreOptionsCard';
import { ActionButton } from '../components/common/ActionButton';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { SectionCard } from '../components/common/SectionCard';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { ProfileForm } from '../components/profile/ProfileForm';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useProfile } from '../contexts/ProfileContext';
import { useSettings } from '../contexts/SettingsContext';
import { ISO_WEEKDAYS } from '../domain/options';
import { useProfileForm } from '../hooks/profile/useProfileForm';

const WORKING_DAY_COUNTS = [5, 6];

export function ProfileSetupScreen({ navigation }) {
  const { translateMessage } = useLocalizer();
  const { profile } = useProfile();
  const { updateSettings } = useSettings();
  const form = useProfileForm();
  const [workingDayCount, setWorkingDayCount] = useState(WORKING_DAY_COUNTS[0]);

  // Saving the form or restoring a backup creates the profile.
  useFocusEffect(
    useCallback(() => {
      if (profile) {
        navigation.reset({ routes: [{ name: 'Tabs' }] });
      }
    }, [navigation, profile]),
  );

  const saveProfile = () =>
    form.submitForm({
      beforeSave: () => updateSettings({ workingDays: ISO_WEEKDAYS.slice(0, workingDayCount) }),
    });

  const trailingContent = (
    <>
      <SectionCard title={translateMessage('profile.workWeek')}>
        <SegmentedControl
          label={translateMessage('profile.workWeek')}
          options={WORKING_DAY_COUNTS.map((value) => ({
            value,
            label: translateMessage(`profile.workWeeks.${value}`),
          }))}
          value={workingDayCount}
          onChange={setWorkingDayCount}
        />
      </SectionCard>
      <RestoreOptionsCard />
    </>
  );

  return (
    <ScreenLayout
      title={translateMessage('profile.setupTitle')}
      hasBackButton={false}
      footer={<ActionButton label={translateMessage('common.save')} onPress={saveProfile} />}
    >
      <ProfileForm
        form={form}
        sections={['employeeSection', 'supervisorSection']}
        trailingContent={trailingContent}
      >
        <AppIdentity
          title={translateMessage('profile.welcomeTitle')}
          message={translateMessage('profile.welcomeMessage')}
        />
      </ProfileForm>
    </ScreenLayout>
  );
}
