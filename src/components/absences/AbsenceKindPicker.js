import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { STATUS_APPEARANCES } from '../../constants/theme';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { ABSENCE_KINDS } from '../../domain/options';
import { Icon } from '../common/Icon';
import { SectionCard } from '../common/SectionCard';
import { SelectionRow } from '../common/SelectionRow';

export function AbsenceKindPicker({ value, onChange }) {
  const { colors } = useTheme();
  const { translateMessage } = useLocalizer();
  const title = translateMessage('absence.kind');
  return (
    <SectionCard title={title} isPadded={false}>
      <View role="radiogroup" aria-label={title}>
        {ABSENCE_KINDS.map((kind) => (
          <SelectionRow
            key={kind}
            role="radio"
            title={translateMessage(`statuses.${kind}`)}
            isChecked={kind === value}
            trailing={
              <Icon
                name={STATUS_APPEARANCES[kind].icon}
                size={24}
                color={colors.onSurfaceVariant}
              />
            }
            onPress={() => onChange(kind)}
          />
        ))}
      </View>
    </SectionCard>
  );
}
