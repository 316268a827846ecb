import {createApiClient} from './support/api';
import {expect, test} from './support/fixtures';

async function openDevices(app, organization) {
  await app.signIn(organization);
  await app.openTab('Devices');
}

async function openSites(app, organization) {
  await openDevices(app, organization);
  await app.getButton('Sites').click();
}

async function readCode(app) {
  const text = await app.page.getByTestId('registration-code').textContent();
  return text.replace(' ', '');
}

const sendRegistration = code =>
  createApiClient().post('/devices/register', {
    code,
    label: 'Galaxy Tab',
    appVersion: '0.1.0',
  });

test('shows success when a tablet uses the code', async ({
  app,
  organization,
}) => {
  await openDevices(app, organization);
  await app.getButton('New registration code').click();

  await sendRegistration(await readCode(app));

  await expect(app.getText('Tablet registered')).toBeVisible();
});

test('asks for the site when there are several', async ({
  app,
  organization,
}) => {
  await organization.api.post('/sites', {name: 'North dock'});
  await openDevices(app, organization);
  await app.getButton('New registration code').click();

  await app.getText('North dock').click();

  expect((await sendRegistration(await readCode(app))).siteName).toBe(
    'North dock',
  );
});

test('cancels the code of a pending device', async ({app, organization}) => {
  const {code} = await organization.createRegistrationCode();
  await openDevices(app, organization);
  await app.getText('New tablet').click();

  await app.getButton('Cancel this code').click();
  await app.getButton('Cancel code').click();

  await expect(app.getText('No tablets yet')).toBeVisible();
  await expect(sendRegistration(code)).rejects.toThrow('code_invalid');
});

test('turns the signed-in device into the clock', async ({
  app,
  organization,
}) => {
  await openDevices(app, organization);
  await app.getButton('Register a tablet').click();

  await app.getButton('Use this device as the clock').click();
  await app.getButton('Start the clock').click();

  await expect(app.page.getByTestId('registration-code')).toHaveCount(0);
  const {items} = await organization.api.get('/devices');
  expect(items.map(device => device.status)).toEqual(['active']);
});

test('renames a tablet', async ({app, organization}) => {
  await organization.registerDevice('Galaxy Tab');
  await openDevices(app, organization);
  await app.getText('Galaxy Tab').click();

  await app.getText('Name').click();
  await app.getInput('Name').fill('Break room');
  await app.getButton('Save').click();

  await expect(app.getByRole('heading', 'Break room')).toBeVisible();
});

test('moves a tablet to another site', async ({app, organization}) => {
  const device = await organization.registerDevice('Galaxy Tab');
  await organization.api.post('/sites', {name: 'North dock'});
  await openDevices(app, organization);
  await app.getText('Galaxy Tab').click();

  await app.getText('Site').click();
  await app.getByRole('radio', 'North dock').click();

  await expect(app.getText('Moved to North dock')).toBeVisible();
  expect((await device.api.get('/roster')).siteName).toBe('North dock');
});

test('names the unsent count before retiring', async ({app, organization}) => {
  const device = await organization.registerDevice('Galaxy Tab');
  await device.reportUnsentCount(3);
  await openDevices(app, organization);
  await app.getText('Galaxy Tab').click();

  await app.getButton('Retire tablet').click();

  await expect(app.page.getByRole('dialog')).toContainText('3 unsent punches');
});

test('lists a retired tablet under Retired', async ({app, organization}) => {
  await organization.registerDevice('Galaxy Tab');
  await openDevices(app, organization);
  await app.getText('Galaxy Tab').click();

  await app.getButton('Retire tablet').click();
  await app.getButton('Retire').click();

  await expect(app.getText('No tablets yet')).toBeVisible();
  await app.getByRole('tab', 'Retired').click();
  await expect(app.getText('Galaxy Tab')).toBeVisible();
});

test('lists a new site', async ({app, organization}) => {
  await openSites(app, organization);

  await app.getButton('Add site').click();
  await app.getInput('Name').fill('North dock');
  await app.getButton('Save').click();

  await expect(app.getButton('Rename North dock')).toBeVisible();
});

test('explains why the only site stays', async ({app, organization}) => {
  await openSites(app, organization);

  await app.getButton('Delete Main site').click();
  await app.getButton('Delete').click();

  await expect(app.getText(app.t('errors.last_site'))).toBeVisible();
});
