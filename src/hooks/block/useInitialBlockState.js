import { useCallback } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { convertBlockToInput } from '../../domain/blockInput';
import { getBlockEditorDraftKey } from '../../domain/editorDrafts';
import { useQuery } from '../common/useQuery';

/** Loads what `useBlockEditor` starts from. `blockId` is undefined for a new block. */
export function useInitialBlockState(date, blockId) {
  const { reportService, suggestionService, editorDraftService } = useServices();
  const { decimalSeparator } = useLocalizer();

  const loadState = useCallback(async () => {
    const report = await reportService.getReportOnDate(date);
    const block = report.blocks.find(({ id }) => id === blockId);
    const { input, listLikelyBlocks } = block
      ? { input: convertBlockToInput(block, decimalSeparator), listLikelyBlocks: () => [] }
      : await suggestionService.suggestNewBlock(report);
    const editorDraftKey = getBlockEditorDraftKey(date, blockId);
    return {
      date,
      blockId,
      block,
      listLikelyBlocks,
      otherBlocks: report.blocks.filter(({ id }) => id !== blockId),
      editorDraftKey,
      savedContent: { input, attachments: block?.attachments ?? [] },
      restoredContent: await editorDraftService.findContent(editorDraftKey),
    };
  }, [reportService, suggestionService, editorDraftService, date, blockId, decimalSeparator]);

  return useQuery(loadState, { isLive: false });
}
