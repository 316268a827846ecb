import moment from 'moment-timezone';
import {TIME_ZONE} from '../support/api';
import {createKioskDriver} from '../support/createKioskDriver';
import {test as baseTest} from './fixtures';

const HOUR_MS = 3_600_000;
export const BADGE_ID = '004217';
const JOB_NAMES = [
  'Receiving',
  'Picking',
  'Packing',
  'Shipping',
  'Forklift',
  'Inventory count',
  'Cold storage',
  'Quality check',
  'Returns',
  'Training',
];

export const test = baseTest.extend({
  /** An associate with two weeks of shifts, one of which began 8 hours ago. */
  workplace: async ({organization, locale}, provide) => {
    const {api} = organization;
    await api.patch('/settings', {
      defaultLanguage: locale.slice(0, 2),
      minBreakMinutes: 30,
      idleTimeoutSec: 300,
    });
    const [site] = (await api.get('/sites')).items;
    await api.patch(`/sites/${site.id}`, {name: 'Riverside Warehouse'});
    const jobs = [];
    for (const [index, name] of JOB_NAMES.entries()) {
      const type = index < 8 ? 'job' : 'costCenter';
      jobs.push(
        await api.post('/jobs', {name, type, code: `W${110 + index * 10}`}),
      );
    }
    const associate = await organization.createAssociate({
      email: 'maya@example.com',
    });
    const start = moment.tz(TIME_ZONE).subtract(8, 'hours').startOf('hour');
    for (const day of [0, 2, 3, 4, 7, 8, 9, 10, 11]) {
      const currentTimes = [start, start.clone().add(510, 'minutes')].map(
        time => time.format('HH:mm'),
      );
      const futureTimes = day > 8 ? ['22:00', '06:30'] : ['08:00', '16:30'];
      const [startTime, endTime] = day === 0 ? currentTimes : futureTimes;
      await api.post('/shifts', {
        associateId: associate.id,
        date: start.clone().add(day, 'days').format('YYYY-MM-DD'),
        start: startTime,
        end: endTime,
        jobId: jobs[day % 3].id,
      });
    }
    const tablet = await organization.registerDevice();
    const sendPunch = (type, hourCount) =>
      tablet.sendPunch(associate, type, Date.now() - hourCount * HOUR_MS);
    await provide({...organization, associate, sendPunch});
  },

  /** With page.clock, a test can skip ahead to a timed state. */
  kiosk: async ({app, page}, provide) => {
    await page.clock.install();
    await provide(createKioskDriver(app));
  },
});

export async function openActionScreen({kiosk, workplace}, query) {
  await kiosk.registerTablet(workplace, query);
  await kiosk.swipeBadge(BADGE_ID);
  await kiosk.page
    .getByText(/\d h \d\d min/)
    .first()
    .waitFor();
}

/** Lengthens the page's timers of delayMs, so that a timed screen stays for its capture. */
export function suspendTimers(page, delayMs) {
  return page.evaluate(suspendedDelay => {
    const {setTimeout} = window;
    window.setTimeout = (callback, delay, ...rest) =>
      setTimeout(callback, delay === suspendedDelay ? 600_000 : delay, ...rest);
  }, delayMs);
}
