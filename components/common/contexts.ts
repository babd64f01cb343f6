import { createContext } from 'react';

/** True inside a card or a sheet, where a control needs a tinted fill to stand out. */
export const IsOnSurfaceContext = createContext(false);

/** True inside a sheet, where a text input must report its focus to the sheet. */
export const IsInSheetContext = createContext(false);
