import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { layoutStyles } from '../common/layoutStyles';
import { SectionCard } from '../common/SectionCard';
import { StatusChip } from '../common/StatusChip';
import { TemplateRow } from '../common/TemplateRow';
import { ProfileSummary } from '../profile/ProfileSummary';

export function ReportHeaderCard({ report, onTemplateChange }) {
  const { formatDate } = useLocalizer();
  return (
    <SectionCard isPadded={false}>
      <View style={styles.content}>
        <View style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
          <Text variant="titleMedium" style={[layoutStyles.bold, layoutStyles.shrink]}>
            {formatDate(report.date, 'full')}
          </Text>
          <StatusChip status={report.status} />
        </View>
        <ProfileSummary profile={report.profileSnapshot} nameVariant="bodyMedium" />
      </View>
      <Divider />
      <TemplateRow value={report.templateId} onChange={onTemplateChange} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.md, gap: SPACE.sm },
});
