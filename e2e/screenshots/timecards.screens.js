import moment from 'moment-timezone';
import {TIME_ZONE} from '../support/api';
import {
  getLastWeekTime,
  getTimecardRow,
  openLastWeek,
  seedLastWeek,
  sendDay,
} from '../support/timecards';
import {failRequests, stallRequests, test} from './fixtures';

const WORKDAY = [
  ['in', '08:00'],
  ['out', '16:00'],
];

async function approveAll(app) {
  await app.getButton(app.t('timecards.approval.all')).click();
  await app.getButton(app.t('timecards.approval.confirm')).click();
  await app.getText(app.t('timecards.statuses.approved')).first().waitFor();
}

test('list and detail', async ({app, page, t, demo, captureScreen}) => {
  await openLastWeek(app, demo);
  await app.getButton(t('timecards.approval.all')).waitFor();
  await captureScreen('timecards');
  await app.getButton(t('timecards.approval.all')).click();
  await captureScreen('timecards-approve-all');
  await app.getButton(t('common.cancel')).click();
  await getTimecardRow(app, 'Amal Haddad').click();
  await app.getText(t('timecards.days.title')).waitFor();
  await captureScreen('timecard');
  await page
    .getByRole('button', {name: /\d:\d\d.* – .*\d$/})
    .first()
    .click();
  await captureScreen('timecard-day');
});

test('exceptions', async ({app, t, organization, captureScreen}) => {
  const {device, jon} = await seedLastWeek(organization);
  await organization.api.patch('/settings', {overtimeRule: 'california'});
  await sendDay(device, jon, 2, [
    ['in', '05:00'],
    ['out', '22:30'],
  ]);
  await sendDay(device, jon, 3, [
    ['in', '09:00'],
    ['breakStart', '13:00'],
    ['out', '17:00'],
  ]);
  await device.reportUnsentCount(3);
  await openLastWeek(app, organization);
  await app.getText(t('timecards.exceptionCount', {count: 3})).click();
  await app.getButton(t('timecards.addClockOut')).waitFor();
  await captureScreen('timecard-exceptions');
  await app.getButton(t('timecards.approval.action')).click();
  await captureScreen('timecard-approve-anyway');
  await app.getButton(t('common.cancel')).click();
  await app.getButton(t('timecards.export.title')).click();
  await app.getButton(t('timecards.export.create')).waitFor();
  await captureScreen('timecard-export-checks');
});

test('earlier exceptions', async ({app, t, organization, captureScreen}) => {
  const associate = await organization.createAssociate();
  const device = await organization.registerDevice();
  await device.sendPunch(associate, 'out', '2000-01-01T12:00Z');
  await sendDay(device, associate, -1, [['in', '22:00']]);
  await sendDay(device, associate, 1, WORKDAY);
  await openLastWeek(app, organization);
  await app.getText(t('timecards.exceptionCount', {count: 2})).click();
  await app.getButton(t('timecards.addClockOut')).waitFor();
  await captureScreen('timecard-earlier-exceptions');
  await app.getButton(t('timecards.addClockOut')).click();
  await app.getInput(t('punches.editor.reason')).waitFor();
  await captureScreen('timecard-earlier-clock-out');
});

test('approved and changed', async ({app, t, organization, captureScreen}) => {
  await seedLastWeek(organization);
  await openLastWeek(app, organization);
  await app
    .getText(t('timecards.approvedProgress', {count: 2, approvedCount: 0}))
    .waitFor();
  await getTimecardRow(app, 'Maya Santos').click();
  await app.getButton(t('timecards.approval.action')).click();
  await app.getButton(t('timecards.reopening.action')).waitFor();
  await captureScreen('timecard-approved');
  const [firstPunch] = await organization.listPunches();
  await organization.api.post(`/punches/${firstPunch.id}/corrections`, {
    punchTime: new Date(getLastWeekTime(1, '07:30')).toISOString(),
    reason: 'Started early',
  });
  await app.getButton(t('timecards.approval.again')).waitFor();
  await captureScreen('timecard-changed');
});

test('monthly period', async ({app, t, organization, captureScreen}) => {
  await seedLastWeek(organization);
  await organization.api.patch('/settings', {payPeriod: 'monthly'});
  await app.signIn(organization);
  await app.openTab('Timecards');
  await getTimecardRow(app, 'Maya Santos').click();
  await app.getText(t('timecards.days.title')).waitFor();
  await captureScreen('timecard-monthly');
});

test('export', async ({app, page, t, organization, captureScreen}) => {
  await seedLastWeek(organization);
  await openLastWeek(app, organization);
  await app.getButton(t('timecards.approval.all')).waitFor();
  await app.getButton(t('timecards.export.title')).click();
  let injectedFields = {status: 'running', progressPercent: 42};
  await page.route('**/exports/*', async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: {...(await response.json()), ...injectedFields},
    });
  });
  await app.getButton(t('timecards.export.create')).click();
  await app.getText(t('timecards.export.running', {percent: 42})).waitFor();
  await captureScreen('timecard-export-progress');
  injectedFields = {status: 'failed', failureCode: 'export_failed'};
  await app.getText(t('errors.export_failed')).waitFor();
  await captureScreen('timecard-export-failed');
  injectedFields = {};
  await app.getButton(t('timecards.export.create')).click();
  await app.getButton(t('timecards.export.share')).waitFor();
  await captureScreen('timecard-export-ready');
  await organization.api.patch('/settings', {overtimeRule: 'none'});
  await app.getText(t('timecards.export.outdated')).waitFor();
  await captureScreen('timecard-export-outdated');
});

