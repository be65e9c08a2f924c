import circuits from './circuits.json';
import clock from './clock.json';
import common from './common.json';
import dashboard from './dashboard.json';
import errors from './errors.json';
import reminders from './reminders.json';
import schedules from './schedules.json';
import settings from './settings.json';
import setup from './setup.json';
import watchAccess from './watchAccess.json';

export const en = {
  circuits,
  clock,
  common,
  dashboard,
  errors,
  reminders,
  schedules,
  settings,
  setup,
  watchAccess,
};
