import type { Membership } from '@salver/core/api/routes/me';
import type { Permission } from '@salver/core/rules/permissions';
import type { SCREEN_PATHS, ScreenName } from '@salver/core/screens';
import type { ComponentType } from 'react';
import type { IconName, Tone } from '@/components/ui';
import type { TextKey } from '@/hooks/useText';

export interface ScreenDefinition {
  /** `() => import('./TeamScreen')`, whose default export is the screen. */
  load(): Promise<{ default: ComponentType }>;
  title: TextKey;
  /** `public` is open to all, and `account` to anyone signed in, with or without an agency. */
  access: 'public' | 'account' | Permission | ((membership: Membership) => boolean);
  /** The rest is for a screen that tabs or menus list. */
  icon?: IconName;
  tone?: Tone;
  hint?: TextKey;
  /** The number on its tab or row. */
  useBadge?(): number;
}

export type Screens = Partial<Record<ScreenName, ScreenDefinition>>;

type PathParam<Path> = Path extends `${infer Head}/${infer Tail}`
  ? PathParam<Head> | PathParam<Tail>
  : Path extends `:${infer Name}`
    ? Name
    : never;

export type Query = Record<string, string | undefined>;

/** The values in a screen's path, and any others, which go in its query. */
export type ParamsOf<Name extends ScreenName> = Record<
  PathParam<(typeof SCREEN_PATHS)[Name]>,
  string
> &
  Query;

export type ParamArgs<Name extends ScreenName> = Name extends unknown
  ? [PathParam<(typeof SCREEN_PATHS)[Name]>] extends [never]
    ? [params?: Query]
    : [params: ParamsOf<Name>]
  : never;
