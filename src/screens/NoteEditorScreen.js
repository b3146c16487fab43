import { useRef } from 'react';

import { ActionButton } from '../components/common/ActionButton';
import { Notice } from '../components/common/Notice';
import { QueryView } from '../components/common/QueryView';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { SectionCard } from '../components/common/SectionCard';
import { TextField } from '../components/common/TextField';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useNoteEditor, useNoteEditorSource } from '../hooks/useNoteEditor';

export function NoteEditorScreen({ route }) {
  const { translateMessage } = useLocalizer();
  const query = useNoteEditorSource(route.params);

  return query.data ? (
    <NoteForm source={query.data} />
  ) : (
    <ScreenLayout title={translateMessage('tabs.notes')}>
      <QueryView query={query} />
    </ScreenLayout>
  );
}

function NoteForm({ source }) {
  const { translateMessage, getValidationMessage } = useLocalizer();
  const { content, validationError, setField, saveNote, deleteNote } = useNoteEditor(source);
  const bodyFieldRef = useRef(null);
  const deleteAction = {
    icon: 'delete-outline',
    label: translateMessage('notes.deleteNote'),
    onPress: deleteNote,
  };

  return (
    <ScreenLayout
      title={translateMessage(source.isNew ? 'notes.newTitle' : 'notes.editTitle')}
      actions={source.isNew ? [] : [deleteAction]}
      footer={<ActionButton label={translateMessage('common.save')} onPress={saveNote} />}
    >
      <ScrollContent>
        {source.isRestored && <Notice message={translateMessage('editor.restored')} />}
        <SectionCard>
          <TextField
            label={translateMessage('notes.title')}
            value={content.title}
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
            errorMessage={getValidationMessage(validationError)}
            onChangeText={(text) => setField('body', text)}
          />
        </SectionCard>
      </ScrollContent>
    </ScreenLayout>
  );
}
