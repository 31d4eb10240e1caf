import { createContext } from 'react';

/** How many items wait in the offline queue, for the banner on every screen. */
export const UnsentCountContext = createContext(0);
