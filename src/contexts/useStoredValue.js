import { useEffect, useState } from 'react';

import { useServices } from './ServicesContext';
import { logWarning } from '../utils/logging';
import { shareStructure } from '../utils/structuralSharing';

/** Holds the result of `loadValue`, which is called again after each write to `tableName`. */
export function useStoredValue(initialValue, tableName, loadValue) {
  const { changeService } = useServices();
  const [value, setValue] = useState(initialValue);

  useEffect(
    () =>
      changeService.addChangeListener((tableNames) => {
        if (tableNames.includes(tableName)) {
          loadValue().then(
            (nextValue) => setValue((currentValue) => shareStructure(currentValue, nextValue)),
            (error) => logWarning(`Reloading ${tableName} failed`, error),
          );
        }
      }),
    [changeService, tableName, loadValue],
  );

  return value;
}
