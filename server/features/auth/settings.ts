import type { Environment } from '../../platform/environment';

export interface SignInSettings {
  providers: never[];
}

export const readSignInSettings = (_environment: Environment): SignInSettings => ({
  providers: [],
});
