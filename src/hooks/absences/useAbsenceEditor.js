import { useCallback, useState } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { validateAbsence } from '../../domain/absences';
import { ABSENCE_KINDS } from '../../domain/options';
import { isDeepEqual } from '../../utils/structuralSharing';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useFeedback } from '../common/useFeedback';
import { useOperation } from '../common/useOperation';
import { useQuery } from '../common/useQuery';

/** Loads what `useAbsenceEditor` starts from: `absenceId`, or else the absence of `date` or a new one. */
export function useInitialAbsenceState({ absenceId, date }) {
  const { absenceService } = useServices();

  const loadState = useCallback(async () => {
    const storedAbsences = await absenceService.listAbsences();
    const absence = absenceId
      ? storedAbsences.find(({ id }) => id === absenceId)
      : await absenceService.findAbsenceOnDate(date);
    return {
      storedAbsences,
      initialInput: absence ?? {
        kind: ABSENCE_KINDS[0],
        startDate: date,
        endDate: date,
        remark: '',
      },
    };
  }, [absenceService, absenceId, date]);

  return useQuery(loadState, { isLive: false });
}

export function useAbsenceEditor({ storedAbsences, initialInput }) {
  const { absenceService } = useServices();
  const { formatPeriod } = useLocalizer();
  const { confirmDeletion } = useFeedback();
  const { runOperation } = useOperation();
  const [input, setInput] = useState(initialInput);
  const leaveScreen = useDiscardGuard(!isDeepEqual(initialInput, input));
  const validationErrors = validateAbsence(input, storedAbsences);
  const updateInput = (changes) => setInput((currentInput) => ({ ...currentInput, ...changes }));

  const saveAbsence = () =>
    runOperation(async () => {
      if (Object.keys(validationErrors).length === 0) {
        // The editor stays open if another screen covers it, and must then save to the same record.
        updateInput({ id: await absenceService.saveAbsence(input) });
        leaveScreen();
      }
    });

  const deleteAbsence = () =>
    runOperation(async () => {
      if (await confirmDeletion('absence', { dates: formatPeriod(initialInput) })) {
        await absenceService.deleteAbsence(input.id);
        leaveScreen();
      }
    });

  return { input, validationErrors, updateInput, saveAbsence, deleteAbsence };
}
