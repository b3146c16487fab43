import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { IconAction } from './IconAction';
import { layoutStyles } from './layoutStyles';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { shiftPeriod } from '../../domain/periods';

/** The name of `period` between the arrows that call `onChange` with the adjacent period. */
export function PeriodNavigator({ period, onChange }) {
  const { translateMessage, formatPeriod } = useLocalizer();
  return (
    <View style={layoutStyles.row}>
      <IconAction
        isRepeatable
        icon="chevron-left"
        label={translateMessage('periods.previous')}
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      <Text
        variant="titleMedium"
        accessibilityLiveRegion="polite"
        style={[layoutStyles.fill, layoutStyles.bold, layoutStyles.centeredText]}
      >
        {formatPeriod(period)}
      </Text>
      <IconAction
        isRepeatable
        icon="chevron-right"
        label={translateMessage('periods.next')}
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
    </View>
  );
}
