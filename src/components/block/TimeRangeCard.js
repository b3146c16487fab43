import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { calculateDurationMinutes, hasOverlap } from '../../domain/blocks';
import { addMinutesToTime, END_OF_DAY, START_OF_DAY } from '../../domain/time';
import { parseTimeRangeInput, splitTimeRangeInput } from '../../domain/timeInput';
import { ActionChip } from '../common/ActionChip';
import { AutoSelectField } from '../common/AutoSelectField';
import { DateTimeDialog } from '../common/DateTimeDialog';
import { FlexibleRow } from '../common/FlexibleRow';
import { layoutStyles } from '../common/layoutStyles';
import { Notice } from '../common/Notice';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';

const DEFAULT_PICKER_TIME = '08:00';
const COMMON_DURATION_MINUTES = [30, 60, 120];

/** `startText` and `endText` are the typed text; each error is a message. */
export const TimeRangeCard = memo(function TimeRangeCard({
  startText,
  endText,
  startError,
  endError,
  otherBlocks,
  updateInput,
}) {
  const { translateMessage, formatDuration, formatTimeRange } = useLocalizer();
  const [pickerField, setPickerField] = useState(null);
  const range = parseTimeRangeInput({ startTime: startText, endTime: endText });
  const durationMinutes = range.startTime && range.endTime ? calculateDurationMinutes(range) : 0;
  const overlappingBlocks =
    durationMinutes > 0 ? otherBlocks.filter((block) => hasOverlap(block, range)) : [];
  const pickerTime = range[pickerField] ?? range.startTime ?? DEFAULT_PICKER_TIME;

  /** Sets the field to the optional `text`, and shows both times in their stored `HH:mm` form. */
  const commitTime = (fieldName, text) =>
    updateInput((input) => {
      const texts = { ...splitTimeRangeInput(input), ...(text && { [fieldName]: text }) };
      const times = parseTimeRangeInput(texts);
      // The meaning of an end hour depends on the start.
      return times.startTime ? { ...times, endTime: times.endTime ?? texts.endTime } : texts;
    });

  const renderField = (fieldName, value, errorMessage) => (
    <AutoSelectField
      label={translateMessage(`block.${fieldName}`)}
      value={value}
      errorMessage={errorMessage}
      inputMode="decimal"
      onChangeText={(text) => updateInput(() => ({ [fieldName]: text }))}
      onBlur={() => commitTime(fieldName)}
      action={{
        icon: 'clock-outline',
        label: translateMessage(`block.${fieldName}Picker`),
        onPress: () => setPickerField(fieldName),
      }}
    />
  );

  return (
    <SectionCard>
      <FlexibleRow minItemWidth={142}>
        {renderField('startTime', startText, startError)}
        {renderField('endTime', endText, endError)}
      </FlexibleRow>
      <View style={layoutStyles.chipRow}>
        {COMMON_DURATION_MINUTES.map((minutes) => (
          <ActionChip
            key={minutes}
            label={formatDuration(minutes)}
            isSelected={minutes === durationMinutes}
            disabled={!range.startTime}
            onPress={() => commitTime('endTime', addMinutesToTime(range.startTime, minutes))}
          />
        ))}
        {durationMinutes > 0 && (
          <SecondaryText style={styles.duration}>{formatDuration(durationMinutes)}</SecondaryText>
        )}
      </View>
      {overlappingBlocks.length > 0 && (
        <Notice
          tone="warning"
          message={translateMessage('block.overlapWarning', {
            timeRanges: overlappingBlocks.map(formatTimeRange).join(', '),
          })}
        />
      )}
      {pickerField && (
        <DateTimeDialog
          mode="time"
          title={translateMessage(`block.${pickerField}`)}
          value={pickerTime === END_OF_DAY ? START_OF_DAY : pickerTime}
          onConfirm={(time) => commitTime(pickerField, time)}
          onClose={() => setPickerField(null)}
        />
      )}
    </SectionCard>
  );
});

const styles = StyleSheet.create({
  duration: { flexGrow: 1, textAlign: 'right' },
});
