import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useExportOptions } from './useExportOptions';
import { useExportPeriod } from './useExportPeriod';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { validatePeriod } from '../../domain/periods';
import { isDeepEqual } from '../../utils/structuralSharing';
import { useMissingDayPrompt } from '../absences/useMissingDayPrompt';
import { useFeedback } from '../common/useFeedback';
import { useOperation } from '../common/useOperation';
import { useQuery } from '../common/useQuery';
import { useOpenReport } from '../report/useOpenReport';

export function useMonthlyPdf(initialDate) {
  const navigation = useNavigation();
  const { exportService, reportService } = useServices();
  const { translateMessage } = useLocalizer();
  const { showMessage } = useFeedback();
  const { runOperation } = useOperation();
  const { period, changePeriod, periodError, ...periodBindings } = useExportPeriod(initialDate);
  const { bindings, request } = useExportOptions(period);
  const { categoryId } = request;
  // Exclusions are stored, so that a report created later is selected.
  const [excludedIds, setExcludedIds] = useState([]);

  const query = useQuery(
    useCallback(
      async () =>
        validatePeriod(period) ? null : exportService.getPeriodOverview(period, categoryId),
      [exportService, period, categoryId],
    ),
  );
  const overview = query.data;
  const selectedReports = (overview?.reports ?? []).filter(
    ({ id, blockCount }) => blockCount > 0 && !excludedIds.includes(id),
  );
  const draftReportIds = selectedReports
    .filter(({ status }) => status === 'draft')
    .map(({ id }) => id);
  // The previous overview remains until the next one has loaded.
  const isCurrent = isDeepEqual(overview?.period, period) && overview.categoryId === categoryId;

  const setReportsSelected = (reportIds, isSelected) =>
    setExcludedIds((currentIds) => [
      ...currentIds.filter((id) => !reportIds.includes(id)),
      ...(isSelected ? [] : reportIds),
    ]);

  const markAllFinal = () =>
    runOperation(async () => {
      await reportService.markFinal(...draftReportIds);
      showMessage(translateMessage('monthlyPdf.markedFinal', { count: draftReportIds.length }));
    });

  return {
    period,
    changePeriod,
    periodError,
    query,
    bindings: {
      ...bindings,
      periodType: periodBindings.typeBinding,
      monthStartDay: periodBindings.monthStartDayBinding,
    },
    selectedReports,
    setReportsSelected,
    markAllFinal: isCurrent && draftReportIds.length > 0 ? markAllFinal : undefined,
    openReport: useOpenReport(),
    promptForMissingDay: useMissingDayPrompt(),
    canGenerate: isCurrent && selectedReports.length > 0,
    generateFile: () =>
      navigation.navigate('PdfPreview', {
        request: { ...request, period, reportIds: selectedReports.map(({ id }) => id) },
      }),
  };
}
