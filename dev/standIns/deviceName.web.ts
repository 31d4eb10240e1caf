import { DEFAULT_DEVICE } from '../devState';

/** Returns the `name` of the dev page's iframe, which persists across the sign-in redirects. */
export const getDeviceName = (): string => window.name || DEFAULT_DEVICE;
