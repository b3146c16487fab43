import { useCallback } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useQuery } from '../../hooks/common/useQuery';
import { Notice } from '../common/Notice';

/** States how many days the absence `id`, which is undefined for a new one, would count. */
export function AbsencePreview({ id, startDate, endDate }) {
  const { absenceService } = useServices();
  const { translateMessage } = useLocalizer();
  const { data: counts } = useQuery(
    useCallback(
      () => absenceService.previewAbsence({ id, startDate, endDate }),
      [absenceService, id, startDate, endDate],
    ),
    { isLive: false },
  );
  if (!counts) {
    return null;
  }
  const message = Object.entries(counts)
    .filter(([name, count]) => count > 0 || name === 'absentCount')
    .map(([name, count]) => translateMessage(`absence.${name}`, { count }))
    .join(' ');
  return <Notice tone={counts.absentCount > 0 ? 'info' : 'warning'} message={message} />;
}
