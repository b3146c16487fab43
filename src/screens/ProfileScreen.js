import { ListRow } from '../components/common/ListRow';
import { OptionRow } from '../components/common/OptionRow';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { SectionCard } from '../components/common/SectionCard';
import { SwitchRow } from '../components/common/SwitchRow';
import { TemplateRow } from '../components/common/TemplateRow';
import { ProfileCard } from '../components/profile/ProfileCard';
import { ReminderTimeRow } from '../components/profile/ReminderTimeRow';
import { WorkingDaysRow } from '../components/profile/WorkingDaysRow';
import { useLocalizer } from '../contexts/LocalizerContext';
import { LANGUAGE_SETTINGS, PAPER_SIZE_IDS, THEME_MODES } from '../domain/options';
import { useSettingsEditor } from '../hooks/profile/useSettingsEditor';

export function ProfileScreen({ navigation }) {
  const { translateMessage, formatDate } = useLocalizer();
  const { settings, bindSetting, setReminderEnabled } = useSettingsEditor();

  const createOptions = (values, tableKey) =>
    values.map((value) => ({ value, label: translateMessage(`${tableKey}.${value}`) }));

  const lastBackupText = settings.lastBackupAt
    ? translateMessage('settings.lastBackup', {
        dateTime: formatDate(settings.lastBackupAt, 'dateTime'),
      })
    : translateMessage('settings.noBackup');

  return (
    <ScreenLayout title={translateMessage('tabs.profile')}>
      <ScrollContent>
        <ProfileCard onEdit={() => navigation.navigate('ProfileEditor')} />

        <SectionCard title={translateMessage('settings.reportsSection')} isPadded={false}>
          <TemplateRow
            title={translateMessage('settings.defaultTemplate')}
            {...bindSetting('defaultTemplateId')}
          />
          <OptionRow
            icon="printer-outline"
            title={translateMessage('settings.paperSize')}
            options={createOptions(PAPER_SIZE_IDS, 'settings.paperSizes')}
            {...bindSetting('paperSize')}
          />
        </SectionCard>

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

        <SectionCard title={translateMessage('settings.scheduleSection')} isPadded={false}>
          <WorkingDaysRow {...bindSetting('workingDays')} />
          <SwitchRow
            icon="bell-outline"
            title={translateMessage('reminder.label')}
            description={translateMessage('reminder.hint')}
            value={settings.reminderEnabled}
            onChange={setReminderEnabled}
          />
          {settings.reminderEnabled && <ReminderTimeRow {...bindSetting('reminderTime')} />}
        </SectionCard>

        <SectionCard title={translateMessage('settings.appearanceSection')} isPadded={false}>
          <OptionRow
            icon="theme-light-dark"
            title={translateMessage('settings.theme')}
            options={createOptions(THEME_MODES, 'settings.themeModes')}
            {...bindSetting('themeMode')}
          />
          <OptionRow
            icon="translate"
            title={translateMessage('settings.language')}
            options={createOptions(LANGUAGE_SETTINGS, 'settings.languages')}
            {...bindSetting('language')}
          />
        </SectionCard>

        <SectionCard title={translateMessage('settings.privacySection')} isPadded={false}>
          <SwitchRow
            icon="shield-account-outline"
            title={translateMessage('settings.nonPersonalizedAds')}
            {...bindSetting('nonPersonalizedAds')}
          />
          <ListRow
            icon="information-outline"
            title={translateMessage('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </SectionCard>
      </ScrollContent>
    </ScreenLayout>
  );
}
