import type { Membership } from '@salver/core/api/routes/me';
import { can } from '@salver/core/rules/permissions';
import type { ScreenName } from '@salver/core/screens';
import { requiredContext } from '@/contexts/requiredContext';
import { TABS, WORK } from './menus';
import type { RegisteredScreen } from './registry';

/** The screens that this person can reach now. */
export interface SiteMap {
  /** The screen that must be passed before the tabs. */
  gate?: 'SignIn' | 'Start' | 'Onboarding';
  open: readonly RegisteredScreen[];
  tabs: readonly RegisteredScreen[];
  /** What the sidebar lists beside the tabs. */
  shortcuts: readonly RegisteredScreen[];
}

export const [SiteMapContext, useSiteMap] = requiredContext<SiteMap>('SiteMapContext');

export const holds = (screens: readonly RegisteredScreen[], wanted: string): boolean =>
  screens.some(({ name }) => name === wanted);

/** Those of the screens that are named, in the order of the names. */
export const pick = (
  screens: readonly RegisteredScreen[],
  names: readonly ScreenName[],
): RegisteredScreen[] => names.flatMap((wanted) => screens.filter(({ name }) => name === wanted));

function gateOf(signedIn: boolean, membership: Membership | null): SiteMap['gate'] {
  if (!signedIn) return 'SignIn';
  if (!membership) return 'Start';
  return can(membership.member, 'work') && !membership.member.onboarded ? 'Onboarding' : undefined;
}

export function siteMapOf(
  screens: readonly RegisteredScreen[],
  signedIn: boolean,
  membership: Membership | null,
): SiteMap {
  const gate = gateOf(signedIn, membership);
  const open = screens.filter(({ name, access }) => {
    if (name === 'SignIn' || name === 'Onboarding') return name === gate;
    if (access === 'public') return true;
    if (access === 'account') return signedIn;
    if (gate || !membership) return false;
    return typeof access === 'function' ? access(membership) : can(membership.member, access);
  });
  if (gate || !membership) return { gate, open, tabs: [], shortcuts: [] };
  const { active, role } = membership.member;
  const tabs = pick(open, TABS[active ? role : 'deactivated']);
  return { open, tabs, shortcuts: pick(open, WORK).filter(({ name }) => !holds(tabs, name)) };
}