test('empty and pay settings', async ({
  app,
  t,
  organization,
  captureScreen,
}) => {
  await organization.api.patch('/settings', {
    payPeriod: 'biweekly',
    overtimeRule: 'california',
  });
  await app.signIn(organization);
  await app.openTab('Timecards');
  await app.getText(t('timecards.empty.all.title')).waitFor();
  await captureScreen('timecards-empty');
  await app.getByRole('tab', t('timecards.filters.exceptions')).click();
  await app.getText(t('timecards.empty.exceptions.title')).waitFor();
  await captureScreen('timecards-no-exceptions');
  await app.getButton(t('timecards.settings.title')).click();
  await captureScreen('pay-settings');
});

test('loading', async ({app, page, demo, captureScreen}) => {
  await stallRequests(page, '/timecards');
  await openLastWeek(app, demo);
  await captureScreen('timecards-loading');
});

test('error', async ({app, page, t, demo, captureScreen}) => {
  await failRequests(page, '/timecards');
  await openLastWeek(app, demo);
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('timecards-error');
});

test('summary error', async ({app, page, t, demo, captureScreen}) => {
  await failRequests(page, '/timecard-summary');
  await openLastWeek(app, demo);
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('timecards-summary-error');
});

test('corrected day', async ({app, t, organization, captureScreen}) => {
  const {maya} = await seedLastWeek(organization);
  const [firstPunch] = await organization.listPunches();
  await organization.api.post(`/punches/${firstPunch.id}/corrections`, {
    punchTime: new Date(getLastWeekTime(1, '07:30')).toISOString(),
    reason: 'Started early',
  });
  await organization.api.post('/shifts', {
    associateId: maya.id,
    date: moment.tz(getLastWeekTime(1), TIME_ZONE).format('YYYY-MM-DD'),
    start: '08:00',
    end: '16:30',
  });
  await openLastWeek(app, organization);
  await getTimecardRow(app, maya.displayName).click();
  await app.getText(t('timecards.days.corrected')).waitFor();
  await captureScreen('timecard-corrected');
});

test('offline', async ({app, page, t, demo, captureScreen}) => {
  await openLastWeek(app, demo);
  await app.getButton(t('timecards.approval.all')).click();
  await page.context().setOffline(true);
  await app.getButton(t('timecards.approval.confirm')).click();
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('timecards-offline');
});

test('statuses', async ({app, t, organization, captureScreen}) => {
  const {device} = await seedLastWeek(organization);
  const maria = await organization.createAssociate({
    displayName: 'María Fernanda Castellanos-Whitfield',
    badgeId: '1002',
  });
  await sendDay(device, maria, 1, WORKDAY);
  await openLastWeek(app, organization);
  await approveAll(app);
  await sendDay(device, maria, 2, WORKDAY);
  await device.sendPunch(maria, 'in', getLastWeekTime(3, '08:00'));
  // Selecting the period again reloads the summary, which otherwise only polls.
  await app.getButton(t('timecards.nextPeriod')).click();
  await app.getText(t('timecards.statuses.empty')).first().waitFor();
  await app.getButton(t('timecards.previousPeriod')).click();
  await app.getText(t('timecards.statuses.changed')).waitFor();
  await app.getText('58:30').waitFor();
  await captureScreen('timecards-statuses');
  await getTimecardRow(app, 'Maya Santos').click();
  await app.getButton(t('timecards.reopening.action')).click();
  await captureScreen('timecard-reopen');
});

test('without hours', async ({app, t, organization, captureScreen}) => {
  const {displayName} = await organization.createAssociate();
  await openLastWeek(app, organization);
  await getTimecardRow(app, displayName).click();
  await app.getText(t('timecards.days.title')).waitFor();
  await captureScreen('timecard-no-hours');
  await app.getButton(t('common.back')).click();
  await app.getByRole('tab', t('timecards.filters.unapproved')).click();
  await app.getText(t('timecards.empty.unapproved.title')).waitFor();
  await captureScreen('timecards-nothing-to-approve');
  await app.getInput(t('common.search')).fill('Zzz');
  await app.getText(t('common.noMatches')).waitFor();
  await captureScreen('timecards-no-matches');
});

test('export without warnings', async ({
  app,
  t,
  organization,
  captureScreen,
}) => {
  const device = await organization.registerDevice();
  await sendDay(device, await organization.createAssociate(), 1, WORKDAY);
  await openLastWeek(app, organization);
  await approveAll(app);
  await app.getButton(t('timecards.export.title')).click();
  await app.getText(t('timecards.checks.ready')).waitFor();
  await captureScreen('timecard-export');
});

test('export loading', async ({app, page, t, organization, captureScreen}) => {
  await stallRequests(page, '/timecard-summary');
  await openLastWeek(app, organization);
  await app.getButton(t('timecards.export.title')).click();
  await app.getByRole('progressbar', t('common.loading')).waitFor();
  await captureScreen('timecard-export-loading');
});

test('export error', async ({app, page, t, organization, captureScreen}) => {
  await failRequests(page, '/timecard-summary');
  await openLastWeek(app, organization);
  await app.getButton(t('timecards.export.title')).click();
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('timecard-export-error');
});
