import { CategoryListCard } from '../components/categories/CategoryListCard';
import { ActionButton } from '../components/common/ActionButton';
import { EmptyState } from '../components/common/EmptyState';
import { QueryView } from '../components/common/QueryView';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useCategories } from '../hooks/categories/useCategories';

export function CategoryListScreen({ navigation }) {
  const { translateMessage } = useLocalizer();
  const query = useCategories();
  const openCategory = (categoryId) => navigation.navigate('CategoryEditor', { categoryId });

  const renderCategories = (categories) => (
    <ScrollContent>
      {categories.length === 0 && (
        <EmptyState
          icon="shape-outline"
          title={translateMessage('categories.emptyTitle')}
          message={translateMessage('categories.emptyMessage')}
        />
      )}
      <CategoryListCard
        categories={categories.filter(({ isArchived }) => !isArchived)}
        onOpen={openCategory}
      />
      <CategoryListCard
        title={translateMessage('categories.archived')}
        categories={categories.filter(({ isArchived }) => isArchived)}
        onOpen={openCategory}
      />
    </ScrollContent>
  );

  return (
    <ScreenLayout
      title={translateMessage('categories.title')}
      footer={
        <ActionButton
          icon="plus"
          label={translateMessage('categories.add')}
          onPress={openCategory}
        />
      }
    >
      <QueryView query={query}>{renderCategories}</QueryView>
    </ScreenLayout>
  );
}
