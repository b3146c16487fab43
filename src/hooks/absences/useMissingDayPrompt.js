import { useOpenAbsence } from './useOpenAbsence';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useFeedback } from '../common/useFeedback';
import { useOpenReport } from '../report/useOpenReport';

/** Returns `promptForDay(date)`, which offers to write that day's report or "Did not work". */
export function useMissingDayPrompt() {
  const { translateMessage, formatDate } = useLocalizer();
  const { requestChoice } = useFeedback();
  const actions = { report: useOpenReport(), absence: useOpenAbsence() };

  return async function promptForDay(date) {
    const choice = await requestChoice({
      title: formatDate(date, 'full'),
      message: translateMessage('absence.missingDayMessage'),
      choices: [
        { label: translateMessage('common.cancel') },
        { label: translateMessage('absence.didNotWork'), value: 'absence' },
        { label: translateMessage('history.createReport'), value: 'report' },
      ],
    });
    actions[choice]?.(date);
  };
}
