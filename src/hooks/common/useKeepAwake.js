import { useEffect } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { logWarning } from '../../utils/logging';

let holderCount = 0;

function changeHolderCount(device, difference) {
  const wasEnabled = holderCount > 0;
  holderCount += difference;
  const isEnabled = holderCount > 0;
  if (isEnabled !== wasEnabled) {
    device
      .setKeepAwake(isEnabled)
      .catch((error) => logWarning(`setKeepAwake(${isEnabled}) failed`, error));
  }
}

/** Keeps the display on while any mounted caller has `isEnabled` set. */
export function useKeepAwake(isEnabled) {
  const { device } = useServices().adapters;
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    changeHolderCount(device, 1);
    return () => changeHolderCount(device, -1);
  }, [device, isEnabled]);
}
