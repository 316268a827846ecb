import {randomUUID} from 'crypto';
import moment from 'moment-timezone';
import {TIME_ZONE} from './support/api';
import {expect, test} from './support/kioskFixtures';
import {readMessages} from './support/mailbox';

const MINUTE_MS = 60_000;
const getPastTime = minuteCount => Date.now() - minuteCount * MINUTE_MS;

function pollLastPunch(organization) {
  return expect.poll(async () => (await organization.listPunches()).at(-1));
}

function pollAssociate(organization, {id}) {
  return expect.poll(() => organization.api.get(`/associates/${id}`));
}

test('a valid code registers the tablet', async ({kiosk, organization}) => {
  await kiosk.registerTablet(organization);

  await expect(kiosk.getText('Main site')).toBeVisible();
  const {items} = await organization.api.get('/devices');
  expect(items).toMatchObject([{status: 'active'}]);
});

test('a typed badge clocks in', async ({kiosk, organization, associate}) => {
  await kiosk.registerTablet(organization);

  await kiosk.typeBadge(associate.badgeId);
  await kiosk.getButton('Clock in').click();

  await expect(kiosk.getText('Clocked in')).toBeVisible();
  await pollLastPunch(organization).toMatchObject({
    type: 'in',
    method: 'badge',
  });
  await pollAssociate(organization, associate).toMatchObject({
    status: 'working',
  });
});

test('a card read while working enables only the valid actions', async ({
  kiosk,
  organization,
  associate,
  otherTablet,
}) => {
  await otherTablet.sendPunch(associate, 'in');
  await kiosk.registerTablet(organization);

  await kiosk.page.keyboard.type(`${associate.badgeId}\n`);

  for (const name of [
    'Clock out',
    'Start break',
    'Transfer',
    'My schedule',
    'My QR code',
  ]) {
    await expect(kiosk.getButton(name)).toBeEnabled();
  }
  await expect(kiosk.getButton('Clock in')).toBeDisabled();
  await expect(kiosk.getButton('End break')).toBeDisabled();
});

test('a break ended early is flagged', async ({
  kiosk,
  organization,
  associate,
  otherTablet,
}) => {
  await organization.api.patch('/settings', {minBreakMinutes: 30});
  await otherTablet.sendPunch(associate, 'in', getPastTime(120));
  await otherTablet.sendPunch(associate, 'breakStart', getPastTime(10));
  await kiosk.registerTablet(organization);

  await kiosk.swipeBadge(associate.badgeId);
  await kiosk.getButton('End break').click();
  await expect(kiosk.getText('End break early?')).toBeVisible();
  await kiosk.getButton('End break now').click();

  await pollLastPunch(organization).toMatchObject({
    type: 'breakEnd',
    flagged: true,
    flagReasons: ['early_break_end'],
  });
});

test('a required question blocks the punch until it is answered', async ({
  kiosk,
  organization,
  associate,
  otherTablet,
}) => {
  const text = 'Did you take your breaks?';
  await organization.api.post('/questions', {
    text,
    type: 'yesno',
    appliesTo: ['out'],
    required: true,
  });
  await otherTablet.sendPunch(associate, 'in');
  await kiosk.registerTablet(organization);
  await kiosk.swipeBadge(associate.badgeId);
  await kiosk.getButton('Clock out').click();

  await kiosk.getButton('Submit').click();
  await expect(
    kiosk.getText('Answer this question to continue.'),
  ).toBeVisible();
  await kiosk.getByRole('radio', 'Yes').click();
  await kiosk.getButton('Submit').click();

  await pollLastPunch(organization).toMatchObject({
    type: 'out',
    answers: [{questionText: text, answer: 'yes'}],
  });
});

