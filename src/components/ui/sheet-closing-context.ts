import { createContext } from 'react';

/** True for the content of a sheet during its closing animation. */
export const IsSheetClosingContext = createContext(false);
