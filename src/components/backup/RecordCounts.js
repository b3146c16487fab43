import { View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { RECORD_TYPES } from '../../services/backup/recordTypes';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';

/** One row per record type. With a `mergeResult`, `counts` are labelled as added. */
export function RecordCounts({ counts, mergeResult }) {
  const { colors } = useTheme();
  const { translateMessage, formatNumber } = useLocalizer();

  function formatCount(type) {
    if (!mergeResult) {
      return formatNumber(counts[type]);
    }
    return ['added', 'skipped', 'updated']
      .filter((outcome) => outcome !== 'updated' || mergeResult.updated[type] > 0)
      .map((outcome) => translateMessage(`merge.${outcome}`, { count: mergeResult[outcome][type] }))
      .join(', ');
  }

  return Object.keys(counts).map((type) => (
    <View key={type} accessible style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
      <View style={layoutStyles.row}>
        <Icon name={RECORD_TYPES[type].icon} size={20} color={colors.primary} />
        <Text variant="bodyLarge">{translateMessage(`backupRecords.${type}`)}</Text>
      </View>
      <Text variant="titleSmall" style={layoutStyles.bold}>
        {formatCount(type)}
      </Text>
    </View>
  ));
}
