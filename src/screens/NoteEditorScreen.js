import { useRef } from 'react';

import { ActionButton } from '../components/common/ActionButton';
import { Notice } from '../components/common/Notice';
import { QueryView } from '../components/common/QueryView';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { SectionCard } from '../components/common/SectionCard';
import { TextField } from '../components/common/TextField';
import { useLocalizer } from '../contexts/LocalizerContext';
import { createDefaultTitle } from '../domain/notes';
import { useInitialNoteState, useNoteEditor } from '../hooks/notes/useNoteEditor';

export function NoteEditorScreen({ route }) {
  return <NoteLoader key={route.params?.reloadCount} params={route.params} />;
}

function NoteLoader({ params }) {
  const { translateMessage } = useLocalizer();
  const query = useInitialNoteState(params);

  return query.data ? (
    <NoteForm initialState={query.data} />
  ) : (
    <ScreenLayout title={translateMessage('tabs.notes')}>
      <QueryView query={query} />
    </ScreenLayout>
  );
}

function NoteForm({ initialState }) {
  const { isNew, isRestored } = initialState;
  const { translateMessage, getValidationMessage } = useLocalizer();
  const { content, validationErrors, setField, saveNote, deleteNote } = useNoteEditor(initialState);
  const bodyFieldRef = useRef(null);
  const deleteAction = {
    icon: 'delete-outline',
    label: translateMessage('notes.deleteNote'),
    onPress: deleteNote,
  };

  return (
    <ScreenLayout
      title={translateMessage(isNew ? 'notes.newTitle' : 'notes.editTitle')}
      actions={isNew ? [] : [deleteAction]}
      footer={<ActionButton label={translateMessage('common.save')} onPress={saveNote} />}
    >
      <ScrollContent>
        {isRestored && <Notice message={translateMessage('editor.restored')} />}
        <SectionCard>
          <TextField
            label={translateMessage('notes.title')}
            value={content.title}
            placeholder={createDefaultTitle(content.body)}
            errorMessage={getValidationMessage(validationErrors.title)}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => bodyFieldRef.current.focus()}
            onChangeText={(text) => setField('title', text)}
          />
          <TextField
            ref={bodyFieldRef}
            multiline
            minHeight={280}
            label={translateMessage('notes.body')}
            value={content.body}
            errorMessage={getValidationMessage(validationErrors.body)}
            onChangeText={(text) => setField('body', text)}
          />
        </SectionCard>
      </ScrollContent>
    </ScreenLayout>
  );
}
