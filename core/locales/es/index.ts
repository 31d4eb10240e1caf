import { documents } from './documents';
import { mail } from './mail';
import { notices } from './notices';
import { personalData } from './personalData';
import { spokenLanguages } from './spokenLanguages';
import { problems, refusals } from './refusals';

export const es = {
  documents,
  mail,
  notices,
  personalData,
  spokenLanguages,
  problems,
  refusals,
};
