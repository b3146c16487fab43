import { useCallback, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useQuery } from '../common/useQuery';

const DEFAULT_CHOICES = { prefersBackupByDefault: false, choicesById: {} };

/**
 * Holds the user's choices for `initialReview`, a result of `reviewMerge`, and reviews the merge again
 * after each. Returns null without a review.
 */
export function useMergeReview(backup, initialReview) {
  const { restoreService } = useServices();
  const [state, setState] = useState(null);
  const choices = state && state.initialReview === initialReview ? state : DEFAULT_CHOICES;

  const prefersBackup = useCallback(
    (id) => choices.choicesById[id] ?? choices.prefersBackupByDefault,
    [choices],
  );
  const { data: latestReview } = useQuery(
    useCallback(
      () =>
        choices === DEFAULT_CHOICES ? null : restoreService.reviewMerge(backup, { prefersBackup }),
      [restoreService, backup, choices, prefersBackup],
    ),
    { isLive: false },
  );

  return (
    initialReview && {
      ...(latestReview ?? initialReview),
      prefersBackup,
      chooseVersion: (id, isBackup) =>
        setState({
          ...choices,
          initialReview,
          choicesById: { ...choices.choicesById, [id]: isBackup },
        }),
      chooseAllVersions: (isBackup) =>
        setState({ initialReview, prefersBackupByDefault: isBackup, choicesById: {} }),
    }
  );
}
