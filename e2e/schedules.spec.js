import {expect, test} from './support/fixtures';

// The tests select the week of Sunday, March 3, 2030 through the app's clock.
const NOW = new Date('2030-03-06T12:00:00-05:00');
const MONDAY_SHIFT = {date: '2030-03-04', start: '22:00', end: '06:00'};
const MONDAY_LABEL = 'Maya Santos, Mon, Mar 4, 10:00 PM – 6:00 AM, Overnight';

async function openSchedules(app, organization, shifts = []) {
  const {id} = await organization.createAssociate();
  for (const shift of shifts) {
    await organization.api.post('/shifts', {associateId: id, ...shift});
  }
  await app.page.clock.setSystemTime(NOW);
  await app.signIn(organization);
  await app.openTab('Schedules');
}

const openCell = (app, date) =>
  app.getButton(`Add shift for Maya Santos on ${date}`).click();

async function listShiftDates({api}) {
  return (await api.get('/shifts')).items.map(shift => shift.date);
}

test('adds a shift from a cell of the grid', async ({app, organization}) => {
  await organization.api.post('/jobs', {code: 'PAK', name: 'Packing'});
  await openSchedules(app, organization);
  await openCell(app, 'Tue, Mar 5');

  await app.pickDateTime('End', '15:30');
  await app.pickOption('Job', 'Packing');
  await app.getButton('Save').click();

  await expect(
    app.getButton('Maya Santos, Tue, Mar 5, 9:00 AM – 3:30 PM, Packing'),
  ).toBeVisible();
});

test('totals the hours of the week', async ({app, organization}) => {
  const fridayShift = {date: '2030-03-08', start: '09:00', end: '13:30'};

  await openSchedules(app, organization, [MONDAY_SHIFT, fridayShift]);

  await expect(app.getText('12.5 h')).toBeVisible();
});

test('starts the week on the workweek start day', async ({
  app,
  organization,
}) => {
  await organization.api.patch('/settings', {workweekStartDay: 4});

  await openSchedules(app, organization);

  await expect(app.getText('Feb 28 – Mar 6')).toBeVisible();
});

test('shows the week that a shift was moved to', async ({
  app,
  organization,
}) => {
  await openSchedules(app, organization, [MONDAY_SHIFT]);
  await app.getButton(MONDAY_LABEL).click();

  await app.pickDateTime('Date', '2030-03-18');
  await app.getButton('Save').click();

  await expect(
    app.getButton(MONDAY_LABEL.replace('Mar 4', 'Mar 18')),
  ).toBeVisible();
});

test('names the shift that a new one overlaps', async ({app, organization}) => {
  await openSchedules(app, organization, [MONDAY_SHIFT]);
  await openCell(app, 'Tue, Mar 5');

  await app.pickDateTime('Start', '05:00');
  await app.getButton('Save').click();

  await expect(app.page.getByRole('alert')).toContainText(
    'shift on Mon, Mar 4, 10:00 PM – 6:00 AM',
  );
});

test('refuses a shift that ends when it starts', async ({
  app,
  organization,
}) => {
  await openSchedules(app, organization);
  await openCell(app, 'Tue, Mar 5');

  await app.pickDateTime('End', '09:00');
  await app.getButton('Save').click();

  await expect(app.getText('The end must differ from the start')).toBeVisible();
});

test('deletes a shift', async ({app, organization}) => {
  await openSchedules(app, organization, [MONDAY_SHIFT]);
  await app.getButton(MONDAY_LABEL).click();

  await app.getButton('Delete shift').click();
  await app.getButton('Delete').click();

  await expect(app.getText('0 h')).toBeVisible();
});

test('repeats a shift on the selected weekdays', async ({
  app,
  organization,
}) => {
  await openSchedules(app, organization);
  await openCell(app, 'Tue, Mar 5');

  await app.getByRole('switch', 'Repeat weekly').click();
  await app.getByRole('checkbox', 'Thu').click();
  await app.pickDateTime('Until', '2030-03-12');
  await app.getButton('Add 3 shifts').click();

  await expect
    .poll(() => listShiftDates(organization))
    .toEqual(['2030-03-05', '2030-03-07', '2030-03-12']);
});

test('reports what copying last week skipped', async ({app, organization}) => {
  await openSchedules(app, organization, [
    MONDAY_SHIFT,
    {date: '2030-02-26', start: '05:00', end: '13:00'},
    {date: '2030-02-27', start: '05:00', end: '13:00'},
  ]);

  await app.getButton('Copy last week').click();
  await app.getButton('Copy shifts').click();

  await expect(app.page.getByRole('dialog')).toContainText(
    /1 shift copied.*1 shift skipped.*Maya Santos.*Tue, Mar 5.*Overlaps/,
  );
});

test('lists the selected day on a phone', async ({app, organization}) => {
  await openSchedules(app, organization, [MONDAY_SHIFT]);
  await app.page.setViewportSize({width: 390, height: 844});

  await app.getByRole('tab', 'Monday, March 4').click();

  await expect(app.getText('10:00 PM – 6:00 AM')).toBeVisible();
});

test('offers a job beyond the first page of jobs', async ({
  app,
  organization,
}) => {
  test.slow();
  for (let number = 1000; number <= 1500; number++) {
    await organization.api.post('/jobs', {
      code: `J${number}`,
      name: `Line ${number}`,
    });
  }
  await openSchedules(app, organization);
  await openCell(app, 'Tue, Mar 5');

  await app.getButton('Job: No job').click();
  await app.page.getByRole('dialog').getByLabel('Search').fill('J1500');

  await expect(app.getText('Line 1500')).toBeVisible();
});
