import { useClockValue } from './useClockValue';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';

export function useIsAdFree() {
  const { adService } = useServices();
  const { settings } = useSettings();
  return useClockValue(() => adService.isAdFree(settings));
}
