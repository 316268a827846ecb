import {expect, test} from './support/fixtures';
import {openSetting} from './support/settings';

const NOT_SAVED_MESSAGE = 'Your changes were not saved. No connection';
const MIN_BREAK_LABEL = 'Minimum break (minutes)';

test.beforeEach(({app, organization}) => app.signIn(organization));

test('shows the new name and time zone after saving', async ({app}) => {
  await openSetting(app, 'Name and time zone');
  await app.getInput('Organization name').fill('Harbor Bakery');
  await app.pickOption('Time zone', 'Abidjan');

  await app.getButton('Save').click();

  await expect(app.getText('Harbor Bakery · Abidjan')).toBeVisible();
});

test('saves every time clock option', async ({app, organization}) => {
  await openSetting(app, 'Time clock');
  for (const label of [
    'Badge ID',
    'QR code',
    'Transfers',
    'Punch photo',
    'Schedule email',
  ]) {
    await app.getInput(label).click();
  }
  await app.getInput(MIN_BREAK_LABEL).fill('30');
  await app.getInput('Longest shift (hours)').fill('12');
  await app.getInput('Idle timeout (seconds)').fill('45');
  await app.getByRole('radio', 'Español').click();

  await app.getButton('Save').click();

  await app.getText('Settings saved').waitFor();
  expect(await organization.api.get('/settings')).toMatchObject({
    allowBadge: false,
    allowQr: false,
    transfersEnabled: false,
    punchPhoto: true,
    scheduleEmailEnabled: false,
    minBreakMinutes: 30,
    maxShiftHours: 12,
    idleTimeoutSec: 45,
    defaultLanguage: 'es',
  });
});

test("keeps another administrator's change to a different option", async ({
  app,
  organization,
}) => {
  await openSetting(app, 'Time clock');
  await app.getInput(MIN_BREAK_LABEL).fill('30');
  await organization.api.patch('/settings', {idleTimeoutSec: 60});

  await app.getButton('Save').click();

  await app.getText('Settings saved').waitFor();
  expect(await organization.api.get('/settings')).toMatchObject({
    minBreakMinutes: 30,
    idleTimeoutSec: 60,
  });
});

test('keeps the last identification method on', async ({app}) => {
  await openSetting(app, 'Time clock');

  await app.getInput('Badge ID').click();
  await app.getInput('Card reader').click();

  await expect(app.getInput('QR code')).toBeDisabled();
});

test('names the range of a number', async ({app}) => {
  await openSetting(app, 'Time clock');
  await app.getInput(MIN_BREAK_LABEL).fill('150');

  await app.getButton('Save').click();

  await expect(app.getText('Enter a whole number from 0 to 120')).toBeVisible();
});

test('a failed save keeps what was typed', async ({app}) => {
  await openSetting(app, 'Time clock');
  await app.getInput(MIN_BREAK_LABEL).fill('30');
  await app.setOffline(true);

  await app.getButton('Save').click();

  await expect(app.getText(NOT_SAVED_MESSAGE)).toBeVisible();
  await expect(app.getInput(MIN_BREAK_LABEL)).toHaveValue('30');
});

test('an edit clears the error of a failed save', async ({app}) => {
  await openSetting(app, 'Time clock');
  await app.getInput(MIN_BREAK_LABEL).fill('30');
  await app.setOffline(true);
  await app.getButton('Save').click();
  await app.getText(NOT_SAVED_MESSAGE).waitFor();

  await app.getInput(MIN_BREAK_LABEL).fill('45');

  await expect(app.getText(NOT_SAVED_MESSAGE)).toBeHidden();
});

test('the language outlasts a restart', async ({app, page}) => {
  await openSetting(app, 'Language');
  await page.getByRole('radio', {name: 'Español'}).click();

  await page.reload();

  await expect(app.getByRole('tab', 'Ajustes')).toBeVisible();
});

test('the dark theme applies at once', async ({app, page}) => {
  await openSetting(app, 'Theme');

  await page.getByRole('radio', {name: 'Dark'}).click();

  await expect(app.getByRole('heading', 'Settings')).toHaveCSS(
    'color',
    'rgb(235, 235, 240)',
  );
});
