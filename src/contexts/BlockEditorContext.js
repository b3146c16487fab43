import { createContext } from 'react';

/** Holds the result of `useBlockEditor`, so that a keystroke renders the fields but not the screen. */
export const BlockEditorContext = createContext(null);
