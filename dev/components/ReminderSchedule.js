import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { setISODay } from 'date-fns/setISODay';
import { StyleSheet, Text, View } from 'react-native';

import { DevButton } from './DevButton';
import { devTextStyles } from './devTheme';

function formatReminderTime({ isoWeekday, hour, minute }) {
  return format(set(setISODay(0, isoWeekday), { hours: hour, minutes: minute }), 'EEE HH:mm');
}

export function ReminderSchedule({ reminders, onPress }) {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} style={devTextStyles.heading}>
        Reminders
      </Text>
      {reminders.length === 0 ? (
        <Text style={devTextStyles.caption}>None scheduled. Turn them on in the Profile tab.</Text>
      ) : (
        <>
          <Text style={devTextStyles.body}>{reminders.map(formatReminderTime).join(', ')}</Text>
          <Text style={devTextStyles.caption}>{`${reminders[0].title}\n${reminders[0].body}`}</Text>
          <DevButton label="Press the reminder" onPress={onPress} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, marginTop: 16 },
});
