import { useEffect } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { logWarning } from '../../utils/logging';

export function useKeepAwake(isEnabled) {
  const { device } = useServices().adapters;
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const setKeepAwake = (value) => {
      device
        .setKeepAwake(value)
        .catch((error) => logWarning(`setKeepAwake(${value}) failed`, error));
    };
    setKeepAwake(true);
    return () => setKeepAwake(false);
  }, [device, isEnabled]);
}
