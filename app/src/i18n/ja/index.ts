import { account } from './account';
import { activity } from './activity';
import { agreements } from './agreements';
import { auth } from './auth';
import { chores } from './chores';
import { common } from './common';
import { entries } from './entries';
import { errors } from './errors';
import { formats } from './formats';
import { forms } from './forms';
import { graphs } from './graphs';
import { history } from './history';
import { home } from './home';
import { pairing } from './pairing';
import { settings } from './settings';
import { settle } from './settle';
import { sync } from './sync';

export const ja = {
  account,
  activity,
  agreements,
  auth,
  chores,
  common,
  entries,
  errors,
  formats,
  forms,
  graphs,
  history,
  home,
  pairing,
  settings,
  settle,
  sync,
};
