import { useLocalizer } from '../../contexts/LocalizerContext';
import { OptionRow } from '../common/OptionRow';
import { SectionCard } from '../common/SectionCard';
import { SwitchRow } from '../common/SwitchRow';

const getPeriodKey = (period) => (period ? `${period.type}:${period.startDate}` : 'all');

/** What the backup of `plan` covers. `onChange` receives the changes to `plan.scope`. */
export function BackupScopeCard({ plan, isWritten, onChange }) {
  const { translateMessage, formatPeriod, formatFileSize } = useLocalizer();
  const { scope, periods, hasAttachments } = plan;
  if (periods.length === 0) {
    return null;
  }

  const options = [{ period: null }, ...periods].map(({ period, attachmentBytes }) => ({
    period,
    value: getPeriodKey(period),
    label: period ? formatPeriod(period) : translateMessage('backup.allPeriods'),
    description:
      attachmentBytes > 0
        ? translateMessage('backup.attachmentSize', { size: formatFileSize(attachmentBytes) })
        : undefined,
  }));

  return (
    <SectionCard isPadded={false}>
      <OptionRow
        icon="calendar-range"
        title={translateMessage('periods.label')}
        options={options}
        value={getPeriodKey(scope.period)}
        onChange={(key) => onChange({ period: options.find(({ value }) => value === key).period })}
      />
      {isWritten && hasAttachments && (
        <SwitchRow
          icon="paperclip"
          title={translateMessage('backup.withAttachments')}
          value={scope.includesAttachments}
          onChange={(includesAttachments) => onChange({ includesAttachments })}
        />
      )}
    </SectionCard>
  );
}
