import type { Feature } from '../platform/feature';
import { agencies } from './agencies';
import { attendance } from './attendance';
import { audit } from './audit';
import { auth } from './auth';
import { backups } from './backups';
import { calendar } from './calendar';
import { chat } from './chat';
import { dashboard } from './dashboard';
import { documents } from './documents';
import { events } from './events';
import { feed } from './feed';
import { files } from './files';
import { history } from './history';
import { invites } from './invites';
import { jobTitles } from './jobTitles';
import { live } from './live';
import { me } from './me';
import { notices } from './notices';
import { offers } from './offers';
import { payroll } from './payroll';
import { people } from './people';
import { places } from './places';
import { planner } from './planner';
import { privacy } from './privacy';
import { reports } from './reports';
import { skills } from './skills';
import { staffImport } from './staffImport';
import { status } from './status';
import { timesheets } from './timesheets';
import { venues } from './venues';

export const features: Feature[] = [
  agencies,
  attendance,
  audit,
  auth,
  backups,
  calendar,
  chat,
  dashboard,
  documents,
  events,
  feed,
  files,
  history,
  invites,
  jobTitles,
  live,
  me,
  notices,
  offers,
  payroll,
  people,
  places,
  planner,
  privacy,
  reports,
  skills,
  staffImport,
  status,
  timesheets,
  venues,
];
