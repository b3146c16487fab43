import { FILE_TYPE_ICONS } from './fileTypeIcons';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { sumValues } from '../../utils/collections';
import { ActionButton } from '../common/ActionButton';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';

/** The totals of the selected `summaries`, above the Generate button. */
export function GenerateFooter({ summaries, fileType, disabled, onGenerate }) {
  const { translateMessage, formatDuration } = useLocalizer();
  const totals = [
    translateMessage('common.reportCount', { count: summaries.length }),
    formatDuration(sumValues(summaries, (summary) => summary.totalMinutes)),
  ];
  return (
    <>
      <SecondaryText accessibilityLiveRegion="polite" style={layoutStyles.centeredText}>
        {summaries.length > 0 ? totals.join(' · ') : translateMessage('monthlyPdf.noSelection')}
      </SecondaryText>
      <ActionButton
        icon={FILE_TYPE_ICONS[fileType]}
        label={translateMessage('monthlyPdf.generate')}
        disabled={disabled}
        onPress={onGenerate}
      />
    </>
  );
}
