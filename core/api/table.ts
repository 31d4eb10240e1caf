import type { z } from 'zod';
import { agencyRoutes } from './routes/agencies';
import { attendanceRoutes } from './routes/attendance';
import { auditRoutes } from './routes/audit';
import { authRoutes } from './routes/auth';
import { calendarRoutes } from './routes/calendar';
import { chatRoutes } from './routes/chat';
import { dashboardRoutes } from './routes/dashboard';
import { documentRoutes } from './routes/documents';
import { eventRoutes } from './routes/events';
import { feedRoutes } from './routes/feed';
import { fileRoutes } from './routes/files';
import { historyRoutes } from './routes/history';
import { inviteRoutes } from './routes/invites';
import { jobTitleRoutes } from './routes/jobTitles';
import { liveRoutes } from './routes/live';
import { meRoutes } from './routes/me';
import { noticeRoutes } from './routes/notices';
import { offerRoutes } from './routes/offers';
import { payrollRoutes } from './routes/payroll';
import { peopleRoutes } from './routes/people';
import { placeRoutes } from './routes/places';
import { plannerRoutes } from './routes/planner';
import { privacyRoutes } from './routes/privacy';
import { reportRoutes } from './routes/reports';
import { skillRoutes } from './routes/skills';
import { staffImportRoutes } from './routes/staffImport';
import { statusRoutes } from './routes/status';
import { timesheetRoutes } from './routes/timesheets';
import { venueRoutes } from './routes/venues';

/** Every route. Validation, access checks, the app's types and the OpenAPI document come from it. */
export const routes = {
  ...agencyRoutes,
  ...attendanceRoutes,
  ...auditRoutes,
  ...authRoutes,
  ...calendarRoutes,
  ...chatRoutes,
  ...dashboardRoutes,
  ...documentRoutes,
  ...eventRoutes,
  ...feedRoutes,
  ...fileRoutes,
  ...historyRoutes,
  ...inviteRoutes,
  ...jobTitleRoutes,
  ...liveRoutes,
  ...meRoutes,
  ...noticeRoutes,
  ...offerRoutes,
  ...payrollRoutes,
  ...peopleRoutes,
  ...placeRoutes,
  ...plannerRoutes,
  ...privacyRoutes,
  ...reportRoutes,
  ...skillRoutes,
  ...staffImportRoutes,
  ...statusRoutes,
  ...timesheetRoutes,
  ...venueRoutes,
};

type Routes = typeof routes;
export type RouteKey = keyof Routes;
export type ReadKey = Extract<RouteKey, `GET ${string}`>;

/** What a caller hands to a route: whichever of `params`, `query` and `body` it declares. */
export type RequestOf<Key extends RouteKey> = {
  [Part in keyof Routes[Key] & ('params' | 'query' | 'body')]: z.input<Routes[Key][Part]>;
};

/** The request as an argument list, in which a route that takes nothing may leave it out. */
export type RequestArgs<Key extends RouteKey, Options> = keyof RequestOf<Key> extends never
  ? [request?: RequestOf<Key>, options?: Options]
  : [request: RequestOf<Key>, options?: Options];

export type BodyOf<Key extends RouteKey> =
  RequestOf<Key> extends { body: infer Body } ? Body : never;
export type ResponseOf<Key extends RouteKey> = z.output<Routes[Key]['response']>;
