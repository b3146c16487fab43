import { ScreenLayout } from '../components/common/ScreenLayout';
import { NoteSearchList } from '../components/notes/NoteSearchList';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';
import { useOperation } from '../hooks/common/useOperation';
import { returnRouteResult } from '../hooks/common/useRouteResult';

/** Returns the chosen note's `id` and `title` to Monthly PDF. */
export function SummaryNotePickerScreen({ navigation }) {
  const { translateMessage } = useLocalizer();
  const { noteService } = useServices();
  const { runOperation } = useOperation();

  const selectNote = (id) =>
    runOperation(async () => {
      const { title } = await noteService.findNote(id);
      returnRouteResult(navigation, { summaryNote: { id, title } });
    });

  return (
    <ScreenLayout title={translateMessage('exportOptions.summaryNote')}>
      <NoteSearchList onSelect={selectNote} />
    </ScreenLayout>
  );
}
