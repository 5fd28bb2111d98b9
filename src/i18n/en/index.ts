import { common } from './common';
import { errors } from './errors';
import { health } from './health';
import { history } from './history';
import { home } from './home';
import { matchup } from './matchup';
import { membership } from './membership';
import { profile } from './profile';
import { reminders } from './reminders';
import { runs } from './runs';
import { scoring } from './scoring';
import { sync } from './sync';
import { welcome } from './welcome';
import { you } from './you';

export const en = {
  common,
  errors,
  health,
  history,
  home,
  matchup,
  membership,
  profile,
  reminders,
  runs,
  scoring,
  sync,
  welcome,
  you,
};
