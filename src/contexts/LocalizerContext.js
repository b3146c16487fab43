import { createContext, useContext } from 'react';

export const LocalizerContext = createContext(null);

/** Returns the result of `createLocalizer` for the current language. */
export function useLocalizer() {
  return useContext(LocalizerContext);
}
