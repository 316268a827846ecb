import moment from 'moment-timezone';
import {TIME_ZONE} from './support/api';
import {expect, test} from './support/fixtures';

const getPastTime = minutes =>
  moment.tz(TIME_ZONE).subtract(minutes, 'minutes');

async function clockIn(organization, minutesAgo) {
  const associate = await organization.createAssociate();
  const device = await organization.registerDevice();
  await device.sendPunch(associate, 'in', getPastTime(minutesAgo));
  return {associate, device};
}

test('the checklist advances after the first associate', async ({
  app,
  organization,
}) => {
  await app.signIn(organization);
  await app.getButton('Add first associate').click();

  await app.getInput('Name').fill('Jon Weber');
  await app.getInput('Badge ID').fill('1001');
  await app.getButton('Save').click();

  await expect(app.getText('1 of 3 steps done')).toBeVisible();
});

test('Working opens the associates that it counts', async ({
  app,
  organization,
}) => {
  await clockIn(organization, 1);
  await organization.createAssociate({displayName: 'Jon Weber', badgeId: '2'});
  await app.signIn(organization);

  await app.getButton('Working: 1').click();

  await expect(app.page.getByRole('button', {name: /Badge/})).toHaveText([
    /Maya Santos/,
  ]);
});

test('To review opens its punches whatever filter was set before', async ({
  app,
  organization,
}) => {
  await clockIn(organization, 10);
  await app.signIn(organization);
  await app.openTab('Punches');
  await app.getButton('Filter').click();
  await app.getByRole('radio', 'Yesterday').click();
  await app.getButton('Apply').click();
  await app.openTab('Dashboard');

  await app.getButton('To review: 1').click();

  await expect(app.getText('1 to review')).toBeVisible();
});

test('Not in yet opens the late associates', async ({app, organization}) => {
  await clockIn(organization, 1);
  const associate = await organization.createAssociate({
    displayName: 'Jon Weber',
    badgeId: '2',
  });
  const start = getPastTime(120);
  await organization.api.post('/shifts', {
    associateId: associate.id,
    date: start.format('YYYY-MM-DD'),
    start: start.format('HH:mm'),
    end: start.add(8, 'hours').format('HH:mm'),
  });
  await app.signIn(organization);

  await app.getButton('Not in yet: 1').click();

  await expect(
    app.page.getByRole('button', {name: /Jon Weber.* – /}),
  ).toBeVisible();
});

test('states the length of a short break', async ({app, organization}) => {
  const {associate, device} = await clockIn(organization, 240);
  await device.sendPunch(associate, 'breakStart', getPastTime(18.5));
  await device.sendPunch(associate, 'breakEnd', Date.now(), {
    minBreakMinutes: 30,
  });

  await app.signIn(organization);

  await expect(app.getText('Break of 18 min, minimum 30')).toBeVisible();
});

test('adds a missing clock-out from Needs attention', async ({
  app,
  organization,
}) => {
  await clockIn(
    organization,
    getPastTime(0).diff(getPastTime(48 * 60).hour(8), 'minutes'),
  );
  await app.signIn(organization);
  await app.getText('No clock-out').click();

  await app.pickDateTime('Time', '17:00');
  await app.getInput('Reason').fill('Forgot to clock out');
  await app.getButton('Save').click();

  await expect(app.getButton('Working: 0')).toBeVisible();
});

test('Working clears an earlier search', async ({app, organization}) => {
  await clockIn(organization, 1);
  await app.signIn(organization);
  await app.openTab('Associates');
  await app.getInput('Search').pressSequentially('Nobody');
  await app.getText('No matches').waitFor();
  await app.openTab('Dashboard');

  await app.getButton('Working: 1').click();

  await expect(app.getInput('Search')).toHaveValue('');
});
