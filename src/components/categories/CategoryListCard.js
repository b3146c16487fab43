import { useLocalizer } from '../../contexts/LocalizerContext';
import { ListRow } from '../common/ListRow';
import { SectionCard } from '../common/SectionCard';

/** Renders nothing without `categories`. `onOpen` receives an id. */
export function CategoryListCard({ title, categories, onOpen }) {
  const { translateMessage, formatQuantity } = useLocalizer();
  if (categories.length === 0) {
    return null;
  }
  const describeTarget = ({ targetQty: outputQty, targetUnit: outputUnit }) =>
    outputQty === null
      ? undefined
      : translateMessage('categories.target', {
          target: formatQuantity({ outputQty, outputUnit }),
        });

  return (
    <SectionCard title={title} isPadded={false}>
      {categories.map((category) => (
        <ListRow
          key={category.id}
          icon={category.isArchived ? 'archive-outline' : 'shape-outline'}
          title={category.name}
          titleNumberOfLines={3}
          description={describeTarget(category)}
          onPress={() => onOpen(category.id)}
        />
      ))}
    </SectionCard>
  );
}
