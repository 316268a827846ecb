import {addDays} from '@utils/formatters';
import {version} from '../../package.json';
import demoLogin from '../demoLogin.json';
import {listRows} from './database';
import {buildPunch, storePunch} from './punchHistory';
import {getFormatters} from './queries';
import {createAdmin} from './routes/accounts';
import {registerDevice} from './routes/devices';

const HOUR_MS = 60 * 60_000;
const FIRST_DAY_OFFSET = -3;
const LAST_DAY_OFFSET = 13;
const JOBS = [
  {code: 'RCV', name: 'Receiving', type: 'job'},
  {code: 'PCK', name: 'Picking', type: 'job'},
  {code: 'SHP', name: 'Shipping', type: 'job'},
  {code: 'CC-520', name: 'Training', type: 'costCenter'},
];
const QUESTION = {
  text: 'Were you injured at work today?',
  type: 'yesno',
  options: [],
  flaggedAnswers: ['yes'],
  appliesTo: ['out'],
  required: true,
  order: 0,
  active: true,
};
// Shifts start relative to the current hour, so that Today is populated at any time.
const PEOPLE = [
  {displayName: 'Maya Santos', startOffsetHours: 0, isLate: true},
  {displayName: 'Jon Weber', startOffsetHours: -2},
  {displayName: 'Amal Haddad', startOffsetHours: -2},
  {displayName: 'Pia Conti', startOffsetHours: -6, hasShortBreak: true},
  {displayName: 'Lena Okafor', startOffsetHours: -6},
  {displayName: 'José Muñoz', startOffsetHours: 2},
];

function seedPunches(context, shift, startTime, {hasShortBreak}) {
  const hoursByType = {
    in: 0,
    breakStart: 4,
    breakEnd: hasShortBreak ? 4.25 : 4.5,
    out: 8,
  };
  for (const [type, hours] of Object.entries(hoursByType)) {
    const time = startTime + hours * HOUR_MS;
    if (time <= context.database.getTime()) {
      const instant = new Date(time).toISOString();
      const punch = buildPunch(context, {
        associateId: shift.associateId,
        jobId: type === 'in' ? shift.jobId : null,
        deviceId: context.deviceId,
        type,
        method: 'hid',
        punchTime: instant,
        deviceTime: instant,
        serverTime: instant,
      });
      storePunch(context, punch);
    }
  }
}

function seedAssociate(context, person, index) {
  const {database, organization} = context;
  const {getLocalDate, getLocalTime, getInstant} = getFormatters(organization);
  const associate = database.createAssociate(organization, {
    displayName: person.displayName,
    badgeId: `00${4201 + index}`,
    email: `associate${index + 1}@riverside.example`,
    payrollId: `E${1001 + index}`,
  });
  const startTime =
    (Math.floor(database.getTime() / HOUR_MS) + person.startOffsetHours) *
    HOUR_MS;
  for (let offset = FIRST_DAY_OFFSET; offset <= LAST_DAY_OFFSET; offset++) {
    const isDayOff = [3, 4].includes((offset + 7) % 7);
    if (!isDayOff) {
      const shift = database.insertRow(organization, 'shifts', {
        associateId: associate.id,
        jobId: listRows(organization, 'jobs')[index % 3].id,
        date: addDays(getLocalDate(startTime), offset),
        start: getLocalTime(startTime),
        end: getLocalTime(startTime + 8 * HOUR_MS),
      });
      if (offset < 0 || !person.isLate) {
        seedPunches(
          context,
          shift,
          Date.parse(getInstant(shift.date, shift.start)),
          person,
        );
      }
    }
  }
}

/** Creates and returns a small organization with the login of demoLogin.json. */
export function seedWorkplace(database, timeZone) {
  const organization = database.createOrganization({
    timeZone,
    minBreakMinutes: 30,
  });
  listRows(organization, 'sites')[0].name = 'Riverside Warehouse';
  createAdmin({...demoLogin, role: 'owner'}, {database, organization});
  JOBS.forEach(job =>
    database.insertRow(organization, 'jobs', {...job, active: true}),
  );
  database.insertRow(organization, 'questions', QUESTION);
  const {code} = database.createPendingDevice(organization);
  const {deviceId} = registerDevice({
    database,
    body: {code, label: 'Front entrance', appVersion: version},
  });
  PEOPLE.forEach((person, index) =>
    seedAssociate({database, organization, deviceId}, person, index),
  );
  database.createPendingDevice(organization);
  return organization;
}
