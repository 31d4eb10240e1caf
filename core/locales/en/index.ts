import { documents } from './documents';
import { mail } from './mail';
import { notices } from './notices';
import { payrollWorkbook } from './payrollWorkbook';
import { personalData } from './personalData';
import { spokenLanguages } from './spokenLanguages';
import { problems, refusals } from './refusals';

export const en = {
  documents,
  mail,
  notices,
  payrollWorkbook,
  personalData,
  spokenLanguages,
  problems,
  refusals,
};
