import { useTheme } from 'react-native-paper';

import { ListRow } from './ListRow';

const ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
};

/** A whole-row `checkbox` or `radio`. Paper's Checkbox.Item nests one control inside another. */
export function SelectionRow({ role, isChecked, trailing = null, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      icon={ICONS[role][isChecked ? 'checked' : 'unchecked']}
      iconColor={isChecked ? colors.primary : colors.onSurfaceVariant}
      trailing={trailing}
      {...rowProps}
    />
  );
}
