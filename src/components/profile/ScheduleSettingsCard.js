import { WorkingDaysRow } from './WorkingDaysRow';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useReminderSetting } from '../../hooks/profile/useReminderSetting';
import { useSettingsEditor } from '../../hooks/profile/useSettingsEditor';
import { DateTimeRow } from '../common/DateTimeRow';
import { ListRow } from '../common/ListRow';
import { SectionCard } from '../common/SectionCard';
import { SwitchRow } from '../common/SwitchRow';

export function ScheduleSettingsCard() {
  const { translateMessage } = useLocalizer();
  const { bindSetting } = useSettingsEditor();
  const { isEnabled, blockedReason, setEnabled } = useReminderSetting();
  return (
    <SectionCard title={translateMessage('settings.scheduleSection')} isPadded={false}>
      <WorkingDaysRow {...bindSetting('workingDays')} />
      <SwitchRow
        icon={blockedReason ? 'bell-off-outline' : 'bell-outline'}
        title={translateMessage('reminder.label')}
        description={translateMessage(
          blockedReason ? `reminder.blockedReasons.${blockedReason}` : 'reminder.hint',
        )}
        value={isEnabled}
        onChange={setEnabled}
      />
      {blockedReason === 'permissionDenied' && (
        <ListRow
          icon="bell-ring-outline"
          title={translateMessage('reminder.allow')}
          onPress={() => setEnabled(true)}
        />
      )}
      {isEnabled && (
        <DateTimeRow
          mode="time"
          icon="clock-outline"
          title={translateMessage('reminder.time')}
          {...bindSetting('reminderTime')}
        />
      )}
    </SectionCard>
  );
}
