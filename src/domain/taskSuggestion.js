import { convertBlockToInput } from './blockInput';
import { calculateDurationMinutes } from './blocks';
import { addMinutesToTime, parseTimeInput } from './time';

const FILLABLE_FIELDS = ['implementationPoints', 'output', 'outputQty', 'outputUnit'];

const isBlank = (text) => text.trim() === '';

/** A typed start keeps the task's earlier duration. A typed end leaves both times as they are. */
function suggestTimeRange(input, suggestedBlock) {
  if (!isBlank(input.endTime)) {
    return {};
  }
  if (isBlank(input.startTime)) {
    return { startTime: suggestedBlock.startTime, endTime: suggestedBlock.endTime };
  }
  const startTime = parseTimeInput(input.startTime);
  const durationMinutes = calculateDurationMinutes(suggestedBlock);
  return startTime ? { endTime: addMinutesToTime(startTime, durationMinutes) } : {};
}

/** Completes the description from `suggestedBlock` and fills the fields of `input` that are empty. */
export function applyTaskSuggestion(input, suggestedBlock, decimalSeparator) {
  const suggestedInput = convertBlockToInput(suggestedBlock, decimalSeparator);
  const filledEntries = FILLABLE_FIELDS.filter((fieldName) => isBlank(input[fieldName])).map(
    (fieldName) => [fieldName, suggestedInput[fieldName]],
  );
  return {
    ...input,
    ...Object.fromEntries(filledEntries),
    ...suggestTimeRange(input, suggestedBlock),
    description: suggestedBlock.description,
  };
}
