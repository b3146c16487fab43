import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlapNotice } from './OverlapNotice';
import { TimeRangeFields } from './TimeRangeFields';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { calculateDurationMinutes } from '../../domain/blocks';
import { addMinutesToTime } from '../../domain/time';
import { parseTimeRangeInput } from '../../domain/timeInput';
import { isTimeRange, normalizeTimeInput } from '../../domain/timeRanges';
import { ActionChip } from '../common/ActionChip';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';

const COMMON_DURATION_MINUTES = [30, 60, 120];

/** `fieldProps` are those of TimeRangeFields. */
export const TimeRangeCard = memo(function TimeRangeCard({ otherBlocks, ...fieldProps }) {
  const { startText, endText, updateInput } = fieldProps;
  const { formatDuration } = useLocalizer();
  const range = parseTimeRangeInput({ startTime: startText, endTime: endText });
  const durationMinutes = isTimeRange(range) ? calculateDurationMinutes(range) : 0;

  const setDuration = (minutes) =>
    updateInput((input) =>
      normalizeTimeInput(input, { endTime: addMinutesToTime(range.startTime, minutes) }),
    );

  return (
    <SectionCard>
      <TimeRangeFields {...fieldProps} />
      <View style={layoutStyles.chipRow}>
        {COMMON_DURATION_MINUTES.map((minutes) => (
          <ActionChip
            key={minutes}
            label={formatDuration(minutes)}
            isSelected={minutes === durationMinutes}
            disabled={!range.startTime}
            onPress={() => setDuration(minutes)}
          />
        ))}
        {durationMinutes > 0 && !COMMON_DURATION_MINUTES.includes(durationMinutes) && (
          <SecondaryText style={styles.duration}>{formatDuration(durationMinutes)}</SecondaryText>
        )}
      </View>
      <OverlapNotice range={range} otherBlocks={otherBlocks} />
    </SectionCard>
  );
});

const styles = StyleSheet.create({
  duration: { flexGrow: 1, textAlign: 'right' },
});
