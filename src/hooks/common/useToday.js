import { useClockValue } from './useClockValue';
import { useServices } from '../../contexts/ServicesContext';

export function useToday() {
  return useClockValue(useServices().reportService.getToday);
}
