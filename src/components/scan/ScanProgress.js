import { useState } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { ProgressPanel } from '../common/ProgressPanel';

/** `progress` is null for an image, and for a PDF until its first page starts. */
export function ScanProgress({ sourceKind, progress, onCancel }) {
  const { translateMessage } = useLocalizer();
  const [isCancelling, setIsCancelling] = useState(false);

  // The recognizer reports no progress within an image, so the current one counts as half.
  function describeProgress() {
    if (sourceKind === 'image') {
      return { label: translateMessage('scan.readingImage'), fraction: 0.5 };
    }
    if (!progress) {
      return { label: translateMessage('scan.opening'), fraction: 0 };
    }
    const { completedCount, totalCount } = progress;
    return {
      label: translateMessage('scan.readingPage', { ...progress, position: completedCount + 1 }),
      fraction: (completedCount + 0.5) / totalCount,
    };
  }

  function handleCancel() {
    setIsCancelling(true);
    onCancel();
  }

  const { label, fraction } = describeProgress();
  return isCancelling ? (
    <ProgressPanel label={translateMessage('scan.cancelling')} fraction={fraction} />
  ) : (
    <ProgressPanel label={label} fraction={fraction} onCancel={handleCancel} />
  );
}
