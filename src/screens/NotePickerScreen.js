import { useCallback } from 'react';

import { ScreenLayout } from '../components/common/ScreenLayout';
import { NoteSearchList } from '../components/notes/NoteSearchList';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';
import { returnRouteResult } from '../hooks/useRouteResult';
import { useTask } from '../hooks/useTask';

/** Returns the chosen note's text to the Block editor. */
export function NotePickerScreen({ navigation }) {
  const { translateMessage } = useLocalizer();
  const { noteService } = useServices();
  const { runTask } = useTask();

  const insertNote = useCallback(
    (noteId) =>
      runTask(async () => {
        const { title, body } = await noteService.findNote(noteId);
        returnRouteResult(navigation, 'BlockEditor', { insertedText: body.trim() || title });
      }),
    [navigation, noteService, runTask],
  );

  return (
    <ScreenLayout title={translateMessage('block.insertFromNote')}>
      <NoteSearchList onSelect={insertNote} />
    </ScreenLayout>
  );
}
