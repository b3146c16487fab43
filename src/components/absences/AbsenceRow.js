import { useNavigation } from '@react-navigation/native';
import { useTheme } from 'react-native-paper';

import { STATUS_APPEARANCES } from '../../constants/theme';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { joinDetails } from '../../i18n/calendarDescriptions';
import { ListRow } from '../common/ListRow';

/** Opens `absence` in its editor. `dayCount` is optional. */
export function AbsenceRow({ absence, dayCount }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { translateMessage, formatPeriod } = useLocalizer();
  const { icon, contentRole } = STATUS_APPEARANCES[absence.kind];
  const description = joinDetails([
    formatPeriod(absence),
    dayCount !== undefined && translateMessage('summary.workingDayCount', { count: dayCount }),
  ]);
  return (
    <ListRow
      icon={icon}
      iconColor={colors[contentRole]}
      title={translateMessage(`statuses.${absence.kind}`)}
      description={`${description}\n${absence.remark}`.trim()}
      onPress={() =>
        navigation.navigate('AbsenceEditor', { absenceId: absence.id, date: absence.startDate })
      }
    />
  );
}
