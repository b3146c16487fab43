import { useCallback, useState } from 'react';

import { useMonthlyExport } from './useMonthlyExport';
import { useProfile } from '../../contexts/ProfileContext';
import { useServices } from '../../contexts/ServicesContext';
import { findMissingDates } from '../../domain/dayStatus';
import { getPeriod } from '../../domain/periods';
import { findDifferingProfileFields } from '../../domain/profile';
import { isDeepEqual } from '../../utils/structuralSharing';
import { useQuery } from '../common/useQuery';
import { useToday } from '../common/useToday';
import { useSettingsEditor } from '../profile/useSettingsEditor';
import { useOpenReport } from '../report/useOpenReport';

// An empty report that was deselected is selected again once it has blocks.
const getExclusionKey = ({ id, blockCount }) => `${id}:${blockCount === 0}`;

export function useMonthlyPdf(initialDate) {
  const { reportService } = useServices();
  const { settings, bindSetting } = useSettingsEditor();
  const { workingDays, defaultTemplateId, maxPdfBytes } = settings;
  const { profile } = useProfile();
  const today = useToday();
  const [period, setPeriod] = useState(() => getPeriod('month', initialDate));
  const [templateId, setTemplateId] = useState(defaultTemplateId);
  // Exclusions are stored, so that a report created later is selected.
  const [exclusionKeys, setExclusionKeys] = useState([]);
  const [usesCurrentProfile, setUsesCurrentProfile] = useState(false);
  const { exportMonth, ...exportOperation } = useMonthlyExport();

  const query = useQuery(
    useCallback(async () => {
      const summaries = (await reportService.listSummaries(period)).reverse();
      const missingDates = findMissingDates({ period, summaries, workingDays, today });
      const snapshots = await reportService.listProfileSnapshots(period);
      const hasProfileChanged = snapshots.some(
        (snapshot) => findDifferingProfileFields(snapshot, profile).length > 0,
      );
      return { period, summaries, missingDates, hasProfileChanged };
    }, [reportService, period, workingDays, today, profile]),
  );
  const selectedSummaries = (query.data?.summaries ?? []).filter(
    (summary) => !exclusionKeys.includes(getExclusionKey(summary)),
  );
  const selectedIds = selectedSummaries.map(({ id }) => id);

  function setReportsSelected(reportIds, isSelected) {
    const keys = query.data.summaries
      .filter(({ id }) => reportIds.includes(id))
      .map(getExclusionKey);
    setExclusionKeys((currentKeys) => [
      ...currentKeys.filter((key) => !keys.includes(key)),
      ...(isSelected ? [] : keys),
    ]);
  }

  return {
    period,
    setPeriod,
    query,
    selectedSummaries,
    selectedIds,
    setReportsSelected,
    templateBinding: { value: templateId, onChange: setTemplateId },
    maxBytesBinding: bindSetting('maxPdfBytes'),
    profileBinding: { value: usesCurrentProfile, onChange: setUsesCurrentProfile },
    openReport: useOpenReport(),
    exportOperation,
    // The previous month's summaries remain until those of `period` have loaded.
    canGenerate:
      selectedIds.length > 0 &&
      isDeepEqual(query.data.period, period) &&
      !exportOperation.isRunning,
    generatePdf: () =>
      exportMonth({
        reportIds: selectedIds,
        templateId,
        maxBytes: maxPdfBytes,
        profile: usesCurrentProfile ? profile : undefined,
      }),
  };
}
