import { format } from 'date-fns/format';
import { StyleSheet, Text, View } from 'react-native';

import { DevButton } from './DevButton';
import { devTextStyles } from './devTheme';

const LISTED_REMINDER_COUNT = 3;

function describeSchedule(reminders) {
  const times = reminders
    .slice(0, LISTED_REMINDER_COUNT)
    .map(({ triggerTimeMs }) => format(triggerTimeMs, 'EEE d MMM HH:mm'));
  return `${reminders.length} scheduled. Next: ${times.join(', ')}`;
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
          <Text style={devTextStyles.body}>{describeSchedule(reminders)}</Text>
          <Text style={devTextStyles.caption}>{`${reminders[0].title}\n${reminders[0].body}`}</Text>
          <DevButton label="Press the reminder" onPress={() => onPress()} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, marginTop: 16 },
});
