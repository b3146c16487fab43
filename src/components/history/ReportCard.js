import { memo } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { SearchExcerpt } from './SearchExcerpt';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { joinDetails } from '../../i18n/calendarDescriptions';
import { layoutStyles } from '../common/layoutStyles';
import { PressableCard } from '../common/PressableCard';
import { SecondaryText } from '../common/SecondaryText';
import { StatusChip } from '../common/StatusChip';

/** Takes a report summary's fields as props, so that a reload re-renders only changed cards. */
export const ReportCard = memo(function ReportCard({ onOpen, onDelete, ...summary }) {
  const { translateMessage, formatDuration } = useLocalizer();
  const { blockCount, totalMinutes, attachmentCount, otherTasks = [] } = summary;
  const totalsText = joinDetails([
    translateMessage('common.blockCount', { count: blockCount }),
    formatDuration(totalMinutes),
    attachmentCount > 0 && translateMessage('history.attachmentCount', { count: attachmentCount }),
  ]);

  return (
    <PressableCard
      onPress={() => onOpen(summary)}
      onLongPress={onDelete && (() => onDelete(summary))}
      accessibilityHint={onDelete && translateMessage('history.longPressHint')}
    >
      <CardHeading date={summary.date} status={summary.status} />
      {summary.excerpt?.length > 0 ? (
        <SearchExcerpt words={summary.excerpt} />
      ) : (
        <Text variant="bodyMedium" numberOfLines={2}>
          {summary.preview ?? translateMessage('report.emptyTitle')}
        </Text>
      )}
      {otherTasks.length > 0 && (
        <SecondaryText numberOfLines={1}>
          {joinDetails(otherTasks).replace(/\s+/g, ' ')}
        </SecondaryText>
      )}
      <SecondaryText variant="bodySmall">{totalsText}</SecondaryText>
    </PressableCard>
  );
});

function CardHeading({ date, status }) {
  const { formatDate } = useLocalizer();
  return (
    <View style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
      <Text variant="titleMedium" style={[layoutStyles.bold, layoutStyles.shrink]}>
        {formatDate(date, 'weekdayMedium')}
      </Text>
      <StatusChip status={status} />
    </View>
  );
}
