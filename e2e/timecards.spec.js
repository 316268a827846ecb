import {readFile} from 'fs/promises';
import {expect, test} from './support/fixtures';
import {
  getTimecardRow,
  openLastWeek,
  seedLastWeek,
  sendDay,
} from './support/timecards';

let seed;

test.beforeEach(async ({app, organization}) => {
  seed = await seedLastWeek(organization);
  await openLastWeek(app, organization);
  await app.getText('0 of 2 approved').waitFor();
});

async function approveMayaSantos(app) {
  await getTimecardRow(app, 'Maya Santos').click();
  await app.getButton('Approve timecard').click();
  await app.getButton('Reopen timecard').waitFor();
}

test('approves a timecard and records who did', async ({
  app,
  page,
  organization,
}) => {
  await approveMayaSantos(app);

  await expect(page.getByText(`By ${organization.email}`)).toBeVisible();
});

test('reopens an approved timecard', async ({app}) => {
  await approveMayaSantos(app);

  await app.getButton('Reopen timecard').click();
  await app.getButton('Reopen').click();

  await expect(app.getButton('Approve timecard')).toBeVisible();
});

test('shows a late punch as a change since approval', async ({app}) => {
  await approveMayaSantos(app);

  await sendDay(seed.device, seed.maya, 6, [
    ['in', '08:00'],
    ['out', '10:00'],
  ]);

  await expect(app.getButton('Approve again')).toBeVisible();
});

test('approves all timecards without exceptions', async ({app}) => {
  await app.getButton('Approve all').click();
  await app.getButton('Approve').click();

  await expect(app.getText('1 of 2 approved')).toBeVisible();
});

test('refuses to approve hours that changed behind the confirmation', async ({
  app,
}) => {
  await app.getButton('Approve all').click();
  await sendDay(seed.device, seed.maya, 6, [
    ['in', '08:00'],
    ['out', '10:00'],
  ]);

  await app.getButton('Approve').click();

  await expect(
    app.getText('The hours just changed. Check them and approve again.'),
  ).toBeVisible();
});

test('counts a shift once its missing clock-out is added', async ({app}) => {
  await app.getByRole('tab', 'Exceptions (1)').click();
  await getTimecardRow(app, 'Jon Weber').click();
  await app.getButton('Add clock-out').click();

  await app.pickDateTime('Time', '17:15');
  await app.getInput('Reason').fill('Forgot to clock out');
  await app.getButton('Save').click();

  await expect(app.getText('9:00 AM – 5:15 PM')).toBeVisible();
  await expect(app.getButton('Add clock-out')).toBeHidden();
});

test('says what is incomplete before an export', async ({app}) => {
  await seed.device.reportUnsentCount(2);

  await app.getButton('Export').click();

  await expect(app.getText('1 timecard has exceptions')).toBeVisible();
  await expect(app.getText('2 timecards are not approved')).toBeVisible();
  await expect(app.getText('Front entrance (Main site)')).toBeVisible();
});

test('shares the totals that the screen shows', async ({app, page}) => {
  await app.getButton('Export').click();
  await app.getButton('Create file').click();

  const download = page.waitForEvent('download');
  await app.getButton('Share file').click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(content).toMatch(/"Maya Santos","004217",.*,40.00,2.50,0.00,42.50,/);
});

test('recomputes hours after a change of the overtime rule', async ({app}) => {
  await expect(app.getText('2:30').first()).toBeVisible();
  await app.getButton('Pay settings').click();

  await app.pickOption('Overtime rule', 'No overtime');
  await app.getButton('Save').click();

  await expect(getTimecardRow(app, 'Maya Santos')).toBeVisible();
  await expect(app.getText('2:30')).toHaveCount(0);
});

test("pay settings keep an edit and another administrator's change", async ({
  app,
  organization,
}) => {
  await app.getButton('Pay settings').click();
  await app.getInput('Longest paid break (minutes)').fill('15');
  await organization.api.patch('/settings', {overtimeRule: 'none'});

  await app.getButton('Save').click();

  await app.getText('Settings saved').waitFor();
  expect(await organization.api.get('/settings')).toMatchObject({
    paidBreakMaxMinutes: 15,
    overtimeRule: 'none',
  });
});

test('keeps the selected pay period across a tab switch', async ({app}) => {
  await app.openTab('Jobs');

  await app.openTab('Timecards');

  await expect(app.getText('0 of 2 approved')).toBeVisible();
});
