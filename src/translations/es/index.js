import {mergeTranslations} from '../mergeTranslations';
import accounts from './accounts.json';
import associates from './associates.json';
import common from './common.json';
import dashboard from './dashboard.json';
import devices from './devices.json';
import importing from './importing.json';
import jobs from './jobs.json';
import kiosk from './kiosk.json';
import punches from './punches.json';
import questions from './questions.json';
import schedules from './schedules.json';
import settings from './settings.json';
import setup from './setup.json';
import timecards from './timecards.json';

export default mergeTranslations([
  accounts,
  associates,
  common,
  dashboard,
  devices,
  importing,
  jobs,
  kiosk,
  punches,
  questions,
  schedules,
  settings,
  setup,
  timecards,
]);
