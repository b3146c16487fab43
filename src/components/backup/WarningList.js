import { useState } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { Notice } from '../common/Notice';

const COLLAPSED_ITEM_COUNT = 5;

/** A warning with one line per item. It renders nothing without `items`. */
export function WarningList({ title, items, formatItem }) {
  const { translateMessage } = useLocalizer();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) {
    return null;
  }
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  const expandAction = {
    label: translateMessage('backup.showAll', { count: items.length }),
    onPress: () => setIsExpanded(true),
  };
  return (
    <Notice
      tone="warning"
      title={title}
      message={visibleItems.map(formatItem).join('\n')}
      action={visibleItems.length < items.length ? expandAction : undefined}
    />
  );
}
