import circuits from './circuits.json';
import clock from './clock.json';
import common from './common.json';
import dashboard from './dashboard.json';
import equipment from './equipment.json';
import errors from './errors.json';
import history from './history.json';
import lights from './lights.json';
import reminders from './reminders.json';
import schedules from './schedules.json';
import settings from './settings.json';
import setup from './setup.json';
import spa from './spa.json';
import spaPlan from './spaPlan.json';
import spaReady from './spaReady.json';
import timing from './timing.json';
import warmUp from './warmUp.json';
import watchAccess from './watchAccess.json';
import writes from './writes.json';

export const fr = {
  circuits,
  clock,
  common,
  dashboard,
  equipment,
  errors,
  history,
  lights,
  reminders,
  schedules,
  settings,
  setup,
  spa,
  spaPlan,
  spaReady,
  timing,
  warmUp,
  watchAccess,
  writes,
};
