import { View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { layoutStyles } from '../common/layoutStyles';

const ICONS = {
  reports: 'file-document-outline',
  blocks: 'clock-outline',
  attachments: 'paperclip',
  notes: 'note-text-outline',
};

/** One row per record type. With `skippedCounts`, `counts` are labelled as added. */
export function RecordCounts({ counts, skippedCounts }) {
  const { colors } = useTheme();
  const { translateMessage, formatNumber } = useLocalizer();

  const formatCount = (type) =>
    skippedCounts
      ? translateMessage('restore.mergeCounts', {
          added: formatNumber(counts[type]),
          skipped: formatNumber(skippedCounts[type]),
        })
      : formatNumber(counts[type]);

  return Object.entries(ICONS).map(([type, icon]) => (
    <View key={type} accessible style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
      <View style={layoutStyles.row}>
        <Icon source={icon} size={20} color={colors.primary} />
        <Text variant="bodyLarge">{translateMessage(`backupRecords.${type}`)}</Text>
      </View>
      <Text variant="titleSmall" style={layoutStyles.bold}>
        {formatCount(type)}
      </Text>
    </View>
  ));
}
