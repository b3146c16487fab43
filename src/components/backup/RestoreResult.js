import { RecordCounts } from './RecordCounts';
import { WarningList } from './WarningList';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useSettingsEditor } from '../../hooks/useSettingsEditor';
import { Notice } from '../common/Notice';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';

export function RestoreResult({ result }) {
  const { translateMessage, formatDate } = useLocalizer();
  const { settings, setReminderEnabled } = useSettingsEditor();
  const { isMerge, combinedReportCount } = result;

  function formatOmission({ date, reason, count }) {
    const blockCountText = translateMessage('common.blockCount', { count });
    const reasonText = translateMessage(`restore.omissionReasons.${reason}`);
    return `${formatDate(date, 'medium')}, ${blockCountText}: ${reasonText}.`;
  }

  return (
    <>
      <Notice
        tone="success"
        title={translateMessage(isMerge ? 'restore.mergedTitle' : 'restore.replacedTitle')}
      />
      <SectionCard>
        <RecordCounts counts={result.added} skippedCounts={isMerge ? result.skipped : undefined} />
        {combinedReportCount > 0 && (
          <SecondaryText>
            {translateMessage('restore.combinedReports', { count: combinedReportCount })}
          </SecondaryText>
        )}
      </SectionCard>
      <WarningList
        title={translateMessage('restore.omissionsTitle')}
        items={result.omissions}
        formatItem={formatOmission}
      />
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
