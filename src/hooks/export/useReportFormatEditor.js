import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { validateReportFormat } from '../../domain/reportFormat';
import { isDeepEqual } from '../../utils/structuralSharing';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useOperation } from '../common/useOperation';

/** Edits a copy of `savedFormat`. `cropRequest` has the props of CropDialog while it is open. */
export function useReportFormatEditor(savedFormat) {
  const { reportFormatService } = useServices();
  const { runOperation } = useOperation();
  const [reportFormat, setReportFormat] = useState(savedFormat);
  const [cropRequest, setCropRequest] = useState(null);
  const leaveScreen = useDiscardGuard(!isDeepEqual(reportFormat, savedFormat));
  const validationErrors = validateReportFormat(reportFormat);

  const updateFormat = (changes) => setReportFormat((current) => ({ ...current, ...changes }));

  async function selectCrop(image) {
    const crop = await new Promise((onClose) => setCropRequest({ image, onClose }));
    setCropRequest(null);
    return crop;
  }

  const pickImage = (fieldName) =>
    runOperation(async () => {
      const base64 = await reportFormatService.pickImage(
        fieldName,
        fieldName === 'letterheadImage' ? selectCrop : undefined,
      );
      if (base64) {
        updateFormat({ [fieldName]: base64 });
      }
    });

  const saveFormat = () =>
    runOperation(async () => {
      await reportFormatService.saveReportFormat(reportFormat);
      leaveScreen();
    });

  return {
    reportFormat,
    validationErrors,
    isValid: Object.keys(validationErrors).length === 0,
    cropRequest,
    updateFormat,
    bindField: (fieldName) => ({
      value: reportFormat[fieldName],
      onChange: (value) => updateFormat({ [fieldName]: value }),
    }),
    pickImage,
    saveFormat,
  };
}
