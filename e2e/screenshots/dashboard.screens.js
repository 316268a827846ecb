import {failRequests, stallRequests, test} from './fixtures';

const HOUR_MS = 3_600_000;

test('today', async ({app, page, t, demo, captureScreen}) => {
  await app.signIn(demo);
  await app.getText(t('dashboard.latest.title')).waitFor();
  await captureScreen('today');
  await page
    .getByRole('button', {name: `${t('dashboard.counts.lateCount')}: `})
    .click();
  await app.getText(t('dashboard.late.hint')).waitFor();
  await captureScreen('today-late');
});

test('new organization', async ({
  app,
  page,
  t,
  organization,
  captureScreen,
}) => {
  await app.signIn(organization);
  await app.getText(t('dashboard.setup.title')).waitFor();
  await captureScreen('today-checklist');
  const associate = await organization.createAssociate();
  const device = await organization.registerDevice();
  await app
    .getText(t('dashboard.setup.progress', {doneCount: 2, stepCount: 3}))
    .waitFor();
  await captureScreen('today-checklist-progress');
  await device.sendPunch(associate, 'in');
  await app.getText(t('dashboard.attention.emptyTitle')).waitFor();
  await captureScreen('today-clear');
  await app.getButton(`${t('dashboard.counts.lateCount')}: 0`).click();
  await app.getText(t('dashboard.late.emptyTitle')).waitFor();
  await captureScreen('today-late-empty');
  await app.getButton(t('common.back')).click();
  await failRequests(page, '/dashboard');
  await device.sendPunch(associate, 'out');
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('today-stale');
});

test('truncated attention list', async ({
  app,
  page,
  t,
  organization,
  captureScreen,
}) => {
  const associate = await organization.createAssociate();
  const device = await organization.registerDevice();
  for (const hours of [30, 29, 28, 27, 26, 25]) {
    await device.sendPunch(associate, 'in', Date.now() - hours * HOUR_MS);
  }
  await page.route('**/dashboard', async route => {
    const response = await route.fetch();
    const json = await response.json();
    const lastSeenAt = new Date(Date.now() - HOUR_MS);
    json.offlineDevices = [
      {id: device.deviceId, label: 'Loading dock', lastSeenAt},
    ];
    json.counts.offlineDeviceCount = 1;
    await route.fulfill({response, json});
  });
  await app.signIn(organization);
  await app.getText(t('dashboard.attention.offline')).waitFor();
  await captureScreen('today-attention');
});

test('loading', async ({app, page, demo, captureScreen}) => {
  await stallRequests(page, '/dashboard');
  await app.signIn(demo);
  await captureScreen('today-loading');
});

test('error', async ({app, page, t, demo, captureScreen}) => {
  await failRequests(page, '/dashboard');
  await app.signIn(demo);
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('today-error');
});
