import {expect, test} from './support/fixtures';

const PACKING = {code: 'PAK', name: 'Packing'};

async function openJobs(app, organization, jobs = []) {
  for (const job of jobs) {
    await organization.api.post('/jobs', job);
  }
  await app.signIn(organization);
  await app.openTab('Jobs');
}

async function submitJob(app, {name, code}) {
  await app.getInput('Name').fill(name);
  await app.getInput('Code').fill(code);
  await app.getButton('Save').click();
}

test('lists a new cost center after saving', async ({app, organization}) => {
  await openJobs(app, organization);
  await app.getButton('Add first job').click();

  await app.getByRole('radio', 'Cost center').click();
  await submitJob(app, {name: 'Returns', code: 'CC-410'});

  await expect(app.getText('CC-410 · Cost center')).toBeVisible();
});

test('the empty Cost centers tab starts a cost center', async ({
  app,
  organization,
}) => {
  await openJobs(app, organization, [PACKING]);
  await app.getByRole('tab', 'Cost centers').click();

  await app.getButton('Add a cost center').click();

  await expect(app.getByRole('radio', 'Cost center')).toBeChecked();
});

test('refuses a code that is already in use', async ({app, organization}) => {
  await openJobs(app, organization, [PACKING]);
  await app.getButton('Add job').click();

  await submitJob(app, {name: 'Parking', code: 'pak'});

  await expect(app.getText('Code already in use')).toBeVisible();
});

for (const [action, active] of [
  ['deactivates', true],
  ['reactivates', false],
]) {
  test(`${action} a job`, async ({app, organization}) => {
    await openJobs(app, organization, [{...PACKING, active}]);
    await app.getText('Packing').click();

    await app.getByRole('switch', 'Active').click();
    await app.getButton('Save').click();

    await expect
      .poll(() => organization.api.get('/jobs'))
      .toMatchObject({items: [{active: !active}]});
  });
}
