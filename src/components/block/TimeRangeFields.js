import { useRef, useState } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { END_OF_DAY, START_OF_DAY } from '../../domain/time';
import { parseTimeRangeInput } from '../../domain/timeInput';
import { normalizeTimeInput } from '../../domain/timeRanges';
import { AutoSelectField } from '../common/AutoSelectField';
import { DateTimeDialog } from '../common/DateTimeDialog';
import { FlexibleRow } from '../common/FlexibleRow';

const DEFAULT_PICKER_TIME = '08:00';

/** `startText` and `endText` are the typed text; each error is a message. */
export function TimeRangeFields({ startText, endText, startError, endError, updateInput }) {
  const { translateMessage } = useLocalizer();
  const [pickerField, setPickerField] = useState(null);
  const typedStartRef = useRef('');

  function changeText(fieldName, text) {
    if (fieldName === 'startTime') {
      typedStartRef.current = text;
    }
    // Start time shows `07:00` for a typed `7`, which an end of `9 pm` must still move to 19:00.
    const parseTypedStart = (endTime) =>
      parseTimeRangeInput({ startTime: typedStartRef.current, endTime }).startTime;
    updateInput(({ startTime, endTime }) => ({
      ...(startTime === parseTypedStart(endTime) && { startTime: parseTypedStart(text) }),
      [fieldName]: text,
    }));
  }

  const commitTimes = (changes) => updateInput((input) => normalizeTimeInput(input, changes));

  function getPickerTime() {
    const range = parseTimeRangeInput({ startTime: startText, endTime: endText });
    const time = range[pickerField] ?? range.startTime ?? DEFAULT_PICKER_TIME;
    return time === END_OF_DAY ? START_OF_DAY : time;
  }

  const renderField = (fieldName, value, errorMessage) => (
    <AutoSelectField
      label={translateMessage(`block.${fieldName}`)}
      value={value}
      errorMessage={errorMessage}
      inputMode="decimal"
      onChangeText={(text) => changeText(fieldName, text)}
      onBlur={commitTimes}
      action={{
        icon: 'clock-outline',
        label: translateMessage(`block.${fieldName}Picker`),
        onPress: () => setPickerField(fieldName),
      }}
    />
  );

  return (
    <>
      <FlexibleRow minItemWidth={120}>
        {renderField('startTime', startText, startError)}
        {renderField('endTime', endText, endError)}
      </FlexibleRow>
      {pickerField && (
        <DateTimeDialog
          mode="time"
          title={translateMessage(`block.${pickerField}`)}
          value={getPickerTime()}
          onConfirm={(time) => commitTimes({ [pickerField]: time })}
          onClose={() => setPickerField(null)}
        />
      )}
    </>
  );
}
