import { validateBlock } from './blocks';
import { formatQuantityInput, parseQuantityInput } from './quantity';
import { END_OF_DAY, parseTimeRangeInput } from './time';

// A block input holds the Block editor's text, one string per content field of a WorkBlock.

/** Returns the input of a new block, which starts where the latest of `blocks` ends. */
export function createEmptyBlockInput(blocks) {
  const latestEndTime = blocks
    .map((block) => block.endTime)
    .sort()
    .at(-1);
  return {
    startTime: latestEndTime === END_OF_DAY ? '' : (latestEndTime ?? ''),
    endTime: '',
    description: '',
    implementationPoints: '',
    output: '',
    outputQty: '',
    outputUnit: '',
  };
}

export function convertBlockToInput(block, decimalSeparator) {
  return {
    startTime: block.startTime,
    endTime: block.endTime,
    description: block.description,
    implementationPoints: block.implementationPoints,
    output: block.output,
    outputQty: formatQuantityInput(block.outputQty, decimalSeparator),
    outputUnit: block.outputUnit ?? '',
  };
}

/** Converts `input` to a block's stored `content`, and reports every validation error. */
export function parseBlockInput(input) {
  const { quantity, validationError: quantityError } = parseQuantityInput(input.outputQty);
  const content = {
    ...parseTimeRangeInput(input),
    description: input.description.trim(),
    implementationPoints: input.implementationPoints.trim(),
    output: input.output.trim(),
    outputQty: quantity,
    outputUnit: input.outputUnit.trim() || null,
  };
  const validationErrors = validateBlock(content);
  for (const fieldName of ['startTime', 'endTime']) {
    if (input[fieldName].trim() === '') {
      validationErrors[fieldName] = { code: `${fieldName}Required` };
    }
  }
  if (quantityError) {
    validationErrors.outputQty = quantityError;
  }
  return { content, validationErrors };
}
