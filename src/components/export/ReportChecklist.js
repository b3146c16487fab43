import { Divider, useTheme } from 'react-native-paper';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { layoutStyles } from '../common/layoutStyles';
import { SectionCard } from '../common/SectionCard';
import { SelectionRow } from '../common/SelectionRow';
import { StatusChip } from '../common/StatusChip';

/** Calls `onChange(reportIds, isSelected)`. */
export function ReportChecklist({ summaries, selectedIds, onChange }) {
  const { colors } = useTheme();
  const { translateMessage, formatDate, formatDuration } = useLocalizer();
  const reportIds = summaries.map(({ id }) => id);
  const isAllSelected = selectedIds.length === reportIds.length;

  function renderRow({ id, date, status, blockCount, totalMinutes }) {
    const isSelected = selectedIds.includes(id);
    const isEmpty = blockCount === 0;
    const totals = [
      translateMessage('common.blockCount', { count: blockCount }),
      formatDuration(totalMinutes),
    ];
    return (
      <SelectionRow
        key={id}
        role="checkbox"
        title={formatDate(date, 'weekdayDayMonth')}
        description={isEmpty ? translateMessage('monthlyPdf.noBlocks') : totals.join(' · ')}
        descriptionStyle={isEmpty && [layoutStyles.bold, { color: colors.tertiary }]}
        trailing={<StatusChip status={status} />}
        isChecked={isSelected}
        onPress={() => onChange([id], !isSelected)}
      />
    );
  }

  return (
    <SectionCard title={translateMessage('history.reports')} isPadded={false}>
      <SelectionRow
        role="checkbox"
        title={translateMessage('monthlyPdf.selectAll')}
        isChecked={isAllSelected}
        onPress={() => onChange(reportIds, !isAllSelected)}
      />
      <Divider />
      {summaries.map(renderRow)}
    </SectionCard>
  );
}
