import {createApiClient} from '../support/api';
import {failRequests, stallRequests, test} from './fixtures';

async function openDevices(app, organization) {
  await app.signIn(organization);
  await app.openTab('Devices');
}

test('list and detail', async ({app, t, organization, captureScreen}) => {
  await organization.registerDevice('Front entrance');
  const device = await organization.registerDevice('Loading dock');
  await device.reportUnsentCount(3);
  await organization.createRegistrationCode();
  await openDevices(app, organization);
  await app.getText('Loading dock').waitFor();
  await captureScreen('devices');
  await app.getText('Loading dock').click();
  await app.getButton(t('devices.retirement.action')).waitFor();
  await captureScreen('device-detail');
  await app.getText(t('devices.name')).click();
  await captureScreen('device-rename');
  await app.getButton(t('common.close')).click();
  await app.getText(t('devices.site')).click();
  await captureScreen('device-site');
  await app.getButton(t('common.close')).click();
  await app.getButton(t('devices.retirement.action')).click();
  await captureScreen('device-retire');
  await app.getButton(t('devices.retirement.confirm')).click();
  await app.getByRole('tab', t('devices.filters.retired.label')).click();
  await app.getText('Front entrance').waitFor({state: 'hidden'});
  await app.getText('Loading dock').click();
  await app.getText(t('devices.detail.states.retired')).waitFor();
  await captureScreen('device-retired');
});

/** Makes the API report every tablet as last seen 47 minutes ago. */
function reportDevicesOffline(page) {
  const lastSeenAt = new Date(Date.now() - 47 * 60_000).toISOString();
  const overrides = {isOnline: false, lastSeenAt};
  return page.route(
    url => url.pathname.startsWith('/devices'),
    async route => {
      const response = await route.fetch();
      const json = JSON.parse(
        await response.text(),
        (key, value) => overrides[key] ?? value,
      );
      await route.fulfill({response, json});
    },
  );
}

test('offline', async ({app, page, t, demo, captureScreen}) => {
  await reportDevicesOffline(page);
  await openDevices(app, demo);
  const offlinePill = app.getText(t('devices.states.offline')).first();
  await offlinePill.waitFor();
  await captureScreen('devices-offline-tablet');
  await offlinePill.click();
  await app.getText(t('devices.detail.states.offline')).waitFor();
  await captureScreen('device-offline');
});

test('registration', async ({app, t, organization, captureScreen}) => {
  await organization.api.post('/sites', {name: 'North dock'});
  await openDevices(app, organization);
  await app.getButton(t('devices.code.title')).waitFor();
  await captureScreen('devices-empty');
  await app.getButton(t('devices.code.title')).click();
  await app.getText('North dock').waitFor();
  await captureScreen('registration-site');
  await app.getText('North dock').click();
  await app.getText(t('devices.code.waiting')).waitFor();
  await captureScreen('registration-code');
  await app.getButton(t('devices.thisDevice.action')).click();
  await captureScreen('registration-this-device');
  await app.getButton(t('common.cancel')).click();
  await app.getButton(t('devices.cancellation.action')).click();
  await captureScreen('registration-cancel');
  await app.getButton(t('devices.cancellation.keep')).click();

  const [{unusedCode}] = (await organization.api.get('/devices')).items;
  await createApiClient().post('/devices/register', {
    code: unusedCode.code,
    label: 'Galaxy Tab A9',
    appVersion: '0.1.0',
  });
  await app.getText(t('devices.code.registeredTitle')).waitFor();
  await captureScreen('registration-success');
});

test('cancelled code', async ({app, t, organization, captureScreen}) => {
  const {deviceId} = await organization.createRegistrationCode();
  await openDevices(app, organization);
  await app.getText(t('devices.newTablet')).click();
  await app.getText(t('devices.code.waiting')).waitFor();
  await organization.api.post(`/devices/${deviceId}/retire`);
  await app.getText(t('devices.code.expiredTitle')).waitFor();
  await captureScreen('registration-expired');
});

test('sites', async ({app, t, organization, captureScreen}) => {
  await organization.api.post('/sites', {name: 'North dock'});
  await organization.registerDevice();
  await openDevices(app, organization);
  await app.getButton(t('devices.sites.title')).click();
  await app.getText('North dock').waitFor();
  await captureScreen('sites');
  await app
    .getButton(t('devices.sites.renameNamed', {name: 'Main site'}))
    .click();
  await app.getInput(t('devices.name')).fill('North dock');
  await app.getButton(t('common.save')).click();
  await app.getText(t('errors.site_name_in_use')).waitFor();
  await captureScreen('site-rename');
  await app.getButton(t('common.close')).click();
  await app
    .getButton(t('devices.sites.deleteNamed', {name: 'Main site'}))
    .click();
  await captureScreen('site-delete');
  await app.getButton(t('common.delete')).click();
  await app.getText(t('errors.site_in_use')).waitFor();
  await captureScreen('site-in-use');
});

test('loading', async ({app, page, organization, captureScreen}) => {
  await stallRequests(page, '/devices');
  await openDevices(app, organization);
  await captureScreen('devices-loading');
});

test('error', async ({app, page, t, organization, captureScreen}) => {
  await failRequests(page, '/devices');
  await openDevices(app, organization);
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('devices-error');
});
