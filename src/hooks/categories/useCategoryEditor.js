import { StackActions } from '@react-navigation/native';
import { useState } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { convertCategoryToInput, parseCategoryInput } from '../../domain/categories';
import { selectVisibleErrors } from '../../domain/limits';
import { isDeepEqual } from '../../utils/structuralSharing';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useOperation } from '../common/useOperation';

/** `category` is one of `storedCategories`, or undefined for a new one. */
export function useCategoryEditor(category, storedCategories) {
  const { categoryService } = useServices();
  const { decimalSeparator } = useLocalizer();
  const { runOperation } = useOperation();
  const initialInput = convertCategoryToInput(category, decimalSeparator);
  const [input, setInput] = useState(initialInput);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const leaveScreen = useDiscardGuard(!isDeepEqual(initialInput, input));
  const { validationErrors } = parseCategoryInput(input, storedCategories);
  const updateInput = (changes) => setInput((currentInput) => ({ ...currentInput, ...changes }));

  /** Saves, then goes back or with `assignsTasks` continues to the category's tasks. */
  const saveCategory = ({ assignsTasks } = {}) =>
    runOperation(async () => {
      setHasAttemptedSave(true);
      if (Object.keys(validationErrors).length === 0) {
        const categoryId = await categoryService.saveCategory(input);
        // The editor stays open if another screen covers it, and must then save to the same record.
        updateInput({ id: categoryId });
        leaveScreen(
          assignsTasks ? StackActions.replace('CategoryTasks', { categoryId }) : undefined,
        );
      }
    });

  return {
    input,
    validationErrors: selectVisibleErrors(validationErrors, hasAttemptedSave),
    updateInput,
    saveCategory,
  };
}
