import {getTimecardRow, openLastWeek, seedLastWeek} from '../support/timecards';
import {failRequests, stallRequests, test} from './fixtures';

const PHONE_VIEWPORT = {width: 390, height: 844};
const STATES = [
  ['loading', stallRequests],
  ['error', failRequests],
];

function waitForState({getButton, page, t}, state) {
  const locator =
    state === 'error'
      ? getButton(t('common.retry'))
      : page.getByRole('progressbar', {name: t('common.loading')});
  return locator.last().waitFor();
}

for (const [state, interceptRequests] of STATES) {
  test(`admin startup ${state}`, async ({
    app,
    page,
    t,
    demo,
    captureScreen,
  }) => {
    await interceptRequests(page, '/settings');
    await app.openPreview();
    await app.getButton(t('setup.signIn.title')).click();
    await app.submitCredentials(demo);
    await waitForState(app, state);
    await captureScreen(`admin-startup-${state}`);
  });

  test(`timecard ${state}`, async ({
    app,
    page,
    organization,
    captureScreen,
  }) => {
    const {maya} = await seedLastWeek(organization);
    await interceptRequests(page, `/timecards/${maya.id}`);
    await openLastWeek(app, organization);
    await getTimecardRow(app, maya.displayName).click();
    await waitForState(app, state);
    await captureScreen(`timecard-${state}`);
  });

  test(`sites ${state}`, async ({app, page, t, demo, captureScreen}) => {
    await interceptRequests(page, '/sites');
    await app.signIn(demo);
    await app.openTab('Devices');
    await app.getButton(t('devices.sites.title')).click();
    await waitForState(app, state);
    await captureScreen(`sites-${state}`);
  });

  test(`device ${state}`, async ({app, page, organization, captureScreen}) => {
    const {deviceId} = await organization.registerDevice('Loading dock');
    await interceptRequests(page, `/devices/${deviceId}`);
    await app.signIn(organization);
    await app.openTab('Devices');
    await app.getText('Loading dock').click();
    await waitForState(app, state);
    await captureScreen(`device-${state}`);
  });

  test(`registration ${state}`, async ({
    app,
    page,
    t,
    organization,
    captureScreen,
  }) => {
    await interceptRequests(page, '/registration-codes');
    await app.signIn(organization);
    await app.getButton(t('dashboard.setup.hasDevice.action')).click();
    await waitForState(app, state);
    await captureScreen(`registration-${state}`);
  });

  test(`late associates ${state}`, async ({
    app,
    page,
    t,
    demo,
    captureScreen,
  }) => {
    await interceptRequests(page, '/dashboard/late-shifts');
    await app.signIn(demo);
    await page
      .getByRole('button', {name: `${t('dashboard.counts.lateCount')}: `})
      .click();
    await waitForState(app, state);
    await captureScreen(`today-late-${state}`);
  });
}

test('More', async ({app, page, demo, captureScreen}) => {
  await app.signIn(demo);
  await page.setViewportSize(PHONE_VIEWPORT);
  await app.openTab('More');
  await captureScreen('more', ['phone']);
});

test('empty state on a landscape phone', async ({
  app,
  t,
  organization,
  captureScreen,
}) => {
  await app.signIn(organization);
  await app.openTab('Associates');
  await app.getText(t('associates.empty.title')).waitFor();
  await captureScreen('associates-empty', ['landscapePhone']);
  await app.openTab('Timecards');
  await app.getText(t('timecards.empty.all.title')).waitFor();
  await captureScreen('timecards-empty', ['landscapePhone']);
});

test('new associate', async ({app, page, t, organization, captureScreen}) => {
  await app.signIn(organization);
  await app.openTab('Associates');
  await app.getButton(t('associates.empty.action')).click();
  await app.getInput(t('associates.editor.badgeId')).fill('10-01');
  await app.getButton(t('common.save')).click();
  await app.getText(t('associates.editor.badgePattern')).waitFor();
  await captureScreen('associate-invalid');
  await app.getButton(t('common.back')).click();
  await captureScreen('discard-changes');
  await app.getButton(t('common.discard.cancel')).click();
  await app.getInput(t('associates.editor.name')).fill('Jon Weber');
  await app.getInput(t('associates.editor.badgeId')).fill('1001');
  await stallRequests(page, '/associates');
  await app.getButton(t('common.save')).click();
  await captureScreen('associate-saving');
});

test('lists without matches', async ({app, t, organization, captureScreen}) => {
  await organization.createAssociate({active: false});
  await app.signIn(organization);
  await app.openTab('Associates');
  await app.getText('Maya Santos').waitFor();
  await captureScreen('associates-inactive');
  await app.getInput(t('common.search')).fill('Zoe');
  await app.getText(t('common.noMatches')).waitFor();
  await captureScreen('associates-no-matches');
  await app.openTab('Devices');
  await app.getByRole('tab', t('devices.filters.retired.label')).click();
  await app.getText(t('devices.filters.retired.emptyTitle')).waitFor();
  await captureScreen('devices-retired-empty');
});

test('new job and site', async ({app, t, demo, captureScreen}) => {
  await app.signIn(demo);
  await app.openTab('Jobs');
  await app.getButton(t('jobs.add')).click();
  await captureScreen('job-new');
  await app.getButton(t('common.back')).click();
  await app.openTab('Devices');
  await app.getButton(t('devices.sites.title')).click();
  await app.getButton(t('devices.sites.add')).click();
  await captureScreen('site-new');
});

test('pickers', async ({app, page, t, demo, captureScreen}) => {
  await app.signIn(demo);
  await app.openTab('Schedules');
  await app.getButton(t('schedules.add')).click();
  await page
    .getByRole('button', {name: `${t('schedules.editor.start')}: `})
    .click();
  await captureScreen('time-picker');
  await app.getButton(t('common.close')).click();
  await page.getByRole('button', {name: t('jobs.none')}).click();
  await page.getByRole('radio', {name: 'Packing'}).waitFor();
  await captureScreen('job-picker');
});

test('picker with a long value', async ({
  app,
  page,
  t,
  organization,
  captureScreen,
}) => {
  const displayName = 'María Guadalupe Fernández de la Cruz-Villaseñor';
  await organization.createAssociate({displayName});
  await organization.createAssociate({badgeId: '1001'});
  await app.signIn(organization);
  await app.openTab('Schedules');
  await app.getButton(t('schedules.add')).first().click();
  await page.getByRole('button', {name: t('common.select')}).click();
  const option = page.getByRole('radio', {name: displayName});
  await option.waitFor();
  await captureScreen('associate-picker-long-name');
  await option.click();
  await captureScreen('picker-long-value');
});
