import {BADGE_ID, openActionScreen, test} from './kioskFixtures';

const SIZES = ['smallPhone', 'mediumPhone', 'landscapePhone'];

test('idle', async ({kiosk, workplace, t, captureScreen}) => {
  await kiosk.registerTablet(workplace);
  await kiosk.waitForIdle();
  await captureScreen('kiosk-idle', SIZES);
  await kiosk.setOffline(true);
  await kiosk.getText(t('kiosk.idle.offline', {count: 0})).waitFor();
  await kiosk.pressKeys(['ABC']);
  await captureScreen('kiosk-idle-letters', SIZES);
});

test('missed punch', async ({kiosk, workplace, t, captureScreen}) => {
  await openActionScreen({kiosk, workplace});
  await kiosk.getButton(t('kiosk.missed.title')).click();
  await captureScreen('kiosk-missed-punch', SIZES);
});

test('missed punch while working', async ({
  kiosk,
  workplace,
  t,
  captureScreen,
}) => {
  await workplace.sendPunch('in', 8.1);
  await openActionScreen({kiosk, workplace});
  await kiosk.getButton(t('kiosk.missed.title')).click();
  await captureScreen('kiosk-missed-punch-working', SIZES);
  await kiosk.getButton(t('kiosk.missed.submit')).click();
  await captureScreen('kiosk-missed-punch-invalid', SIZES);
});

test('forgotten clock-out', async ({kiosk, workplace, t, captureScreen}) => {
  await workplace.sendPunch('in', 48);
  await kiosk.registerTablet(workplace);
  await kiosk.swipeBadge(BADGE_ID);
  await kiosk.getButton(t('kiosk.missed.submit')).waitFor();
  await captureScreen('kiosk-forgotten-clock-out', SIZES);
});
