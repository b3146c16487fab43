import { ScrollView, StyleSheet, Text } from 'react-native';

import { ControlSwitch } from './ControlSwitch';
import { devTextStyles } from './devTheme';
import { ReminderSchedule } from './ReminderSchedule';
import { CONTROL_OPTIONS } from '../controls/controlOptions';
import { useDevState } from '../controls/devState';

export function ControlPanel({ devControls }) {
  const controls = useDevState(devControls, 'controls');
  const reminders = useDevState(devControls, 'reminderSchedule');

  return (
    <ScrollView
      role="region"
      aria-label="Development controls"
      contentContainerStyle={styles.content}
    >
      <Text role="heading" style={devTextStyles.heading}>
        Development controls
      </Text>
      <Text style={devTextStyles.caption}>
        Speech, ads and notifications are simulated. Your data stays in this browser; a private
        window starts as a fresh install.
      </Text>
      {CONTROL_OPTIONS.map((option) => (
        <ControlSwitch
          key={option.label}
          option={option}
          isEnabled={controls[option.name] === option.value}
          onChange={devControls.setControl}
        />
      ))}
      <ReminderSchedule reminders={reminders} onPress={devControls.pressReminder} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: 24 },
});
