import {randomUUID} from 'crypto';
import {expect, test as baseTest} from './support/fixtures';

const getTime = clockTime => `2026-06-01T${clockTime}-04:00`;

const test = baseTest.extend({
  associate: async ({organization}, provide) =>
    provide(await organization.createAssociate()),
  device: async ({organization}, provide) =>
    provide(await organization.registerDevice()),
  /** A shift from 08:00:41 to 16:00, whose punches are flagged as sent late. */
  shift: [
    async ({device, associate}, provide) =>
      provide([
        await device.sendPunch(associate, 'in', getTime('08:00:41')),
        await device.sendPunch(associate, 'out', getTime('16:00:00')),
      ]),
    {auto: true},
  ],
});

const getRow = (app, text) => app.page.getByRole('button', {name: text});

async function openPunches(app, organization) {
  await app.signIn(organization);
  await app.openTab('Punches');
}

async function openPunch(app, organization, time) {
  await openPunches(app, organization);
  await getRow(app, time).click();
}

async function openCorrection(app, organization, time) {
  await openPunch(app, organization, time);
  await app.getButton('Edit').click();
}

async function submitWithReason(app, buttonName = 'Save') {
  await app.getInput('Reason').fill('Confirmed by the supervisor');
  await app.getButton(buttonName).click();
}

const getPunch = (organization, {id}) => organization.api.get(`/punches/${id}`);

test('corrects a time in the organization’s zone', async ({
  app,
  organization,
  shift,
}) => {
  await openCorrection(app, organization, '4:00 PM');

  await app.pickDateTime('Time', '16:30');
  await submitWithReason(app);

  await expect(app.getText('“Confirmed by the supervisor”')).toBeVisible();
  const {versions} = await getPunch(organization, shift[1]);
  expect(versions.map(version => version.punchTime)).toEqual([
    '2026-06-01T20:00:00Z',
    '2026-06-01T20:30:00Z',
  ]);
});

test('keeps the seconds when only the job changes', async ({
  app,
  organization,
  shift,
}) => {
  await organization.api.post('/jobs', {code: 'PK', name: 'Packing'});
  await openCorrection(app, organization, '8:00 AM');

  await app.pickOption('Job', 'Packing');
  await submitWithReason(app);

  await app.getText('Punch corrected').waitFor();
  const {versions} = await getPunch(organization, shift[0]);
  expect(versions[1].punchTime).toBe('2026-06-01T12:00:41Z');
});

test('names the punch that a correction conflicts with', async ({
  app,
  organization,
}) => {
  await openCorrection(app, organization, '4:00 PM');

  await app.getByRole('radio', 'Clock in').click();
  await submitWithReason(app);

  await expect(
    app.page.getByText(
      /would repeat the punch before it \(Clock in, .*8:00\sAM/,
    ),
  ).toBeVisible();
});

test('refuses to correct a punch that another administrator corrected', async ({
  app,
  organization,
  shift,
}) => {
  await openCorrection(app, organization, '4:00 PM');
  await app.pickDateTime('Time', '16:30');
  await organization.api.post(`/punches/${shift[1].id}/corrections`, {
    reason: 'Left early',
    punchTime: getTime('15:00:00'),
  });

  await submitWithReason(app);

  await expect(app.getText(app.t('errors.already_corrected'))).toBeVisible();
});

test('declining the warning about other punches stores nothing', async ({
  app,
  organization,
  shift,
}) => {
  await openPunch(app, organization, '8:00 AM');
  await app.getButton('Void punch').click();
  await submitWithReason(app, 'Void punch');
  await app.getText('1 other punch will stop counting').waitFor();

  await app.getButton('Keep editing').click();

  await expect(app.getButton('Void punch')).toBeEnabled();
  expect((await getPunch(organization, shift[0])).superseded).toBe(false);
});

test('voids a punch after the warning about other punches', async ({
  app,
  organization,
  shift,
}) => {
  await openPunch(app, organization, '8:00 AM');
  await app.getButton('Void punch').click();
  await submitWithReason(app, 'Void punch');

  await app.getButton('Save anyway').click();

  await expect(app.getButton('Restore')).toBeVisible();
  expect((await getPunch(organization, shift[1])).syncState).toBe('rejected');
});

test('adds a punch in the second repeated hour', async ({
  app,
  organization,
  associate,
}) => {
  await openPunches(app, organization);
  await app.getButton('Add punch').click();

  await app.pickOption('Associate', associate.displayName);
  await app.pickDateTime('Date', '2025-11-02');
  await app.pickDateTime('Time', '01:30');
  await app.getByRole('radio', 'After the change').click();
  await submitWithReason(app);

  await expect(getRow(app, '1:30 AM · Added by hand')).toBeVisible();
  const [punch] = await organization.listPunches();
  expect(punch.punchTime).toBe('2025-11-02T06:30:00Z');
});

test('shows the answers and photo of a punch', async ({
  app,
  page,
  organization,
  device,
  associate,
}) => {
  const questionText = 'Are you fit for work?';
  const punch = await device.sendPunch(associate, 'in', getTime('20:00:00'), {
    answers: [{questionId: randomUUID(), questionText, answer: 'yes'}],
  });
  await device.sendPhoto(punch, await page.screenshot({type: 'jpeg'}));

  await openPunch(app, organization, '8:00 PM');

  await expect(app.getText(questionText)).toBeVisible();
  await expect(page.locator('img[src^="data:image/jpeg"]')).toBeAttached();
});

test('a reviewed punch leaves To review', async ({app, organization}) => {
  await openPunches(app, organization);
  await app.getByRole('tab', 'To review').click();
  await getRow(app, '8:00 AM').click();

  await app.getButton('Mark reviewed').click();
  await app.getText('Reviewed').waitFor();
  await app.getButton('Back').click();

  await expect(app.getText('1 to review')).toBeVisible();
});

test('Mark all reviewed skips a punch that arrives meanwhile', async ({
  app,
  organization,
  device,
  associate,
}) => {
  await openPunches(app, organization);
  await app.getByRole('tab', 'To review').click();
  await app.getButton('Mark all reviewed').click();
  await device.sendPunch(associate, 'in', getTime('20:00:00'));

  await app.getButton('Mark reviewed').click();

  await expect(app.getText('2 punches marked as reviewed')).toBeVisible();
  await expect(app.getText('1 to review')).toBeVisible();
});

test('filters by associate and date', async ({
  app,
  organization,
  device,
  associate,
}) => {
  const other = await organization.createAssociate({
    displayName: 'Jon Weber',
    badgeId: '2',
  });
  await device.sendPunch(other, 'in', getTime('09:00:00'));
  await device.sendPunch(associate, 'in');
  await openPunches(app, organization);
  await app.getButton('Filter').click();

  await getRow(app, 'Associate Everyone').click();
  await app.page.getByRole('radio', {name: associate.displayName}).click();
  await getRow(app, 'To Any date').click();
  await app.getInput('To').fill('2026-06-01');
  await app.getButton('Done').click();
  await app.getButton('Apply').click();

  await expect(getRow(app, 'Front entrance')).toHaveText([
    /4:00\sPM/,
    /8:00\sAM/,
  ]);
});
