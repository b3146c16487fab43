import { TaskRow } from '../components/categories/TaskRow';
import { ActionButton } from '../components/common/ActionButton';
import { CardList } from '../components/common/CardList';
import { EmptyState } from '../components/common/EmptyState';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { SearchField } from '../components/common/SearchField';
import { SecondaryText } from '../components/common/SecondaryText';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useCategoryTasks } from '../hooks/categories/useCategoryTasks';

export function CategoryTasksScreen({ route }) {
  const { translateMessage } = useLocalizer();
  const { category, search, isChecked, toggleTask, saveAssignments } = useCategoryTasks(
    route.params.categoryId,
  );

  return (
    <ScreenLayout
      title={translateMessage('categoryTasks.title')}
      footer={<ActionButton label={translateMessage('common.save')} onPress={saveAssignments} />}
    >
      <SearchField
        label={translateMessage('categoryTasks.search')}
        value={search.searchText}
        onChangeText={search.changeSearchText}
      />
      <CardList
        {...search.listProps}
        keyExtractor={({ taskKey }) => taskKey}
        ListHeaderComponent={
          category && (
            <SecondaryText>{translateMessage('categoryTasks.hint', category)}</SecondaryText>
          )
        }
        renderItem={({ item }) => (
          <TaskRow task={item} isChecked={isChecked(item)} onToggle={toggleTask} />
        )}
        emptyState={
          <EmptyState
            icon="playlist-check"
            title={translateMessage('categoryTasks.emptyTitle')}
            message={translateMessage(
              search.isFiltered ? 'notes.noMatchMessage' : 'categoryTasks.emptyMessage',
            )}
          />
        }
      />
    </ScreenLayout>
  );
}
