import { assets } from './assets';
import { audit } from './audit';
import { auth } from './auth';
import { checks } from './checks';
import { closedPeriods } from './closedPeriods';
import { comments } from './comments';
import { common } from './common';
import { dashboard } from './dashboard';
import { documents } from './documents';
import { incidents } from './incidents';
import { jobs } from './jobs';
import { library } from './library';
import { moduleNames } from './moduleNames';
import { modules } from './modules';
import { more } from './more';
import { notifications } from './notifications';
import { parks } from './parks';
import { photos } from './photos';
import { records } from './records';
import { reports } from './reports';
import { risk } from './risk';
import { settings } from './settings';
import { support } from './support';
import { sync } from './sync';
import { tasks } from './tasks';
import { team } from './team';
import { templates } from './templates';
import { training } from './training';

export const translation = {
  assets,
  audit,
  auth,
  checks,
  closedPeriods,
  comments,
  common,
  dashboard,
  documents,
  incidents,
  jobs,
  library,
  moduleNames,
  modules,
  more,
  notifications,
  parks,
  photos,
  records,
  reports,
  risk,
  settings,
  support,
  sync,
  tasks,
  team,
  templates,
  training,
};
