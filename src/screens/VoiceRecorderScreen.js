import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { TargetFieldHint } from '../components/block/TargetFieldHint';
import { ActionButton } from '../components/common/ActionButton';
import { EmptyState } from '../components/common/EmptyState';
import { Notice } from '../components/common/Notice';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { SecondaryText } from '../components/common/SecondaryText';
import { SectionCard } from '../components/common/SectionCard';
import { RecordButton } from '../components/notes/RecordButton';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useDictation } from '../hooks/notes/useDictation';

function formatElapsedTime(elapsedMs) {
  const seconds = Math.floor(elapsedMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function VoiceRecorderScreen({ route }) {
  const targetField = route.params?.targetField;
  const { translateMessage } = useLocalizer();
  const dictation = useDictation({ isForBlock: targetField !== undefined });
  const { status, stopReason, hasText } = dictation;
  const scrollViewRef = useRef(null);
  // While `starting`, the consent or permission dialog is open and the microphone is not.
  const isRecording = status === 'listening' || status === 'stopping';
  const hasNotice = stopReason !== null && !(stopReason === 'user' && hasText);
  const settingsAction = {
    label: translateMessage('common.openSettings'),
    onPress: dictation.openSettings,
  };

  const footer = (
    <View>
      {targetField && <TargetFieldHint fieldName={targetField} />}
      <Text role="timer" variant="headlineSmall" style={styles.timer}>
        {formatElapsedTime(dictation.elapsedMs)}
      </Text>
      <RecordButton
        isRecording={isRecording}
        onPress={isRecording ? dictation.stopListening : dictation.startListening}
      />
      {hasText && !isRecording && (
        <ActionButton
          mode="tonal"
          label={translateMessage(targetField ? 'scan.insertIntoBlock' : 'dictation.editText')}
          onPress={dictation.editText}
        />
      )}
    </View>
  );

  return (
    <ScreenLayout
      title={translateMessage(targetField ? 'block.dictate' : 'dictation.title')}
      footer={footer}
    >
      <ScrollContent
        ref={scrollViewRef}
        tabIndex={0}
        onContentSizeChange={() => hasText && scrollViewRef.current?.scrollToEnd()}
      >
        {hasText && (
          <SectionCard>
            <Text variant="bodyLarge">
              {dictation.finalText && `${dictation.finalText} `}
              <SecondaryText variant="bodyLarge">{dictation.partialText}</SecondaryText>
            </Text>
          </SectionCard>
        )}
        {hasNotice && (
          <Notice
            tone="warning"
            title={translateMessage(`dictation.stopReasons.${stopReason}.title`)}
            message={translateMessage(`dictation.stopReasons.${stopReason}.message`)}
            action={stopReason === 'permissionDenied' && settingsAction}
          />
        )}
        {!hasText && !hasNotice && (
          <EmptyState
            icon={isRecording ? 'waveform' : 'microphone-outline'}
            title={translateMessage(isRecording ? 'dictation.listening' : 'dictation.idleHint')}
            message={translateMessage('dictation.limitHint')}
          />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  timer: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
