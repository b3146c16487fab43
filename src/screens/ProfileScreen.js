import { BackupSettingsCard } from '../components/backup/BackupSettingsCard';
import { CategoriesRow } from '../components/categories/CategoriesRow';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { AppearanceSettingsCard } from '../components/profile/AppearanceSettingsCard';
import { PrivacySettingsCard } from '../components/profile/PrivacySettingsCard';
import { ProfileCard } from '../components/profile/ProfileCard';
import { ReportSettingsCard } from '../components/profile/ReportSettingsCard';
import { ScheduleSettingsCard } from '../components/profile/ScheduleSettingsCard';
import { useLocalizer } from '../contexts/LocalizerContext';

export function ProfileScreen({ navigation }) {
  const { translateMessage } = useLocalizer();
  return (
    <ScreenLayout title={translateMessage('tabs.profile')}>
      <ScrollContent>
        <ProfileCard onEdit={() => navigation.navigate('ProfileEditor')} />

        <ReportSettingsCard>
          <CategoriesRow />
        </ReportSettingsCard>

        <BackupSettingsCard />

        <ScheduleSettingsCard />

        <AppearanceSettingsCard />

        <PrivacySettingsCard />
      </ScrollContent>
    </ScreenLayout>
  );
}
