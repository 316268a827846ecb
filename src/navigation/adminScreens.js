import {ROUTES} from '@constants/routes';
import associates from '@screens/admin/associates/screens';
import dashboard from '@screens/admin/dashboard/screens';
import devices from '@screens/admin/devices/screens';
import jobs from '@screens/admin/jobs/screens';
import {MoreScreen} from '@screens/admin/MoreScreen';
import punches from '@screens/admin/punches/screens';
import questions from '@screens/admin/questions/screens';
import schedules from '@screens/admin/schedules/screens';
import settings from '@screens/admin/settings/screens';
import timecards from '@screens/admin/timecards/screens';

/** Screen components by route name. */
export const ADMIN_SCREENS = {
  ...dashboard,
  ...associates,
  ...schedules,
  ...punches,
  ...timecards,
  ...jobs,
  ...questions,
  ...devices,
  ...settings,
  [ROUTES.more]: MoreScreen,
};
