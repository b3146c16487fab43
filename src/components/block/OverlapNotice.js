import { useLocalizer } from '../../contexts/LocalizerContext';
import { hasOverlap } from '../../domain/blocks';
import { isTimeRange } from '../../domain/timeRanges';
import { Notice } from '../common/Notice';

/** Names those of `otherBlocks` that overlap `range`. Incomplete times overlap nothing. */
export function OverlapNotice({ range, otherBlocks }) {
  const { translateMessage, formatTimeRange } = useLocalizer();
  const timeRanges = otherBlocks
    .filter((block) => isTimeRange(range) && isTimeRange(block) && hasOverlap(block, range))
    .map(formatTimeRange)
    .join(', ');
  return (
    timeRanges !== '' && (
      <Notice tone="warning" message={translateMessage('block.overlapWarning', { timeRanges })} />
    )
  );
}
