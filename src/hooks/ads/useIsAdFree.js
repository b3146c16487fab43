import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useClockValue } from '../common/useClockValue';

export function useIsAdFree() {
  const { adService } = useServices();
  const { settings } = useSettings();
  return useClockValue(() => adService.isAdFree(settings));
}
