import {randomUUID} from 'crypto';
import moment from 'moment-timezone';
import {openOrganization, PASSWORD} from './support/api';
import {expect, test} from './support/kioskFixtures';

const QUESTION_TEXT = 'Are you fit for work?';

async function submitForm(app, valuesByLabel, buttonName = 'Save') {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await app.getInput(label).fill(value);
  }
  await app.getButton(buttonName).click();
}

test('a new owner sets up, sees the first punch live and corrects it', async ({
  app,
  secondKiosk,
  timezoneId,
}) => {
  test.slow();
  const login = {email: `${randomUUID()}@example.com`, password: PASSWORD};

  await test.step('create the organization', async () => {
    await app.openPreview();
    await app.getButton('Create organization').click();
    await submitForm(
      app,
      {
        'Organization name': 'Harbor Bakery',
        Email: login.email,
        Password: login.password,
      },
      'Create organization',
    );
  });

  await test.step('add an associate', async () => {
    await app.getButton('Add first associate').click();
    await submitForm(app, {Name: 'Maya Santos', 'Badge ID': '004217'});
  });

  await test.step('add a job', async () => {
    await app.openTab('Jobs');
    await app.getButton('Add first job').click();
    await submitForm(app, {Name: 'Packing', Code: 'PAK'});
  });

  await test.step('add a shift', async () => {
    await app.openTab('Schedules');
    await app.getButton('Add shift').click();
    await app.pickOption('Associate', 'Maya Santos');
    await app.pickOption('Job', 'Packing');
    await app.getButton('Save').click();
    await app.getText('Shift saved').waitFor();
  });

  await test.step('add a question', async () => {
    await app.openTab('Questions');
    await app.getButton('Add question').click();
    await app.getByRole('checkbox', 'Clock in').click();
    await submitForm(app, {Question: QUESTION_TEXT});
  });

  await test.step('register a tablet', async () => {
    await app.openTab('Dashboard');
    await app.getButton('Get a registration code').click();
    const code = await app.page.getByTestId('registration-code').textContent();
    await secondKiosk.openPreview();
    await secondKiosk.submitRegistrationCode(code.replace(' ', ''));
    await app.getText('Tablet registered').waitFor();
    await app.getButton('Back').click();
    await expect(app.getText('2 of 3 steps done')).toBeVisible();
  });

  await test.step('see the punch on Today without a refresh', async () => {
    await app.getText('Live').waitFor();
    await secondKiosk.swipeBadge('004217');
    await secondKiosk.getButton('Clock in').click();
    await secondKiosk.getByRole('radio', 'Yes').click();
    await secondKiosk.getButton('Submit').click();
    await expect(app.getButton('Working: 1')).toBeVisible();
  });

  const correctedTime = moment
    .tz(timezoneId)
    .subtract(15, 'minutes')
    .startOf('minute');

  await test.step('correct the punch', async () => {
    await app.getText('Maya Santos').click();
    await app.getButton('Edit').click();
    await app.pickDateTime('Date', correctedTime.format('YYYY-MM-DD'));
    await app.pickDateTime('Time', correctedTime.format('HH:mm'));
    await submitForm(app, {Reason: 'Waited for the tablet'});
    await expect(app.getText('“Waited for the tablet”')).toBeVisible();
  });

  const answers = [{questionText: QUESTION_TEXT, answer: 'yes'}];
  const organization = await openOrganization(login);
  expect(await organization.listPunches()).toMatchObject([
    {superseded: false, answers, punchTime: correctedTime.utc().format()},
    {superseded: true, answers},
  ]);
});
