import type { ScreenName } from '@salver/core/screens';
import type { ComponentType, ReactNode } from 'react';
import * as access from '../access/screens';
import * as attendance from '../attendance/screens';
import * as calendar from '../calendar/screens';
import * as chat from '../chat/screens';
import * as dashboard from '../dashboard/screens';
import * as events from '../events/screens';
import * as history from '../history/screens';
import * as live from '../live/screens';
import * as more from '../more/screens';
import * as notifications from '../notifications/screens';
import * as payroll from '../payroll/screens';
import * as people from '../people/screens';
import * as planner from '../planner/screens';
import * as privacy from '../privacy/screens';
import * as reports from '../reports/screens';
import * as shifts from '../shifts/screens';
import * as status from '../status/screens';
import * as timesheets from '../timesheets/screens';
import { createLazyScreen } from './lazyScreen';
import type { ScreenDefinition, Screens } from './ScreenDefinition';

interface Area {
  screens: Screens;
  /** Mounted around the whole navigator while the account has a membership. */
  Provider?: ComponentType<{ children: ReactNode }>;
}

/** An area's provider is inside those of the areas before it. */
const AREAS: readonly Area[] = [
  access,
  attendance,
  notifications,
  chat,
  calendar,
  dashboard,
  events,
  history,
  live,
  more,
  payroll,
  people,
  planner,
  privacy,
  reports,
  shifts,
  status,
  timesheets,
];

export const areaProviders = AREAS.flatMap(({ Provider }) => (Provider ? [Provider] : []));

export interface RegisteredScreen extends ScreenDefinition {
  name: ScreenName;
  Component: ComponentType;
  useBadge(): number;
}

export const registry: readonly RegisteredScreen[] = AREAS.flatMap(({ screens }) =>
  Object.entries(screens).map(([name, definition]) => ({
    useBadge: () => 0,
    ...definition,
    name: name as ScreenName,
    Component: createLazyScreen(definition.load),
  })),
);
