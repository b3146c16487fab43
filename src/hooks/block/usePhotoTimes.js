import { useRef } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { proposeTimeRange } from '../../domain/timeRanges';
import { pickFields } from '../../utils/collections';
import { isDeepEqual } from '../../utils/structuralSharing';
import { useFeedback } from '../common/useFeedback';

/**
 * Returns `applyPhotoTimes()`. A new block that still has its prefilled times takes them, once, from
 * its first photo with a capture time.
 */
export function usePhotoTimes({ block, otherBlocks, savedContent }, updateContent) {
  const { translateMessage, formatTimeRange } = useLocalizer();
  const { showMessage } = useFeedback();
  const isAppliedRef = useRef(false);
  const getTimes = (input) => pickFields(input, ['startTime', 'endTime']);
  const initialTimes = getTimes(savedContent.input);

  const replaceTimes = (input, expectedTimes, times) =>
    isDeepEqual(getTimes(input), expectedTimes) ? { input: { ...input, ...times } } : null;

  return function applyPhotoTimes() {
    updateContent(({ input, attachments }) => {
      const photo = attachments.find(({ captureTime }) => captureTime);
      if (block || !photo || isAppliedRef.current) {
        return null;
      }
      const times = proposeTimeRange([photo.captureTime], otherBlocks);
      const changes = replaceTimes(input, initialTimes, times);
      if (changes) {
        isAppliedRef.current = true;
        // The time fields are scrolled out of view.
        showMessage(
          translateMessage('attachments.timesFromPhoto', { timeRange: formatTimeRange(times) }),
          {
            label: translateMessage('common.undo'),
            onPress: () =>
              updateContent((content) => replaceTimes(content.input, times, initialTimes)),
          },
        );
      }
      return changes;
    });
  };
}
