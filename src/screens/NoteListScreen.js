import { useCallback } from 'react';

import { ActionTiles } from '../components/common/ActionTiles';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { NoteSearchList } from '../components/notes/NoteSearchList';
import { useLocalizer } from '../contexts/LocalizerContext';

export function NoteListScreen({ navigation }) {
  const { translateMessage } = useLocalizer();
  const openNote = useCallback(
    (noteId) => navigation.navigate('NoteEditor', { noteId }),
    [navigation],
  );

  const actions = [
    {
      icon: 'keyboard-outline',
      label: translateMessage('notes.newTyped'),
      onPress: () => navigation.navigate('NoteEditor'),
    },
    {
      icon: 'microphone-outline',
      label: translateMessage('notes.recordVoice'),
      onPress: () => navigation.navigate('VoiceRecorder'),
    },
    {
      icon: 'text-recognition',
      label: translateMessage('notes.scanText'),
      onPress: () => navigation.navigate('ScanText'),
    },
  ];

  return (
    <ScreenLayout title={translateMessage('tabs.notes')}>
      <NoteSearchList header={<ActionTiles actions={actions} />} onSelect={openNote} />
    </ScreenLayout>
  );
}
