import { StyleSheet, View } from 'react-native';
import { Divider, Text, useTheme } from 'react-native-paper';

import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useCollapsedList } from '../../hooks/common/useCollapsedList';
import { ActionButton } from '../common/ActionButton';
import { layoutStyles } from '../common/layoutStyles';
import { SectionCard } from '../common/SectionCard';
import { SelectionRow } from '../common/SelectionRow';
import { StatusChip } from '../common/StatusChip';

// A month is listed whole. The rows of a longer period are rendered on request.
const MAX_EXPANDED_COUNT = 31;

/** Calls `onChange(reportIds, isSelected)`. A report without blocks cannot be selected. */
export function ReportChecklist({ reports, selectedReports, onChange, onMarkAllFinal }) {
  const { translateMessage } = useLocalizer();
  const collapsedList = useCollapsedList(reports);
  const { visibleItems = reports, expandAction } =
    reports.length > MAX_EXPANDED_COUNT ? collapsedList : {};
  const selectableIds = reports.filter(({ blockCount }) => blockCount > 0).map(({ id }) => id);
  const isAllSelected =
    selectedReports.length > 0 && selectedReports.length === selectableIds.length;

  return (
    <SectionCard isPadded={false}>
      <View style={[layoutStyles.chipRow, layoutStyles.spaceBetween, styles.header]}>
        <Text
          role="heading"
          aria-level={2}
          variant="titleMedium"
          style={[layoutStyles.bold, styles.title]}
        >
          {translateMessage('monthlyPdf.reports')}
        </Text>
        {onMarkAllFinal && (
          <ActionButton
            mode="text"
            label={translateMessage('monthlyPdf.markAllFinal')}
            onPress={onMarkAllFinal}
          />
        )}
      </View>
      <SelectionRow
        role="checkbox"
        title={translateMessage('monthlyPdf.selectAll')}
        isChecked={isAllSelected}
        onPress={() => onChange(selectableIds, !isAllSelected)}
      />
      <Divider />
      {visibleItems.map((report) => (
        <ReportRow
          key={report.id}
          report={report}
          isSelected={selectedReports.includes(report)}
          onChange={onChange}
        />
      ))}
      {expandAction && <ActionButton mode="text" {...expandAction} />}
    </SectionCard>
  );
}

function ReportRow({ report, isSelected, onChange }) {
  const { colors } = useTheme();
  const { translateMessage, formatDate, formatDuration } = useLocalizer();
  const { id, date, status, blockCount, totalMinutes } = report;
  const isEmpty = blockCount === 0;
  const totals = [
    translateMessage('common.blockCount', { count: blockCount }),
    formatDuration(totalMinutes),
  ];
  return (
    <SelectionRow
      role="checkbox"
      title={formatDate(date, 'weekdayDayMonth')}
      description={isEmpty ? translateMessage('monthlyPdf.noBlocks') : totals.join(' · ')}
      descriptionStyle={isEmpty && [layoutStyles.bold, { color: colors.tertiary }]}
      trailing={<StatusChip status={status} />}
      isChecked={isSelected}
      disabled={isEmpty}
      onPress={() => onChange([id], !isSelected)}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.xs },
  title: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm + SPACE.xs },
});
