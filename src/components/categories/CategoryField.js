import { useLocalizer } from '../../contexts/LocalizerContext';
import { useCategories } from '../../hooks/categories/useCategories';
import { OptionRow } from '../common/OptionRow';
import { SectionCard } from '../common/SectionCard';

/** `value` is a category's id or ''. Renders nothing unless there is a category to choose or show. */
export function CategoryField({ value, onChange }) {
  const { translateMessage } = useLocalizer();
  const options = (useCategories().data ?? [])
    .filter(({ id, isArchived }) => !isArchived || id === value)
    .map(({ id, name, isArchived }) => ({
      value: id,
      label: name,
      description: isArchived ? translateMessage('categories.archived') : undefined,
    }));
  if (options.length === 0) {
    return null;
  }
  return (
    <SectionCard isPadded={false}>
      <OptionRow
        icon="shape-outline"
        title={translateMessage('categories.field')}
        options={[{ value: '', label: translateMessage('categories.none') }, ...options]}
        value={value}
        onChange={onChange}
      />
    </SectionCard>
  );
}
