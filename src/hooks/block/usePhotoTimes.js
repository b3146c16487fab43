import { useRef } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { proposeTimeRange } from '../../domain/timeRanges';
import { pickFields } from '../../utils/collections';
import { isDeepEqual } from '../../utils/structuralSharing';
import { isBlank } from '../../utils/text';
import { useFeedback } from '../common/useFeedback';

const getTimes = (input) => pickFields(input, ['startTime', 'endTime']);

/**
 * Returns `applyPhotoTimes()`. A block whose times are blank or only prefilled takes them, once, from
 * its first photo with a capture time.
 */
export function usePhotoTimes({ block, otherBlocks, savedContent }, updateContent) {
  const { translateMessage, formatTimeRange } = useLocalizer();
  const { showMessage } = useFeedback();
  const isAppliedRef = useRef(false);

  const isUnset = (times) =>
    Object.values(times).every(isBlank) ||
    (!block && isDeepEqual(times, getTimes(savedContent.input)));

  // The time fields are scrolled out of view.
  function offerUndo(times, previousTimes) {
    showMessage(
      translateMessage('attachments.timesFromPhoto', { timeRange: formatTimeRange(times) }),
      {
        label: translateMessage('common.undo'),
        onPress: () =>
          updateContent(({ input }) =>
            isDeepEqual(times, getTimes(input)) ? { input: { ...input, ...previousTimes } } : {},
          ),
      },
    );
  }

  return () =>
    updateContent(({ input, attachments }) => {
      const photo = attachments.find(({ captureTime }) => captureTime);
      if (!photo || isAppliedRef.current || !isUnset(getTimes(input))) {
        return {};
      }
      const times = proposeTimeRange([photo.captureTime], otherBlocks);
      isAppliedRef.current = true;
      offerUndo(times, getTimes(input));
      return { input: { ...input, ...times } };
    });
}
