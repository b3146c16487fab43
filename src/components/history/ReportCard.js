import { memo } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { SearchExcerpt } from './SearchExcerpt';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { layoutStyles } from '../common/layoutStyles';
import { PressableCard } from '../common/PressableCard';
import { SecondaryText } from '../common/SecondaryText';
import { StatusChip } from '../common/StatusChip';

/** Takes a report summary's fields as props, so that a reload re-renders only changed cards. */
export const ReportCard = memo(function ReportCard({ onOpen, onDelete, ...summary }) {
  const { translateMessage, formatDate, formatDuration } = useLocalizer();
  const blockCountText = translateMessage('common.blockCount', { count: summary.blockCount });

  return (
    <PressableCard
      onPress={() => onOpen(summary)}
      onLongPress={onDelete && (() => onDelete(summary))}
      accessibilityHint={onDelete && translateMessage('history.longPressHint')}
    >
      <View style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
        <Text variant="titleMedium" style={[layoutStyles.bold, layoutStyles.shrink]}>
          {formatDate(summary.date, 'weekdayMedium')}
        </Text>
        <StatusChip status={summary.status} />
      </View>
      {summary.excerpt?.length > 0 ? (
        <SearchExcerpt words={summary.excerpt} />
      ) : (
        <Text variant="bodyMedium" numberOfLines={2}>
          {summary.preview ?? translateMessage('report.emptyTitle')}
        </Text>
      )}
      <SecondaryText variant="bodySmall">
        {blockCountText} · {formatDuration(summary.totalMinutes)}
      </SecondaryText>
    </PressableCard>
  );
});
