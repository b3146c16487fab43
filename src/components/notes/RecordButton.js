import { StyleSheet, View } from 'react-native';
import { Avatar, Text, TouchableRipple, useTheme } from 'react-native-paper';

import { RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { usePressHandler } from '../../contexts/TapContext';

export function RecordButton({ isRecording, onPress }) {
  const { colors } = useTheme();
  const handlePress = usePressHandler(onPress);
  const label = useLocalizer().translateMessage(
    isRecording ? 'dictation.stop' : 'dictation.record',
  );
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      onPress={handlePress}
      style={styles.button}
    >
      <View style={styles.content}>
        <Avatar.Icon
          icon={isRecording ? 'stop' : 'microphone'}
          size={72}
          color={isRecording ? colors.onError : colors.onPrimary}
          style={{ backgroundColor: isRecording ? colors.error : colors.primary }}
        />
        <Text variant="labelLarge">{label}</Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', borderRadius: RADIUS.raisedCard },
  content: {
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
