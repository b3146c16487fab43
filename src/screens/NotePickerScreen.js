import { useCallback } from 'react';

import { ScreenLayout } from '../components/common/ScreenLayout';
import { NoteSearchList } from '../components/notes/NoteSearchList';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';
import { useOperation } from '../hooks/common/useOperation';
import { returnRouteResult } from '../hooks/common/useRouteResult';

/** Returns the chosen note's text to the Block editor. */
export function NotePickerScreen({ navigation }) {
  const { translateMessage } = useLocalizer();
  const { noteService } = useServices();
  const { runOperation } = useOperation();

  const insertNote = useCallback(
    (noteId) =>
      runOperation(async () => {
        const { title, body } = await noteService.findNote(noteId);
        returnRouteResult(navigation, { insertedText: body.trim() || title });
      }),
    [navigation, noteService, runOperation],
  );

  return (
    <ScreenLayout title={translateMessage('block.insertFromNote')}>
      <NoteSearchList onSelect={insertNote} />
    </ScreenLayout>
  );
}
