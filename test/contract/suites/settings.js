import {DEFAULT_SETTINGS} from '../../../dev/fakeBackend/database';
import {expectError, expectFieldError} from '../createContractClient';

export function defineSettingsTests(org) {
  test('starts with the default settings', async () => {
    expect(await org.admin.get('/settings')).toEqual({
      ...DEFAULT_SETTINGS,
      name: 'Riverside',
      timeZone: 'UTC',
    });
  });

  test('refuses a setting outside its range', async () => {
    await expectFieldError(
      org.admin.patch('/settings', {minBreakMinutes: 121}),
      'minBreakMinutes',
    );
  });

  test('keeps one identification method', async () => {
    const body = {allowBadge: false, allowQr: false, allowHid: false};
    await expectFieldError(org.admin.patch('/settings', body), 'allowBadge');
  });

  test('lists sites by name', async () => {
    await org.admin.post('/sites', {name: 'Northgate'});
    await org.admin.patch(`/sites/${org.site.id}`, {name: 'Warehouse'});
    expect(await org.listItems('/sites')).toMatchObject([
      {name: 'Northgate'},
      {name: 'Warehouse'},
    ]);
  });

  test('refuses a site name that is in use', async () => {
    await expectError(
      org.admin.post('/sites', {name: org.site.name}),
      409,
      'site_name_in_use',
    );
  });

  test('deletes a site without devices', async () => {
    const {id} = await org.admin.post('/sites', {name: 'Northgate'});
    await org.admin.delete(`/sites/${id}`);
    expect(await org.listItems('/sites')).toEqual([org.site]);
  });

  test('keeps the last site', async () => {
    await expectError(
      org.admin.delete(`/sites/${org.site.id}`),
      409,
      'last_site',
    );
  });

  test('keeps a site that has devices', async () => {
    await org.admin.post('/sites', {name: 'Northgate'});
    await expectError(
      org.admin.delete(`/sites/${org.site.id}`),
      409,
      'site_in_use',
    );
  });

  test('refuses a job code that is in use', async () => {
    const {id} = await org.createJob({code: 'SHP'});
    await org.createJob({code: 'PCK'});
    await expectError(
      org.admin.patch(`/jobs/${id}`, {code: 'pck'}),
      409,
      'job_code_in_use',
    );
  });

  test('renames a job', async () => {
    const job = await org.createJob();
    expect(await org.admin.patch(`/jobs/${job.id}`, {name: 'Packing'})).toEqual(
      {...job, name: 'Packing'},
    );
  });

  test('deactivates a deleted job', async () => {
    const job = await org.createJob();
    await org.admin.delete(`/jobs/${job.id}`);
    expect(await org.listItems('/jobs', {active: false})).toEqual([
      {...job, active: false},
    ]);
  });

  test('moves a question to a new order', async () => {
    await org.createQuestion({text: 'First'});
    const {id} = await org.createQuestion({text: 'Second'});
    await org.admin.patch(`/questions/${id}`, {order: 0});
    expect(await org.listItems('/questions')).toMatchObject([
      {text: 'Second', order: 0},
      {text: 'First', order: 1},
    ]);
  });

  test('requires two options for a choice question', async () => {
    await expectFieldError(
      org.createQuestion({type: 'choice', options: ['Only']}),
      'options',
    );
  });

  test('deletes a question', async () => {
    await org.admin.delete(`/questions/${(await org.createQuestion()).id}`);
    expect(await org.listItems('/questions')).toEqual([]);
  });
}
