import { createContext } from 'react';

/** False inside a screen that another one covers. Its reads then wait to reload. */
export const InViewContext = createContext(true);
