import { MAX_LINE_LENGTH, validateTextLength } from './limits';
import { formatQuantityInput, parseQuantityInput } from './quantity';
import { omitUndefined } from '../utils/collections';
import { normalizeSearchText } from '../utils/searchText';
import { removeNulCharacters } from '../utils/text';

// A work plan item is often a whole sentence.
const MAX_NAME_LENGTH = 500;

const normalizeLine = (text) => removeNulCharacters(text).trim().replace(/\s+/g, ' ');

/** Categories whose names differ only in case, accents or spacing are one category. */
export const getCategoryKey = ({ name }) => normalizeLine(normalizeSearchText(name));

/** Returns the editor's input for `category`, which is undefined for a new one. */
export const convertCategoryToInput = (category, decimalSeparator) => ({
  id: category?.id,
  isArchived: category?.isArchived ?? false,
  name: category?.name ?? '',
  targetQty: formatQuantityInput(category?.targetQty ?? null, decimalSeparator),
  targetUnit: category?.targetUnit ?? '',
});

function validateName(name, otherCategories) {
  if (name === '') {
    return { code: 'categoryNameRequired' };
  }
  const key = getCategoryKey({ name });
  const duplicate = otherCategories.find((category) => getCategoryKey(category) === key);
  return duplicate && { code: duplicate.isArchived ? 'categoryArchived' : 'categoryNotUnique' };
}

function validateTargetQty({ targetQty, targetUnit }) {
  if (targetQty === null) {
    return targetUnit === null ? undefined : { code: 'targetRequired' };
  }
  return targetQty === 0 ? { code: 'targetNotPositive' } : undefined;
}

/**
 * Converts the editor's text to the stored `content` of the category `input.id`, which is undefined
 * for a new one. `validationErrors` has `{ code, details }` by field name.
 */
export function parseCategoryInput(input, storedCategories) {
  const storedCategory = storedCategories.find(({ id }) => id === input.id);
  const otherCategories = storedCategories.filter((category) => category !== storedCategory);
  const { quantity, validationError: quantityError } = parseQuantityInput(input.targetQty);
  const unit = normalizeLine(input.targetUnit);
  const content = {
    name: normalizeLine(input.name),
    targetQty: quantity,
    targetUnit: unit || null,
  };
  const validationErrors = omitUndefined({
    name:
      validateTextLength(content.name, MAX_NAME_LENGTH, storedCategory?.name) ??
      validateName(content.name, otherCategories),
    targetQty: quantityError ?? validateTargetQty(content),
    targetUnit:
      quantity !== null && unit === ''
        ? { code: 'targetUnitRequired' }
        : validateTextLength(unit, MAX_LINE_LENGTH, storedCategory?.targetUnit ?? ''),
  });
  return { content, validationErrors };
}

/** Returns `blocks` for use in new work, which is never assigned to an archived category. */
export function clearArchivedCategories(blocks, categories) {
  const archivedIds = categories.filter(({ isArchived }) => isArchived).map(({ id }) => id);
  return blocks.map((block) =>
    archivedIds.includes(block.categoryId) ? { ...block, categoryId: null } : block,
  );
}
