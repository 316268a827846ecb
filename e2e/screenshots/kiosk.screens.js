import moment from 'moment-timezone';
import {TIME_ZONE} from '../support/api';
import {createKioskDriver} from '../support/createKioskDriver';
import {stallRequests, test as baseTest} from './fixtures';

const HOUR_MS = 3_600_000;
const BADGE_ID = '004217';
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

const test = baseTest.extend({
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

async function openActionScreen({kiosk, workplace}, query) {
  await kiosk.registerTablet(workplace, query);
  await kiosk.swipeBadge(BADGE_ID);
  await kiosk.page
    .getByText(/\d h \d\d min/)
    .first()
    .waitFor();
}

test('idle', async ({kiosk, workplace, page, t, captureScreen}) => {
  await kiosk.registerTablet(workplace);
  await kiosk.pressKeys('0042');
  await captureScreen('kiosk-idle');
  await kiosk.pressKeys(['ABC']);
  await captureScreen('kiosk-idle-letters');
  await kiosk.pressKeys(['123']);
  await kiosk.setOffline(true);
  await kiosk.completePunch(BADGE_ID, 'in');
  await kiosk.swipeBadge('9990');
  await kiosk.getText(t('kiosk.notices.unknownBadge')).waitFor();
  await captureScreen('kiosk-idle-offline-unknown-badge');
  for (const badgeId of ['1', '2', '3', '4']) {
    await kiosk.typeBadge(badgeId);
  }
  await page.clock.runFor(6000);
  await captureScreen('kiosk-lockout');
});

test('idle without a keypad', async ({kiosk, workplace, captureScreen}) => {
  await workplace.api.patch('/settings', {allowBadge: false});
  await kiosk.registerTablet(workplace);
  await captureScreen('kiosk-idle-card-only');
});

test('startup', async ({kiosk, workplace, page, t, captureScreen}) => {
  await stallRequests(page, '/roster');
  await kiosk.openPreview();
  const {code} = await workplace.createRegistrationCode();
  await kiosk.getInput(t('setup.register.code')).fill(code);
  await kiosk.getButton(t('setup.register.submit')).click();
  await kiosk.getText(t('kiosk.startup.loading')).waitFor();
  await captureScreen('kiosk-startup');
  await page.clock.runFor(10_000);
  await captureScreen('kiosk-startup-offline');
});

for (const camera of ['granted', 'denied']) {
  test(`QR scan ${camera}`, async ({kiosk, workplace, t, captureScreen}) => {
    await kiosk.registerTablet(workplace, `?camera=${camera}`);
    await kiosk.getButton(t('kiosk.idle.scanQr')).click();
    await captureScreen(`kiosk-qr-scan-${camera}`);
  });
}

test('off', async ({kiosk, workplace, page, t, captureScreen}) => {
  await openActionScreen({kiosk, workplace});
  await captureScreen('kiosk-action-off');
  await kiosk.getButton(t('kiosk.missed.title')).click();
  await kiosk.pressKeys(['8', '0', '5']);
  await captureScreen('kiosk-missed-punch');
  await page.clock.runFor(291_000);
  await captureScreen('kiosk-countdown');
});

test('working', async ({kiosk, workplace, page, t, captureScreen}) => {
  await workplace.sendPunch('in', 8.1);
  await openActionScreen({kiosk, workplace});
  await captureScreen('kiosk-action-working');
  await kiosk.getButton(t('punchTypes.transfer')).click();
  await kiosk.getByRole('radio', 'Packing').click();
  await captureScreen('kiosk-transfer');
  await page.getByRole('searchbox').click();
  await kiosk.pressKeys('P');
  await captureScreen('kiosk-transfer-search');
});

test('on break', async ({kiosk, workplace, t, captureScreen}) => {
  await workplace.sendPunch('in', 4);
  await workplace.sendPunch('breakStart', 0.2);
  await openActionScreen({kiosk, workplace});
  await captureScreen('kiosk-action-break');
  await kiosk.getButton(t('punchTypes.breakEnd')).click();
  await captureScreen('kiosk-early-break');
});

test('forgotten clock-out', async ({kiosk, workplace, t, captureScreen}) => {
  await workplace.sendPunch('in', 24);
  await kiosk.registerTablet(workplace);
  await kiosk.swipeBadge(BADGE_ID);
  await kiosk.getButton(t('kiosk.missed.submit')).click();
  await captureScreen('kiosk-forgotten-clock-out');
});

test('attestation', async ({kiosk, workplace, t, captureScreen}) => {
  for (const question of [
    {text: 'Were you injured at work today?', type: 'yesno'},
    {
      text: 'Did you get your full meal break?',
      type: 'choice',
      options: ['Yes', 'No, by my own choice', 'No, I was asked to work'],
    },
    {
      text: 'Anything your supervisor should know?',
      type: 'text',
      required: false,
    },
  ]) {
    await workplace.api.post('/questions', {appliesTo: ['in'], ...question});
  }
  await openActionScreen({kiosk, workplace});
  await kiosk.getButton(t('punchTypes.in')).click();
  await kiosk.getButton(t('kiosk.attestation.next')).click();
  await captureScreen('kiosk-attestation-yes-no');
  await kiosk.getByRole('radio', t('answers.no')).click();
  await kiosk.getButton(t('kiosk.attestation.next')).click();
  await kiosk.getByRole('radio', 'Yes').click();
  await captureScreen('kiosk-attestation-choice');
  await kiosk.getButton(t('kiosk.attestation.next')).click();
  await kiosk.pressKeys('Dock');
  await captureScreen('kiosk-attestation-text');
});

test('self-service', async ({kiosk, workplace, page, t, captureScreen}) => {
  await workplace.sendPunch('in', 8.1);
  await workplace.sendPunch('out', 0.1);
  await openActionScreen({kiosk, workplace});
  for (const suffix of ['', '-offline']) {
    for (const name of ['schedule', 'hours', 'qrCode']) {
      await kiosk.getButton(t(`kiosk.${name}.title`)).click();
      await waitForLoad(page, t);
      await captureScreen(`kiosk-${name.toLowerCase()}${suffix}`);
      await kiosk.getButton(t('common.back')).click();
    }
    await kiosk.getButton(t('common.done')).click();
    await kiosk.setOffline(true);
    await kiosk.typeBadge(BADGE_ID);
  }
});

function waitForLoad(page, t) {
  return page.getByLabel(t('common.loading')).waitFor({state: 'hidden'});
}

test('admin unlock', async ({kiosk, workplace, page, t, captureScreen}) => {
  await kiosk.registerTablet(workplace);
  await page.route('**/punches', route => route.abort());
  await kiosk.completePunch(BADGE_ID, 'in');
  await kiosk.openAdminUnlock();
  await captureScreen('kiosk-admin-unlock');
  await kiosk.submitCredentials(workplace);
  await page.getByRole('tablist').first().waitFor();
  await captureScreen('kiosk-unlocked');
  await kiosk.getButton(t('kiosk.status.title')).click();
  await captureScreen('kiosk-device-status');
  await kiosk.getButton(t('kiosk.status.reader.start')).click();
  await kiosk.swipeBadge(`;${BADGE_ID}?`);
  await kiosk
    .getButton(t('kiosk.status.unregister.action'))
    .scrollIntoViewIfNeeded();
  await captureScreen('kiosk-reader-test');
});

/** Lengthens the page's timers of delayMs, so that a timed screen stays for its capture. */
function suspendTimers(page, delayMs) {
  return page.evaluate(suspendedDelay => {
    const {setTimeout} = window;
    window.setTimeout = (callback, delay, ...rest) =>
      setTimeout(callback, delay === suspendedDelay ? 600_000 : delay, ...rest);
  }, delayMs);
}

test('confirmations', async ({kiosk, workplace, page, t, captureScreen}) => {
  await kiosk.registerTablet(workplace);
  await suspendTimers(page, 4000);
  const stepsByType = {
    in: [],
    breakStart: [],
    breakEnd: [kiosk.getButton(t('kiosk.earlyBreak.confirm.breakEnd'))],
    transfer: [
      kiosk.getByRole('radio', 'Packing'),
      kiosk.getButton(t('kiosk.transfer.confirm', {name: 'Packing'})),
    ],
    out: [],
  };
  for (const [type, steps] of Object.entries(stepsByType)) {
    await kiosk.setOffline(type === 'out');
    await kiosk.typeBadge(BADGE_ID);
    for (const control of [
      kiosk.getButton(t(`punchTypes.${type}`)),
      ...steps,
    ]) {
      await control.click();
    }
    const title = kiosk.getText(t(`kiosk.confirmation.titles.${type}`));
    await title.waitFor();
    await captureScreen(`kiosk-confirmation-${type}`);
    await title.click();
  }
});

test('photo', async ({kiosk, workplace, page, t, captureScreen}) => {
  await workplace.api.patch('/settings', {punchPhoto: true});
  await openActionScreen({kiosk, workplace});
  await suspendTimers(page, 1000);
  await suspendTimers(page, 8000);
  await kiosk.getButton(t('punchTypes.in')).click();
  await captureScreen('kiosk-photo');
});
