import { useCallback, useState } from 'react';

import { useCategories } from './useCategories';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { sumValues } from '../../utils/collections';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useFeedback } from '../common/useFeedback';
import { useOperation } from '../common/useOperation';
import { useSearch } from '../common/useSearch';

const isAssigned = (task) => task.assignedCount === task.blockCount;
const listTaskKeys = (tasks) => tasks.map(({ taskKey }) => taskKey);

export function useCategoryTasks(categoryId) {
  const { categoryService } = useServices();
  const { translateMessage } = useLocalizer();
  const { requestChoice, showMessage } = useFeedback();
  const { runOperation } = useOperation();
  const category = useCategories().data?.find(({ id }) => id === categoryId);
  const search = useSearch(
    useCallback(
      (query, limit) => categoryService.searchTasks(query, limit, categoryId),
      [categoryService, categoryId],
    ),
  );
  // Holds whole rows, because a later search can remove them from the list.
  const [toggledTasks, setToggledTasks] = useState([]);
  const leaveScreen = useDiscardGuard(toggledTasks.length > 0);
  const isToggled = (task) => listTaskKeys(toggledTasks).includes(task.taskKey);

  const toggleTask = (task) =>
    setToggledTasks(
      isToggled(task)
        ? toggledTasks.filter(({ taskKey }) => taskKey !== task.taskKey)
        : [...toggledTasks, task],
    );

  const requestMoveChoice = (count) =>
    requestChoice({
      title: translateMessage('categoryTasks.moveTitle'),
      message: translateMessage('categoryTasks.moveMessage', { count }),
      choices: [
        { label: translateMessage('common.cancel') },
        { label: translateMessage('categoryTasks.keep'), value: 'keep' },
        { label: translateMessage('categoryTasks.move'), value: 'move' },
      ],
    });

  async function saveAssignments() {
    const addedTasks = toggledTasks.filter((task) => !isAssigned(task));
    const movedCount = sumValues(addedTasks, (task) => task.otherCategoryCount);
    const choice = movedCount > 0 ? await requestMoveChoice(movedCount) : 'move';
    if (!choice) {
      return;
    }
    await categoryService.assignTasks(categoryId, {
      addedTaskKeys: listTaskKeys(addedTasks),
      removedTaskKeys: listTaskKeys(toggledTasks.filter(isAssigned)),
      keepsOtherCategories: choice === 'keep',
    });
    if (!leaveScreen()) {
      setToggledTasks([]);
    }
    if (toggledTasks.length > 0) {
      showMessage(translateMessage('categoryTasks.saved', { count: toggledTasks.length }));
    }
  }

  return {
    category,
    search,
    isChecked: (task) => isAssigned(task) !== isToggled(task),
    toggleTask,
    saveAssignments: () => runOperation(saveAssignments),
  };
}
