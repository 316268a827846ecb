import moment from 'moment-timezone';
import {TIME_ZONE} from './api';

/** Returns an instant in last week's pay period. dayIndex 0 is its Sunday. */
export function getLastWeekTime(dayIndex, localTime = '00:00') {
  const date = moment
    .tz(TIME_ZONE)
    .day(dayIndex - 7)
    .format('YYYY-MM-DD');
  return moment.tz(`${date}T${localTime}`, TIME_ZONE).valueOf();
}

/** Sends [type, localTime, fields] entries on one day of last week. */
export async function sendDay(device, associate, dayIndex, entries) {
  for (const [type, localTime, fields] of entries) {
    await device.sendPunch(
      associate,
      type,
      getLastWeekTime(dayIndex, localTime),
      fields,
    );
  }
}

/** Gives Maya Santos 42:30 hours last week, and Jon Weber a missing clock-out on Monday. */
export async function seedLastWeek(organization) {
  const device = await organization.registerDevice();
  const maya = await organization.createAssociate();
  const jon = await organization.createAssociate({
    displayName: 'Jon Weber',
    badgeId: '1001',
  });
  for (const dayIndex of [1, 2, 3, 4, 5]) {
    await sendDay(device, maya, dayIndex, [
      ['in', '08:00'],
      ['out', '16:30'],
    ]);
  }
  await sendDay(device, jon, 1, [['in', '09:00']]);
  return {device, maya, jon};
}

export async function openLastWeek(app, organization) {
  await app.signIn(organization);
  await app.openTab('Timecards');
  await app.page
    .getByText(/^.+ – .+$/)
    .filter({visible: true})
    .first()
    .waitFor();
  await app.getButton(app.t('timecards.previousPeriod')).click();
}

export function getTimecardRow(app, displayName) {
  return app.page.getByRole('button', {name: displayName});
}
