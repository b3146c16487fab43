import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { prefetchReport } from './useReportQuery';
import { useServices } from '../../contexts/ServicesContext';

/** Returns `openReport(date)`. A day without a report opens empty, and nothing is stored. */
export function useOpenReport() {
  const navigation = useNavigation();
  const services = useServices();
  return useCallback(
    async (date) => {
      await prefetchReport(services, date);
      const { routes } = (navigation.getParent() ?? navigation).getState();
      if (!routes.some(({ name, params }) => name === 'ReportEditor' && params.date === date)) {
        navigation.push('ReportEditor', { date });
      }
    },
    [navigation, services],
  );
}
