import { notices } from '@salver/core/locales/es/notices';
import { problems, refusals } from '@salver/core/locales/es/refusals/index';
import { spokenLanguages } from '@salver/core/locales/es/spokenLanguages';
import { access } from './access';
import { agency } from './agency';
import { attendance } from './attendance';
import { audit } from './audit';
import { calendar } from './calendar';
import { chat } from './chat';
import { common } from './common';
import { dashboard } from './dashboard';
import { events } from './events';
import { history } from './history';
import { live } from './live';
import { notifications } from './notifications';
import { payroll } from './payroll';
import { people } from './people';
import { places } from './places';
import { planner } from './planner';
import { privacy } from './privacy';
import { reports } from './reports';
import { shell } from './shell';
import { shifts } from './shifts';
import { staffImport } from './staffImport';
import { systemStatus } from './systemStatus';
import { timesheets } from './timesheets';

export const catalogue = {
  access,
  agency,
  attendance,
  audit,
  calendar,
  chat,
  common,
  dashboard,
  events,
  history,
  live,
  notifications,
  payroll,
  people,
  places,
  planner,
  privacy,
  reports,
  shell,
  shifts,
  staffImport,
  systemStatus,
  timesheets,
  notices,
  problems,
  refusals,
  spokenLanguages,
};
