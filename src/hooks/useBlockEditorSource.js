import { useCallback } from 'react';

import { useQuery } from './useQuery';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';
import { convertBlockToInput, createEmptyBlockInput } from '../domain/blockInput';
import { getBlockDraftKey } from '../services/editorDraftService';

/** Loads what `useBlockEditor` starts from. `blockId` is undefined for a new block. */
export function useBlockEditorSource(reportId, blockId) {
  const { reportService, editorDraftService } = useServices();
  const { decimalSeparator } = useLocalizer();

  const loadSource = useCallback(async () => {
    const { blocks } = await reportService.getReport(reportId);
    const block = blocks.find(({ id }) => id === blockId);
    const input = block
      ? convertBlockToInput(block, decimalSeparator)
      : createEmptyBlockInput(blocks);
    const draftKey = getBlockDraftKey(reportId, blockId);
    return {
      reportId,
      blockId,
      otherBlocks: blocks.filter(({ id }) => id !== blockId),
      draftKey,
      savedContent: { input, attachments: block?.attachments ?? [] },
      restoredContent: await editorDraftService.findDraftContent(draftKey),
    };
  }, [reportService, editorDraftService, reportId, blockId, decimalSeparator]);

  return useQuery(loadSource, { reloadsOnFocus: false });
}
