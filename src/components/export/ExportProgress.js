import { useLocalizer } from '../../contexts/LocalizerContext';
import { ProgressCard } from '../common/ProgressCard';
import { ScrollContent } from '../common/ScrollContent';

/** `progress` is `{ stage, fraction }`, and is absent until the export first reports it. */
export function ExportProgress({ progress, onCancel }) {
  const { translateMessage } = useLocalizer();
  const label = translateMessage(`exportProgress.${progress?.stage ?? 'preparing'}`);
  return (
    <ScrollContent>
      <ProgressCard label={label} fraction={progress?.fraction} onCancel={onCancel} />
    </ScrollContent>
  );
}
