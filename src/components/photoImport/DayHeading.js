import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useQuery } from '../../hooks/common/useQuery';
import { layoutStyles } from '../common/layoutStyles';
import { Notice } from '../common/Notice';
import { StatusChip } from '../common/StatusChip';

/** `isEmpty` says that the day has no stored block. */
export function DayHeading({ date, isFinal, isEmpty }) {
  const { absenceService } = useServices();
  const { translateMessage, formatDate } = useLocalizer();
  const { data: absence } = useQuery(
    useCallback(() => absenceService.findAbsenceOnDate(date), [absenceService, date]),
  );
  return (
    <View style={styles.heading}>
      <View style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
        <Text
          role="heading"
          aria-level={2}
          variant="titleMedium"
          style={[layoutStyles.bold, layoutStyles.shrink]}
        >
          {formatDate(date, 'full')}
        </Text>
        {isFinal && <StatusChip status="final" />}
      </View>
      {isEmpty && absence && (
        <Notice
          tone="warning"
          message={translateMessage('photoImport.absence', {
            kind: translateMessage(`statuses.${absence.kind}`),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACE.sm, gap: SPACE.sm },
});
