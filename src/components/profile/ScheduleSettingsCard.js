import { ReminderTimeRow } from './ReminderTimeRow';
import { WorkingDaysRow } from './WorkingDaysRow';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useSettingsEditor } from '../../hooks/profile/useSettingsEditor';
import { SectionCard } from '../common/SectionCard';
import { SwitchRow } from '../common/SwitchRow';

export function ScheduleSettingsCard() {
  const { translateMessage } = useLocalizer();
  const { settings, bindSetting, setReminderEnabled } = useSettingsEditor();
  return (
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
  );
}
