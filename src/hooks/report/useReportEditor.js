import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useDeleteReport } from './useDeleteReport';
import { useReportQuery } from './useReportQuery';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useFeedback } from '../common/useFeedback';
import { useOperation } from '../common/useOperation';
import { useRouteResult } from '../common/useRouteResult';

export function useReportEditor(requestedDate) {
  const navigation = useNavigation();
  const { reportService, blockService } = useServices();
  const { translateMessage } = useLocalizer();
  const { confirmReopening, confirmDeletion, showMessage, hideMessage } = useFeedback();
  const { runOperation } = useOperation();
  const query = useReportQuery(requestedDate);
  // Actions apply to the day on screen, which differs from `requestedDate` until that has loaded.
  const { id: reportId, date, status } = query.data ?? {};
  // `requestEdit` precedes every edit, and the report reopens only if the edit is made.
  const target = { date, reopensReport: true };

  // Undo must not delete a block that is being edited on another screen.
  useFocusEffect(useCallback(() => hideMessage, [hideMessage]));

  function showDate(nextDate) {
    hideMessage();
    navigation.setParams({ date: nextDate });
  }

  /** Runs `action`; for a Final report, only after the user has agreed to reopen it. */
  const requestEdit = (action) =>
    runOperation(async () => {
      if (status !== 'final' || (await confirmReopening())) {
        await action();
      }
    });

  function offerUndo(blockIds) {
    showMessage(translateMessage('report.blocksCopied', { count: blockIds.length }), {
      label: translateMessage('common.undo'),
      onPress: () =>
        runOperation(() =>
          blockService.deleteBlocks({ date, deletesEmptyReport: !reportId }, blockIds),
        ),
    });
  }

  const copyReport = (copiedReportId) =>
    runOperation(() => blockService.copyBlocks(target, copiedReportId).then(offerUndo));
  useRouteResult('copiedReportId', copyReport);

  const openBlock = (blockId) =>
    requestEdit(() => navigation.navigate('BlockEditor', { date, blockId }));

  const deleteBlock = (blockId) =>
    requestEdit(async () => {
      if (await confirmDeletion('block')) {
        await blockService.deleteBlocks(target, [blockId]);
      }
    });

  const changeDate = (nextDate) =>
    runOperation(async () => {
      if (nextDate !== date) {
        await reportService.changeDate(target, nextDate);
        showDate(nextDate);
      }
    });

  const exportPdf = () => navigation.navigate('PdfPreview', { reportId });

  return {
    query,
    showDate,
    requestEdit,
    copyReport,
    openBlock,
    deleteBlock,
    changeDate,
    exportPdf,
    duplicateBlock: (blockId) =>
      requestEdit(() => blockService.duplicateBlock(target, blockId).then(offerUndo)),
    chooseCopiedReport: () =>
      requestEdit(() => navigation.navigate('ReportSearch', { copyDate: date })),
    setTemplate: (templateId) => requestEdit(() => reportService.setTemplate(target, templateId)),
    refreshProfileSnapshot: () => requestEdit(() => reportService.refreshProfileSnapshot(target)),
    markFinal: () => runOperation(() => reportService.markFinal(reportId).then(exportPdf)),
    reopenReport: () => runOperation(() => reportService.reopenReport(reportId)),
    deleteReport: useDeleteReport(navigation.goBack),
  };
}
