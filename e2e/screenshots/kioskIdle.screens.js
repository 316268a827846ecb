import {stallRequests} from './fixtures';
import {BADGE_ID, suspendTimers, test} from './kioskFixtures';

test('idle', async ({kiosk, workplace, page, t, captureScreen}) => {
  await kiosk.registerTablet(workplace);
  await suspendTimers(page, 6000);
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
});

test('lockout', async ({kiosk, workplace, page, t, captureScreen}) => {
  await kiosk.registerTablet(workplace);
  await kiosk.setOffline(true);
  for (const badgeId of ['1', '2', '3', '4', '5']) {
    await kiosk.typeBadge(badgeId);
  }
  await kiosk.getText(t('kiosk.lockout.title')).waitFor();
  await page.clock.runFor(6000);
  await captureScreen('kiosk-lockout');
});

test('idle without a keypad', async ({kiosk, workplace, t, captureScreen}) => {
  await workplace.api.patch('/settings', {allowBadge: false});
  await kiosk.registerTablet(workplace);
  await captureScreen('kiosk-idle-card-only');
  await workplace.api.patch('/settings', {allowHid: false});
  await kiosk.getText(t('kiosk.idle.scanPrompt')).waitFor();
  await captureScreen('kiosk-idle-qr-only');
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

for (const camera of ['granted', 'prompt', 'denied', 'unavailable']) {
  test(`QR scan ${camera}`, async ({kiosk, workplace, t, captureScreen}) => {
    await kiosk.registerTablet(workplace, `?camera=${camera}`);
    await kiosk.getButton(t('kiosk.idle.scanQr')).click();
    await captureScreen(`kiosk-qr-scan-${camera}`);
  });
}

test('checking a badge', async ({kiosk, workplace, page, t, captureScreen}) => {
  await kiosk.registerTablet(workplace);
  await stallRequests(page, '/identifications');
  await suspendTimers(page, 1000);
  await kiosk.typeBadge('9');
  await kiosk.getText(t('kiosk.idle.checking')).waitFor();
  await captureScreen('kiosk-idle-checking');
});

test('clock set back', async ({kiosk, workplace, page, t, captureScreen}) => {
  // A refresh that the socket starts could measure the new offset and correct the clock.
  await page.routeWebSocket(/socket\.io/, () => {});
  await kiosk.registerTablet(workplace);
  await kiosk.setOffline(true);
  await kiosk.getText(t('kiosk.idle.offline', {count: 0})).waitFor();
  await page.clock.setSystemTime(Date.now() - 86_400_000);
  await page.clock.runFor(60_000);
  await kiosk.getText(t('kiosk.idle.clockWarning')).waitFor();
  await captureScreen('kiosk-idle-clock-warning');
});

test('crash', async ({kiosk, workplace, page, t, captureScreen}) => {
  await kiosk.registerTablet(workplace);
  await suspendTimers(page, 15_000);
  // A null shift makes the Action screen throw while rendering.
  await page.route('**/schedule/*', async route =>
    route.fulfill({response: await route.fetch(), json: {items: [null]}}),
  );
  await kiosk.swipeBadge(BADGE_ID);
  await kiosk.getText(t('common.crash.title')).waitFor();
  await captureScreen('kiosk-crash');
});
