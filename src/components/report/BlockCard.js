import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { calculateDurationMinutes } from '../../domain/blocks';
import { joinDetails } from '../../i18n/calendarDescriptions';
import { AttachmentStrip } from '../attachments/AttachmentStrip';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { OverflowMenu } from '../common/OverflowMenu';
import { PressableCard } from '../common/PressableCard';
import { SecondaryText } from '../common/SecondaryText';

const PREVIEW_LINE_COUNT = 3;

/** With `isFinal` no text is truncated, because the editor opens only after a question. */
export const BlockCard = memo(function BlockCard({
  block,
  date,
  categoryName,
  isFinal,
  isOverlapping,
  onOpen,
  onDuplicate,
  onDelete,
}) {
  const { colors } = useTheme();
  const { translateMessage, formatDuration, formatQuantity, formatTimeRange } = useLocalizer();
  const outputText = joinDetails([block.output, formatQuantity(block)]);
  const numberOfLines = isFinal ? undefined : PREVIEW_LINE_COUNT;
  const menuItems = [
    {
      icon: 'content-duplicate',
      label: translateMessage('report.duplicate'),
      onPress: () => onDuplicate(block.id),
    },
    {
      icon: 'delete-outline',
      label: translateMessage('block.deleteBlock'),
      onPress: () => onDelete(block.id),
    },
  ];

  return (
    <PressableCard
      onPress={() => onOpen(block.id)}
      accessories={
        <>
          <View style={styles.menu}>
            <OverflowMenu label={translateMessage('report.blockActions')} menuItems={menuItems} />
          </View>
          <AttachmentStrip attachments={block.attachments} date={date} style={styles.attachments} />
        </>
      }
    >
      <View style={[layoutStyles.wrappingRow, styles.timeRow]}>
        <Text variant="titleMedium" style={[layoutStyles.bold, { color: colors.primary }]}>
          {formatTimeRange(block)}
        </Text>
        <SecondaryText>{formatDuration(calculateDurationMinutes(block))}</SecondaryText>
      </View>
      <Text variant="bodyLarge" numberOfLines={numberOfLines}>
        {block.description}
      </Text>
      {block.implementationPoints !== '' && (
        <SecondaryText numberOfLines={numberOfLines}>{block.implementationPoints}</SecondaryText>
      )}
      {outputText !== '' && (
        <DetailLine
          icon="flag-checkered"
          color={colors.onSurfaceVariant}
          text={outputText}
          numberOfLines={numberOfLines}
        />
      )}
      {categoryName && (
        <DetailLine
          icon="shape-outline"
          color={colors.onSurfaceVariant}
          text={categoryName}
          numberOfLines={1}
        />
      )}
      {isOverlapping && (
        <DetailLine
          icon="alert-outline"
          color={colors.tertiary}
          text={translateMessage('report.overlap')}
        />
      )}
    </PressableCard>
  );
});

function DetailLine({ icon, color, text, numberOfLines }) {
  return (
    <View style={layoutStyles.row}>
      <Icon name={icon} size={16} color={color} />
      <Text
        variant="bodyMedium"
        numberOfLines={numberOfLines}
        style={[layoutStyles.fill, { color }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', top: 0, right: 0 },
  timeRow: { paddingRight: SPACE.xl, rowGap: 0 },
  attachments: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
