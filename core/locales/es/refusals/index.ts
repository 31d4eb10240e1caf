import * as access from './access';
import * as attendance from './attendance';
import * as chat from './chat';
import * as documents from './documents';
import * as general from './general';
import * as offers from './offers';
import * as pay from './pay';
import * as people from './people';
import * as scheduling from './scheduling';

export const refusals = {
  ...general.refusals,
  ...access.refusals,
  ...attendance.refusals,
  ...chat.refusals,
  ...documents.refusals,
  ...offers.refusals,
  ...pay.refusals,
  ...people.refusals,
  ...scheduling.refusals,
};

export const problems = {
  ...general.problems,
  ...access.problems,
  ...attendance.problems,
  ...chat.problems,
  ...documents.problems,
  ...offers.problems,
  ...pay.problems,
  ...people.problems,
  ...scheduling.problems,
};
