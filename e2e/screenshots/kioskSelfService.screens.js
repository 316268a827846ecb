import {failRequests, stallRequests} from './fixtures';
import {BADGE_ID, openActionScreen, suspendTimers, test} from './kioskFixtures';

const SCREEN_NAMES = ['schedule', 'hours', 'qrCode'];

/** Captures each self-service screen from the Action screen, once waitForState resolves. */
async function captureSelfService(
  {kiosk, captureScreen},
  suffix,
  waitForState,
) {
  const {t} = kiosk;
  for (const name of SCREEN_NAMES) {
    await kiosk.getButton(t(`kiosk.${name}.title`)).click();
    await waitForState();
    await captureScreen(`kiosk-${name.toLowerCase()}${suffix}`);
    await kiosk.getButton(t('common.back')).click();
  }
}

test('self-service', async ({kiosk, workplace, page, t, captureScreen}) => {
  const waitForLoad = () =>
    page.getByLabel(t('common.loading')).waitFor({state: 'hidden'});
  await workplace.sendPunch('in', 8.1);
  await workplace.sendPunch('out', 0.1);
  await openActionScreen({kiosk, workplace});
  await captureSelfService({kiosk, captureScreen}, '', waitForLoad);
  await kiosk.getButton(t('common.done')).click();
  await kiosk.setOffline(true);
  await kiosk.typeBadge(BADGE_ID);
  await captureSelfService({kiosk, captureScreen}, '-offline', waitForLoad);
  await captureScreen('kiosk-action-offline');
  await kiosk.getButton(t('kiosk.schedule.title')).click();
  await kiosk.getButton(t('kiosk.email.actions.schedule')).click();
  await kiosk.getText(t('kiosk.email.offline')).waitFor();
  await captureScreen('kiosk-schedule-email-failed');
});

for (const [state, interceptRequests] of [
  ['loading', stallRequests],
  ['error', failRequests],
]) {
  test(`self-service ${state}`, async ({
    kiosk,
    workplace,
    page,
    t,
    captureScreen,
  }) => {
    await kiosk.registerTablet(workplace);
    await suspendTimers(page, 10_000);
    for (const resource of ['schedule', 'hours', 'qr']) {
      await interceptRequests(page, `/${resource}/${workplace.associate.id}`);
    }
    await kiosk.swipeBadge(BADGE_ID);
    const indicator =
      state === 'error'
        ? kiosk.getButton(t('common.retry'))
        : page.getByLabel(t('common.loading'));
    await captureSelfService({kiosk, captureScreen}, `-${state}`, () =>
      indicator.waitFor(),
    );
    await captureScreen(`kiosk-action-${state}`);
  });
}

test('no shifts or email', async ({kiosk, workplace, t, captureScreen}) => {
  await workplace.createAssociate({displayName: 'Jon Weber', badgeId: '1002'});
  await kiosk.registerTablet(workplace);
  await kiosk.swipeBadge('1002');
  await kiosk.getButton(t('kiosk.schedule.title')).click();
  await kiosk.getText(t('kiosk.schedule.empty.title')).waitFor();
  await captureScreen('kiosk-schedule-empty');
});

test('monthly hours', async ({kiosk, workplace, t, captureScreen}) => {
  await workplace.api.patch('/settings', {
    payPeriod: 'monthly',
    overtimeRule: 'california',
  });
  await workplace.sendPunch('in', 13.5);
  await workplace.sendPunch('out', 0.1);
  await openActionScreen({kiosk, workplace});
  await kiosk.getButton(t('kiosk.hours.title')).click();
  await captureScreen('kiosk-hours-monthly');
});

test('sending the schedule', async ({
  kiosk,
  workplace,
  page,
  t,
  captureScreen,
}) => {
  await openActionScreen({kiosk, workplace});
  await suspendTimers(page, 10_000);
  await stallRequests(page, '/email-requests');
  await kiosk.getButton(t('kiosk.schedule.title')).click();
  await kiosk.getButton(t('kiosk.email.actions.schedule')).click();
  await kiosk.getButton(t('kiosk.email.queued')).waitFor();
  await captureScreen('kiosk-schedule-email-sending');
});

test('failed QR regeneration', async ({
  kiosk,
  workplace,
  page,
  t,
  captureScreen,
}) => {
  await openActionScreen({kiosk, workplace});
  await failRequests(page, '/qr/regenerate');
  await kiosk.getButton(t('kiosk.qrCode.title')).click();
  await kiosk.getButton(t('kiosk.qrCode.regenerate')).click();
  await page.getByText(t('kiosk.qrCode.regenerationFailed')).waitFor();
  await captureScreen('kiosk-qrcode-regeneration-failed');
});

test('new QR code', async ({kiosk, workplace, t, captureScreen}) => {
  await openActionScreen({kiosk, workplace});
  await kiosk.getButton(t('kiosk.qrCode.title')).click();
  await kiosk.getButton(t('kiosk.qrCode.regenerate')).click();
  await kiosk.getText(t('kiosk.qrCode.regenerated')).waitFor();
  await kiosk.getButton(t('kiosk.email.actions.qrCode')).click();
  await kiosk.getText(t('kiosk.email.sent')).waitFor();
  await captureScreen('kiosk-qrcode-regenerated-sent');
});