test('a transfer changes the current job', async ({
  kiosk,
  organization,
  associate,
  otherTablet,
}) => {
  const receiving = await organization.api.post('/jobs', {
    code: 'A',
    name: 'Receiving',
  });
  const packing = await organization.api.post('/jobs', {
    code: 'B',
    name: 'Packing',
  });
  await otherTablet.sendPunch(associate, 'in', Date.now(), {
    jobId: receiving.id,
  });
  await kiosk.registerTablet(organization);

  await kiosk.swipeBadge(associate.badgeId);
  await kiosk.getButton('Transfer').click();
  await kiosk.getByRole('radio', 'Packing').click();
  await kiosk.getButton('Transfer to Packing').click();

  await pollLastPunch(organization).toMatchObject({type: 'transfer'});
  await pollAssociate(organization, associate).toMatchObject({
    currentJobId: packing.id,
  });
});

test('regenerating a QR code replaces the old one', async ({
  kiosk,
  page,
  organization,
  associate,
}) => {
  await kiosk.registerTablet(organization);
  await kiosk.swipeBadge(associate.badgeId);
  await kiosk.getButton('My QR code').click();
  const oldImage = await page.getByTestId('qr-code').screenshot();
  await kiosk.getButton('Regenerate').click();
  await page.getByText('This is your new code').waitFor();
  const newImage = await page.getByTestId('qr-code').screenshot();
  await kiosk.getButton('Back').click();
  await kiosk.getButton('Done').click();

  await kiosk.scanImage(oldImage);
  await expect(page.getByText('QR code not recognized')).toBeVisible();
  await kiosk.scanImage(newImage);

  await expect(kiosk.getText('Hi, Maya Santos')).toBeVisible();
});

test('offline punches reach the server in order', async ({
  kiosk,
  page,
  organization,
  associate,
}) => {
  await kiosk.registerTablet(organization);
  await kiosk.setOffline(true);
  await kiosk.completePunch(associate.badgeId, 'in');
  await kiosk.completePunch(associate.badgeId, 'breakStart');
  await expect(page.getByText('2 punches saved on this tablet')).toBeVisible();

  await kiosk.setOffline(false);

  await expect.poll(organization.listPunches).toMatchObject([
    {type: 'in', syncState: 'sent'},
    {type: 'breakStart', syncState: 'sent'},
  ]);
  await expect(page.getByText('saved on this tablet')).toBeHidden();
});

test('an emailed schedule reaches the SMTP server', async ({
  kiosk,
  page,
  organization,
}) => {
  const email = `${randomUUID()}@example.com`;
  const associate = await organization.createAssociate({email});
  const date = moment.tz(TIME_ZONE).add(1, 'day').format('YYYY-MM-DD');
  await organization.api.post('/shifts', {
    associateId: associate.id,
    date,
    start: '08:00',
    end: '16:30',
  });
  await kiosk.registerTablet(organization);
  await kiosk.swipeBadge(associate.badgeId);
  await kiosk.getButton('My schedule').click();

  const creation = page.waitForResponse(
    response =>
      response.url().endsWith('/email-requests') && response.status() === 201,
  );
  await kiosk.getButton('Email schedule').click();

  expect(await (await creation).json()).toMatchObject({status: 'queued'});
  await expect(kiosk.getText('Sent. Check your inbox.')).toBeVisible();
  expect(await readMessages(email)).toMatchObject([
    {
      text: expect.stringContaining('4:30'),
      attachments: [{contentType: 'text/calendar'}],
    },
  ]);
});

test('a retired tablet returns to Register device at its next action', async ({
  kiosk,
  page,
  organization,
  associate,
}) => {
  // Without a socket, only the next request can tell the tablet.
  await page.routeWebSocket(/socket\.io/, () => {});
  const deviceId = await kiosk.registerTablet(organization);
  await organization.api.post(`/devices/${deviceId}/retire`);

  await kiosk.swipeBadge(associate.badgeId);

  await expect(kiosk.getText('Register this tablet')).toBeVisible();
});

test('a badge ID in use is refused', async ({app, organization, associate}) => {
  await app.signIn(organization);
  await app.openTab('Associates');
  await app.getButton('Add associate').click();

  await app.getInput('Name').fill('Jon Weber');
  await app.getInput('Badge ID').fill(associate.badgeId);
  await app.getButton('Save').click();

  await expect(app.getText('Badge ID already in use')).toBeVisible();
});
