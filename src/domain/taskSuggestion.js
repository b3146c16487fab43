import { EMPTY_BLOCK_CONTENT } from './blockFields';
import { convertBlockToInput } from './blockInput';
import { calculateDurationMinutes } from './blocks';
import { addMinutesToTime } from './time';
import { parseTimeRangeInput } from './timeInput';
import { isBlank } from '../utils/text';

const FILLABLE_FIELDS = Object.keys(EMPTY_BLOCK_CONTENT);

/** A typed start keeps the task's earlier duration. A typed end leaves both times as they are. */
function suggestTimeRange(input, suggestedBlock) {
  if (!isBlank(input.endTime)) {
    return {};
  }
  if (isBlank(input.startTime)) {
    return { startTime: suggestedBlock.startTime, endTime: suggestedBlock.endTime };
  }
  const { startTime } = parseTimeRangeInput(input);
  const durationMinutes = calculateDurationMinutes(suggestedBlock);
  return startTime ? { endTime: addMinutesToTime(startTime, durationMinutes) } : {};
}

/**
 * Completes the description from `suggestedBlock`, and fills the fields of `input` that are empty or
 * still have the value of `previousBlock`, an earlier suggestion.
 */
export function applyTaskSuggestion(input, suggestedBlock, decimalSeparator, previousBlock) {
  const suggestedInput = convertBlockToInput(suggestedBlock, decimalSeparator);
  const previousInput = previousBlock && convertBlockToInput(previousBlock, decimalSeparator);
  const filledEntries = FILLABLE_FIELDS.filter(
    (fieldName) => isBlank(input[fieldName]) || input[fieldName] === previousInput?.[fieldName],
  ).map((fieldName) => [fieldName, suggestedInput[fieldName]]);
  return {
    ...input,
    ...Object.fromEntries(filledEntries),
    ...suggestTimeRange(input, suggestedBlock),
    description: suggestedBlock.description,
  };
}
