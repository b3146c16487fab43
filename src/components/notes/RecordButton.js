import { StyleSheet, View } from 'react-native';
import { Avatar, Text, useTheme } from 'react-native-paper';

import { RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { Touchable } from '../common/Touchable';

export function RecordButton({ isRecording, onPress }) {
  const { colors } = useTheme();
  const label = useLocalizer().translateMessage(
    isRecording ? 'dictation.stop' : 'dictation.record',
  );
  return (
    <Touchable role="button" aria-label={label} onPress={onPress} style={styles.button}>
      <View style={styles.content}>
        <Avatar.Icon
          icon={isRecording ? 'stop' : 'microphone'}
          size={72}
          color={isRecording ? colors.onError : colors.onPrimary}
          style={{ backgroundColor: isRecording ? colors.error : colors.primary }}
        />
        <Text variant="labelLarge">{label}</Text>
      </View>
    </Touchable>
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
