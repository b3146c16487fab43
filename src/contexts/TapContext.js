import { createContext } from 'react';

/** Holds `acceptTap({ pageX, pageY })` of DoubleTapGuard. */
export const TapContext = createContext(() => true);
