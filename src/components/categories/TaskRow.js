import { useLocalizer } from '../../contexts/LocalizerContext';
import { joinDetails } from '../../i18n/calendarDescriptions';
import { SectionCard } from '../common/SectionCard';
import { SelectionRow } from '../common/SelectionRow';

/** `task` is a row of `categoryService.searchTasks`. */
export function TaskRow({ task, isChecked, onToggle }) {
  const { translateMessage, formatDate } = useLocalizer();
  const { description, lastUsedDate, blockCount, assignedCount, otherCategoryCount } = task;
  const details = joinDetails([
    translateMessage('common.blockCount', { count: blockCount }),
    translateMessage('categoryTasks.lastUsed', { date: formatDate(lastUsedDate, 'medium') }),
    assignedCount > 0 &&
      assignedCount < blockCount &&
      translateMessage('categoryTasks.assignedCount', { count: assignedCount }),
    otherCategoryCount > 0 &&
      translateMessage('categoryTasks.otherCategoryCount', { count: otherCategoryCount }),
  ]);
  return (
    <SectionCard isPadded={false}>
      <SelectionRow
        role="checkbox"
        title={description}
        titleNumberOfLines={2}
        description={details}
        isChecked={isChecked}
        onPress={() => onToggle(task)}
      />
    </SectionCard>
  );
}
