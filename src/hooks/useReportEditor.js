import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useDeleteReport } from './useDeleteReport';
import { useFeedback } from './useFeedback';
import { useQuery } from './useQuery';
import { useRouteResult } from './useRouteResult';
import { useTask } from './useTask';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';

export function useReportEditor(reportId) {
  const navigation = useNavigation();
  const { reportService, blockService } = useServices();
  const { translateMessage } = useLocalizer();
  const { requestConfirmation, confirmDeletion, showMessage, hideMessage } = useFeedback();
  const { runTask } = useTask();

  const query = useQuery(
    useCallback(async () => {
      const report = await reportService.getReport(reportId);
      return { ...report, previousReport: await reportService.findPreviousReport(report.date) };
    }, [reportService, reportId]),
  );

  // Undo must not delete a block that is being edited on another screen.
  useFocusEffect(useCallback(() => hideMessage, [hideMessage]));

  const runAndReload = (action) => runTask(() => action().then(query.reloadData));

  const confirmReopening = () =>
    requestConfirmation({
      title: translateMessage('report.reopenTitle'),
      message: translateMessage('report.reopenMessage'),
      confirmLabel: translateMessage('report.reopen'),
    });

  /** Runs `action`; for a Final report, only after the user has agreed to reopen it. */
  const runAsDraft = (action) =>
    runTask(async () => {
      if (query.data.status === 'final') {
        if (!(await confirmReopening())) {
          return;
        }
        await reportService.reopenReport(reportId);
        await query.reloadData();
      }
      await action();
    });

  const editReport = (edit) => runAsDraft(() => edit().then(query.reloadData));

  const insertCopies = (createCopies) =>
    editReport(async () => {
      const blockIds = await createCopies();
      showMessage(translateMessage('report.blocksCopied', { count: blockIds.length }), {
        label: translateMessage('common.undo'),
        onPress: () => runAndReload(() => blockService.deleteBlocks(reportId, blockIds)),
      });
    });

  const copyReport = (sourceId) => insertCopies(() => blockService.copyBlocks(reportId, sourceId));
  useRouteResult('sourceReportId', copyReport);

  const deleteBlock = (blockId) =>
    editReport(async () => {
      if (await confirmDeletion('block')) {
        await blockService.deleteBlocks(reportId, [blockId]);
      }
    });

  const exportPdf = () => navigation.navigate('PdfPreview', { reportId });

  return {
    query,
    runAsDraft,
    copyReport,
    deleteBlock,
    exportPdf,
    openBlock: (blockId) =>
      runAsDraft(() => navigation.navigate('BlockEditor', { reportId, blockId })),
    duplicateBlock: (blockId) => insertCopies(() => blockService.duplicateBlock(reportId, blockId)),
    chooseSourceReport: () =>
      runAsDraft(() => navigation.navigate('ReportSearch', { isPicker: true })),
    setTemplate: (templateId) => editReport(() => reportService.setTemplate(reportId, templateId)),
    changeDate: (date) => editReport(() => reportService.changeDate(reportId, date)),
    refreshProfileSnapshot: () => editReport(() => reportService.refreshProfileSnapshot(reportId)),
    markFinal: () => runAndReload(() => reportService.markFinal(reportId).then(exportPdf)),
    reopenReport: () => runAndReload(() => reportService.reopenReport(reportId)),
    deleteReport: useDeleteReport(navigation.goBack),
  };
}
