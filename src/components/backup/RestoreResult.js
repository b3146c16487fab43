import { OmissionList } from './OmissionList';
import { RecordCounts } from './RecordCounts';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useSettingsEditor } from '../../hooks/profile/useSettingsEditor';
import { Notice } from '../common/Notice';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';

export function RestoreResult({ result }) {
  const { translateMessage, formatDate } = useLocalizer();
  const { settings, setReminderEnabled } = useSettingsEditor();
  const { isMerge, changedDates } = result;

  return (
    <>
      <Notice
        tone={result.omissions.length > 0 ? 'info' : 'success'}
        title={translateMessage(isMerge ? 'restore.mergedTitle' : 'restore.replacedTitle')}
      />
      <SectionCard>
        <RecordCounts counts={result.added} mergeResult={isMerge && result} />
      </SectionCard>
      {changedDates.length > 0 && (
        <SectionCard title={translateMessage('merge.changedDates', { count: changedDates.length })}>
          <SecondaryText>
            {changedDates.map((date) => formatDate(date, 'medium')).join(', ')}
          </SecondaryText>
        </SectionCard>
      )}
      <OmissionList title={translateMessage('merge.omissions')} omissions={result.omissions} />
      {result.reportFormatOutcome && (
        <Notice
          message={translateMessage(`merge.reportFormatOutcomes.${result.reportFormatOutcome}`)}
        />
      )}
      {result.isReminderPending && !settings.reminderEnabled && (
        <Notice
          message={translateMessage('restore.reminderPending')}
          action={{
            label: translateMessage('restore.enableReminder'),
            onPress: () => setReminderEnabled(true),
          }}
        />
      )}
    </>
  );
}
