import {BADGE_ID, test} from './kioskFixtures';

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
  await kiosk.getButton(t('kiosk.status.reader.stop')).click();
  await kiosk.getButton(t('kiosk.status.unregister.action')).click();
  await captureScreen('kiosk-unregister');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: t('kiosk.status.unregister.action')})
    .click();
  await kiosk.getText(t('setup.register.unsent', {count: 1})).waitFor();
  await captureScreen('setup-register-unsent');
});

test('rejected punch', async ({kiosk, workplace, page, t, captureScreen}) => {
  await kiosk.registerTablet(workplace);
  await kiosk.setOffline(true);
  await kiosk.completePunch(BADGE_ID, 'in');
  await workplace.api.delete(`/associates/${workplace.associate.id}`);
  await kiosk.setOffline(false);
  await kiosk.openAdminUnlock();
  await kiosk.submitCredentials(workplace);
  await page.getByRole('tablist').first().waitFor();
  await kiosk.getButton(t('kiosk.status.title')).click();
  const removalButton = kiosk.getButton(t('kiosk.status.removal.action'));
  await removalButton.waitFor();
  await captureScreen('kiosk-device-status-rejected');
  await removalButton.click();
  await captureScreen('kiosk-remove-punch');
});
