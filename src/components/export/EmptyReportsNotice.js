import { useLocalizer } from '../../contexts/LocalizerContext';
import { Notice } from '../common/Notice';

/** Warns about those of the selected `summaries` that have no blocks. */
export function EmptyReportsNotice({ summaries, onDeselect }) {
  const { translateMessage } = useLocalizer();
  const reportIds = summaries.filter(({ blockCount }) => blockCount === 0).map(({ id }) => id);
  return (
    reportIds.length > 0 && (
      <Notice
        tone="warning"
        message={translateMessage('monthlyPdf.emptyReports', { count: reportIds.length })}
        action={{
          label: translateMessage('monthlyPdf.deselect'),
          onPress: () => onDeselect(reportIds),
        }}
      />
    )
  );
}
