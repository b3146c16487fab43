import { useState } from 'react';

import { ActionChip } from './ActionChip';
import { ListRow } from './ListRow';
import { OptionDialog } from './OptionDialog';

/** Shows the selected one of `options`, and opens them in an OptionDialog. `isCompact` makes it a chip. */
export function OptionRow({ icon, isCompact, ...dialogProps }) {
  const { title, options, value } = dialogProps;
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const openDialog = () => setIsOpen(true);
  return (
    <>
      {isCompact ? (
        <ActionChip
          icon={icon}
          label={selectedLabel}
          aria-label={title}
          accessibilityHint={selectedLabel}
          onPress={openDialog}
        />
      ) : (
        <ListRow icon={icon} title={title} description={selectedLabel} onPress={openDialog} />
      )}
      {isOpen && <OptionDialog {...dialogProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
