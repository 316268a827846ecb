import {isShiftExpired} from '@kiosk/transitions';
import {listRows} from '../database';
import {findPreviousPunch, isAccepted, listPunches} from '../punchHistory';
import {buildPage} from '../queries';
import {listDevices} from './devices';
import {getLocalDateTime, listShifts} from './shifts';

const ROW_LIMIT = 6;

function isMissingClockOut({database, organization}, associate) {
  return isShiftExpired(
    associate,
    database.getTime(),
    organization.settings.maxShiftHours,
  );
}

/** Returns the shifts in progress whose associate is not clocked in and has not punched in them. */
function listLateShifts(context) {
  const {database, organization} = context;
  const localNow = getLocalDateTime(organization, database.getTime());
  return listShifts(context).filter(
    ({associate, localStart, localEnd}) =>
      localStart <= localNow &&
      localNow < localEnd &&
      associate.active &&
      (associate.status === 'off' || isMissingClockOut(context, associate)) &&
      getLocalDateTime(organization, associate.lastPunchTime ?? 0) < localStart,
  );
}

function getDashboard(context) {
  const associates = listRows(context.organization, 'associates');
  const punches = listPunches(context.organization);
  const devices = listDevices(context).filter(
    ({status}) => status === 'active',
  );
  const lateShifts = listLateShifts(context);
  const unreviewedPunches = punches.filter(punch => punch.needsReview);
  const offlineDevices = devices.filter(device => !device.isOnline);
  const missingClockOuts = associates.filter(associate =>
    isMissingClockOut(context, associate),
  );
  const countAssociates = status =>
    associates.filter(
      associate => associate.active && associate.status === status,
    ).length;
  return {
    counts: {
      workingCount: countAssociates('working'),
      breakCount: countAssociates('break'),
      lateCount: lateShifts.length,
      needsReviewCount: unreviewedPunches.length,
      missingClockOutCount: missingClockOuts.length,
      offlineDeviceCount: offlineDevices.length,
    },
    setup: {
      hasAssociate: associates.length > 0,
      hasDevice: devices.length > 0,
      hasPunch: punches.length > 0,
    },
    lateShifts: lateShifts.slice(0, ROW_LIMIT),
    missingClockOuts: missingClockOuts.slice(0, ROW_LIMIT),
    offlineDevices: offlineDevices.slice(0, ROW_LIMIT),
    latestPunches: punches.filter(isAccepted).slice(0, ROW_LIMIT),
    unreviewedPunches: unreviewedPunches.slice(0, ROW_LIMIT).map(punch => ({
      punch,
      previousPunchTime: findPreviousPunch(punch)?.punchTime,
    })),
  };
}

export const dashboardHandlers = {
  'GET /dashboard': getDashboard,
  'GET /dashboard/late-shifts': context =>
    buildPage(listLateShifts(context), context.query),
};
