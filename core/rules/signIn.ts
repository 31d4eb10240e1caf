import { screenUrl } from '../screens';

export const PROVIDER_KINDS = ['google', 'microsoft', 'apple', 'openid'] as const;
export type ProviderKind = (typeof PROVIDER_KINDS)[number];

export const MAILED_CODE_LENGTH = 6;
export const MAILED_CODE_MINUTES = 10;

/** The scheme of the phone app's links. */
export const APP_SCHEME = 'salver';
/** Where a sign-in returns to, after the web app's origin or the phone app's scheme. */
export const RETURN_PATH = screenUrl('SignIn').slice(1);
