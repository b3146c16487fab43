import { useCollapsedList } from '../../hooks/common/useCollapsedList';
import { Notice } from '../common/Notice';

/** A warning with one line per item. It renders nothing without `items`. */
export function WarningList({ title, items, formatItem }) {
  const { visibleItems, expandAction } = useCollapsedList(items);
  return (
    items.length > 0 && (
      <Notice
        tone="warning"
        title={title}
        message={visibleItems.map(formatItem).join('\n')}
        action={expandAction}
      />
    )
  );
}
