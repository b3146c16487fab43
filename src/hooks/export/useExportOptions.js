import { useState } from 'react';

import { useRememberedChoices } from './useRememberedChoices';
import { getDefaultSigningDate } from '../../domain/exportSettings';
import { isDeepEqual } from '../../utils/structuralSharing';
import { useRouteResult } from '../common/useRouteResult';
import { useToday } from '../common/useToday';

/**
 * Returns the `bindings` of the option rows, each as `value` and `onChange`, and the `request` fields
 * that they select. The category, the note and the signing date are not remembered.
 */
export function useExportOptions(period) {
  const { settings, bindSetting } = useRememberedChoices();
  const today = useToday();
  const [categoryId, setCategoryId] = useState(null);
  const [note, setNote] = useState(null);
  const [signingChoice, setSigningChoice] = useState(null);
  useRouteResult('summaryNote', setNote);

  const templateId = settings.periodTemplateId ?? settings.defaultTemplateId;
  const signingDate = isDeepEqual(signingChoice?.period, period)
    ? signingChoice.date
    : getDefaultSigningDate(period, today);

  return {
    bindings: {
      template: { ...bindSetting('periodTemplateId'), value: templateId },
      fileType: bindSetting('exportFileType'),
      photoPlacement: bindSetting('photoPlacement'),
      appendsPdfs: bindSetting('appendsPeriodPdfs'),
      hasPagePerDay: bindSetting('hasPagePerDay'),
      maxBytes: bindSetting('maxPdfBytes'),
      usesCurrentProfile: bindSetting('usesCurrentProfile'),
      category: { value: categoryId, onChange: setCategoryId },
      note: { value: note, onChange: setNote },
      signingDate: { value: signingDate, onChange: (date) => setSigningChoice({ period, date }) },
    },
    request: {
      ...(settings.exportFileType === 'pdf' && {
        templateId,
        photoPlacement: settings.photoPlacement,
        appendsPdfs: settings.appendsPeriodPdfs,
        hasPagePerDay: settings.hasPagePerDay,
        maxBytes: settings.maxPdfBytes,
      }),
      fileType: settings.exportFileType,
      usesCurrentProfile: settings.usesCurrentProfile,
      noteId: note?.id,
      categoryId,
      signingDate,
    },
  };
}
