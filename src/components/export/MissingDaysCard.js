import { View } from 'react-native';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useCollapsedList } from '../../hooks/common/useCollapsedList';
import { ActionButton } from '../common/ActionButton';
import { ActionChip } from '../common/ActionChip';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';

export function MissingDaysCard({ dates, onSelect }) {
  const { translateMessage, formatDate } = useLocalizer();
  const { visibleItems, expandAction } = useCollapsedList(dates);
  return (
    <SectionCard title={translateMessage('monthlyPdf.missingTitle', { count: dates.length })}>
      <SecondaryText>{translateMessage('monthlyPdf.missingHint')}</SecondaryText>
      <View style={layoutStyles.chipRow}>
        {visibleItems.map((date) => (
          <ActionChip
            key={date}
            label={formatDate(date, 'weekdayDayMonth')}
            onPress={() => onSelect(date)}
          />
        ))}
        {expandAction && <ActionButton mode="text" {...expandAction} />}
      </View>
    </SectionCard>
  );
}
