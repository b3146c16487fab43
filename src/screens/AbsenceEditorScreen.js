import { AbsenceKindPicker } from '../components/absences/AbsenceKindPicker';
import { AbsencePreview } from '../components/absences/AbsencePreview';
import { ActionButton } from '../components/common/ActionButton';
import { DateTimeRow } from '../components/common/DateTimeRow';
import { Notice } from '../components/common/Notice';
import { QueryView } from '../components/common/QueryView';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { SectionCard } from '../components/common/SectionCard';
import { TextField } from '../components/common/TextField';
import { useLocalizer } from '../contexts/LocalizerContext';
import { changeStartDate } from '../domain/absences';
import { useAbsenceEditor, useInitialAbsenceState } from '../hooks/absences/useAbsenceEditor';

/** The params are those of `useInitialAbsenceState`. */
export function AbsenceEditorScreen({ route }) {
  const { translateMessage } = useLocalizer();
  const query = useInitialAbsenceState(route.params);
  return query.data ? (
    <AbsenceForm initialState={query.data} />
  ) : (
    <ScreenLayout title={translateMessage('absence.didNotWork')}>
      <QueryView query={query} />
    </ScreenLayout>
  );
}

function AbsenceForm({ initialState }) {
  const { translateMessage, getValidationMessage } = useLocalizer();
  const { input, validationErrors, updateInput, saveAbsence, deleteAbsence } =
    useAbsenceEditor(initialState);
  const { id, kind, startDate, endDate, remark } = input;
  const isNew = initialState.initialInput.id === undefined;
  const deleteAction = {
    icon: 'delete-outline',
    label: translateMessage('absence.deleteAbsence'),
    onPress: deleteAbsence,
  };

  return (
    <ScreenLayout
      title={translateMessage(isNew ? 'absence.newTitle' : 'absence.editTitle')}
      actions={isNew ? [] : [deleteAction]}
      footer={<ActionButton label={translateMessage('common.save')} onPress={saveAbsence} />}
    >
      <ScrollContent>
        <AbsenceKindPicker value={kind} onChange={(value) => updateInput({ kind: value })} />
        <SectionCard isPadded={false}>
          <DateTimeRow
            allowsFuture
            mode="date"
            icon="calendar-start"
            title={translateMessage('absence.startDate')}
            value={startDate}
            onChange={(date) => updateInput(changeStartDate(input, date))}
          />
          <DateTimeRow
            allowsFuture
            mode="date"
            icon="calendar-end"
            title={translateMessage('absence.endDate')}
            value={endDate}
            onChange={(date) => updateInput({ endDate: date })}
          />
        </SectionCard>
        {validationErrors.endDate ? (
          <Notice tone="error" message={getValidationMessage(validationErrors.endDate)} />
        ) : (
          <AbsencePreview id={id} startDate={startDate} endDate={endDate} />
        )}
        <SectionCard>
          <TextField
            label={translateMessage('absence.remark')}
            placeholder={translateMessage('absence.remarkExample')}
            value={remark}
            errorMessage={getValidationMessage(validationErrors.remark)}
            onChangeText={(text) => updateInput({ remark: text })}
          />
        </SectionCard>
      </ScrollContent>
    </ScreenLayout>
  );
}
