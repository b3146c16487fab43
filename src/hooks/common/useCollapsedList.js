import { useState } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';

const COLLAPSED_ITEM_COUNT = 6;

/** Returns the `visibleItems`, and the button props of `expandAction` while some are hidden. */
export function useCollapsedList(items) {
  const { translateMessage } = useLocalizer();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button takes the space of one item.
  if (isExpanded || items.length <= COLLAPSED_ITEM_COUNT + 1) {
    return { visibleItems: items };
  }
  return {
    visibleItems: items.slice(0, COLLAPSED_ITEM_COUNT),
    expandAction: {
      label: translateMessage('common.showAll', { count: items.length }),
      onPress: () => setIsExpanded(true),
    },
  };
}
