import { memo } from 'react';
import { View } from 'react-native';

import { useUnitSuggestions } from '../../hooks/block/useSuggestions';
import { ActionChip } from '../common/ActionChip';
import { layoutStyles } from '../common/layoutStyles';

export const UnitSuggestions = memo(function UnitSuggestions({ typedUnit, onSelect }) {
  const units = useUnitSuggestions(typedUnit);
  return (
    units.length > 0 && (
      <View style={layoutStyles.chipRow}>
        {units.map((unit) => (
          <ActionChip key={unit} label={unit} onPress={() => onSelect(unit)} />
        ))}
      </View>
    )
  );
});
