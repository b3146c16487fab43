import { useNavigation } from '@react-navigation/native';

import { UnitSuggestions } from '../components/block/UnitSuggestions';
import { ActionButton } from '../components/common/ActionButton';
import { FlexibleRow } from '../components/common/FlexibleRow';
import { layoutStyles } from '../components/common/layoutStyles';
import { ListRow } from '../components/common/ListRow';
import { QueryView } from '../components/common/QueryView';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { SecondaryText } from '../components/common/SecondaryText';
import { SectionCard } from '../components/common/SectionCard';
import { SwitchRow } from '../components/common/SwitchRow';
import { TextField } from '../components/common/TextField';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useCategories } from '../hooks/categories/useCategories';
import { useCategoryEditor } from '../hooks/categories/useCategoryEditor';

/** The `categoryId` param is undefined for a new category. */
export function CategoryEditorScreen({ route }) {
  const { categoryId } = route.params;
  const title = useLocalizer().translateMessage(
    categoryId ? 'categories.editTitle' : 'categories.newTitle',
  );
  const query = useCategories({ isLive: false });
  return query.data ? (
    <CategoryForm title={title} categoryId={categoryId} storedCategories={query.data} />
  ) : (
    <ScreenLayout title={title}>
      <QueryView query={query} />
    </ScreenLayout>
  );
}

function CategoryForm({ title, categoryId, storedCategories }) {
  const navigation = useNavigation();
  const { translateMessage, getValidationMessage } = useLocalizer();
  const category = storedCategories.find(({ id }) => id === categoryId);
  const { input, validationErrors, updateInput, saveCategory } = useCategoryEditor(
    category,
    storedCategories,
  );

  const bindField = (fieldName) => ({
    label: translateMessage(`categories.${fieldName}`),
    value: input[fieldName],
    errorMessage: getValidationMessage(validationErrors[fieldName]),
    onChangeText: (text) => updateInput({ [fieldName]: text }),
  });

  const footer = (
    <FlexibleRow>
      {!category && (
        <ActionButton
          mode="outlined"
          label={translateMessage('categories.saveAndAssign')}
          onPress={() => saveCategory({ assignsTasks: true })}
        />
      )}
      <ActionButton
        label={translateMessage('common.save')}
        style={layoutStyles.grow}
        onPress={saveCategory}
      />
    </FlexibleRow>
  );

  return (
    <ScreenLayout title={title} footer={footer}>
      <ScrollContent>
        <SectionCard>
          <TextField
            multiline
            submitBehavior="blurAndSubmit"
            enterKeyHint="done"
            placeholder={translateMessage('categories.nameExample')}
            {...bindField('name')}
          />
        </SectionCard>
        <SectionCard title={translateMessage('categories.targetSection')}>
          <FlexibleRow minItemWidth={120}>
            <TextField inputMode="decimal" {...bindField('targetQty')} />
            <TextField autoCapitalize="none" {...bindField('targetUnit')} />
          </FlexibleRow>
          {input.targetQty !== '' && (
            <UnitSuggestions
              typedUnit={input.targetUnit}
              onSelect={(targetUnit) => updateInput({ targetUnit })}
            />
          )}
          <SecondaryText>{translateMessage('categories.targetHint')}</SecondaryText>
        </SectionCard>
        {category && (
          <SectionCard isPadded={false}>
            <ListRow
              icon="playlist-check"
              title={translateMessage('categoryTasks.title')}
              description={translateMessage('categoryTasks.rowHint')}
              onPress={() => navigation.navigate('CategoryTasks', { categoryId })}
            />
            <SwitchRow
              icon="archive-outline"
              title={translateMessage('categories.archive')}
              description={translateMessage('categories.archiveHint')}
              value={input.isArchived}
              onChange={(isArchived) => updateInput({ isArchived })}
            />
          </SectionCard>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
