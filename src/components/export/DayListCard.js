import { View } from 'react-native';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useCollapsedList } from '../../hooks/common/useCollapsedList';
import { ActionButton } from '../common/ActionButton';
import { ActionChip } from '../common/ActionChip';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';

/** Names the `dates` that need attention before an export. `kind` is `missing` or `overlap`. */
export function DayListCard({ kind, dates, onSelect }) {
  const { translateMessage, formatDate } = useLocalizer();
  const { visibleItems, expandAction } = useCollapsedList(dates);
  return (
    dates.length > 0 && (
      <SectionCard title={translateMessage(`monthlyPdf.${kind}Title`, { count: dates.length })}>
        <SecondaryText>{translateMessage(`monthlyPdf.${kind}Hint`)}</SecondaryText>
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
    )
  );
}
