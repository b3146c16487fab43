import { useLocalizer } from '../../contexts/LocalizerContext';
import { ProgressPanel } from '../common/ProgressPanel';

/** `progress` is `{ fraction }`, with `pageNumber`, `position` and `totalCount` for a PDF. */
export function ScanProgress({ progress, onCancel }) {
  const { translateMessage } = useLocalizer();
  const label = progress?.pageNumber
    ? translateMessage('scan.readingPage', progress)
    : translateMessage('scan.readingImage');
  return <ProgressPanel label={label} fraction={progress?.fraction ?? 0} onCancel={onCancel} />;
}
