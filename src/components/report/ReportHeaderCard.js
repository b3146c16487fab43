import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { addDaysToDate } from '../../domain/dates';
import { useToday } from '../../hooks/common/useToday';
import { IconAction } from '../common/IconAction';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';
import { StatusChip } from '../common/StatusChip';
import { TemplateRow } from '../common/TemplateRow';

export function ReportHeaderCard({ report, onDateChange, onTemplateChange }) {
  const { translateMessage, formatDate } = useLocalizer();
  const today = useToday();
  const { date, profileSnapshot } = report;
  return (
    <SectionCard isPadded={false}>
      <View style={styles.dateRow}>
        <IconAction
          isRepeatable
          icon="chevron-left"
          label={translateMessage('report.previousDay')}
          onPress={() => onDateChange(addDaysToDate(date, -1))}
        />
        <Text
          variant="titleMedium"
          accessibilityLiveRegion="polite"
          style={[layoutStyles.fill, layoutStyles.bold, layoutStyles.centeredText]}
        >
          {formatDate(date, 'full')}
        </Text>
        <IconAction
          isRepeatable
          icon="chevron-right"
          label={translateMessage('report.nextDay')}
          disabled={date >= today}
          onPress={() => onDateChange(addDaysToDate(date, 1))}
        />
      </View>
      <View style={[layoutStyles.chipRow, styles.details]}>
        <View style={styles.profile}>
          <Text variant="bodyMedium" numberOfLines={1}>
            {profileSnapshot.fullName}
          </Text>
          <SecondaryText variant="bodySmall" numberOfLines={1}>
            {profileSnapshot.employeeId}
          </SecondaryText>
        </View>
        <View style={[layoutStyles.chipRow, layoutStyles.shrink]}>
          <TemplateRow isCompact value={report.templateId} onChange={onTemplateChange} />
          {report.id && <StatusChip status={report.status} />}
        </View>
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', alignItems: 'center' },
  details: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
  profile: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
