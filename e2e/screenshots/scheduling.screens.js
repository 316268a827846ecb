import moment from 'moment-timezone';
import {TIME_ZONE} from '../support/api';
import {failRequests, stallRequests, test} from './fixtures';

const PATHS_BY_TAB = {
  Schedules: ['/shifts', '/shifts/week'],
  Jobs: ['/jobs'],
  Questions: ['/questions'],
};

const getDate = dayOffset =>
  moment.tz(TIME_ZONE).add(dayOffset, 'days').format('YYYY-MM-DD');

async function openTab(app, organization, tab) {
  await app.signIn(organization);
  await app.openTab(tab);
}

/** Creates an overnight shift, a split shift, and a last week that partly conflicts. */
async function createSchedule({api, createAssociate}) {
  const job = await api.post('/jobs', {code: 'RCV', name: 'Receiving'});
  const shiftsByName = {
    'Maya Santos': [
      [0, '22:30', '06:30'],
      [-7, '20:00', '23:00'],
    ],
    'Jon Weber': [
      [0, '06:00', '10:00'],
      [0, '14:00', '18:00'],
      [-7, '06:00', '10:00'],
    ],
    'María Guadalupe Hernández-Villanueva': [[-7, '10:45', '19:15']],
  };
  for (const [index, displayName] of Object.keys(shiftsByName).entries()) {
    const {id} = await createAssociate({displayName, badgeId: `100${index}`});
    for (const [dayOffset, start, end] of shiftsByName[displayName]) {
      const shift = {date: getDate(dayOffset), start, end};
      await api.post('/shifts', {associateId: id, jobId: job.id, ...shift});
    }
  }
}

test('schedule and shift editor', async ({
  app,
  page,
  t,
  demo,
  captureScreen,
}) => {
  await openTab(app, demo, 'Schedules');
  const shift = page.getByRole('button', {name: /^Amal Haddad, /}).first();
  await shift.waitFor();
  await captureScreen('schedules');
  await shift.click();
  await captureScreen('shift-editor');
  await app.getButton(t('schedules.deletion.action')).click();
  await captureScreen('shift-delete');
});

test('repeat', async ({app, t, organization, captureScreen}) => {
  await createSchedule(organization);
  await openTab(app, organization, 'Schedules');
  await app.getButton(t('schedules.add')).click();
  await app.pickOption(t('schedules.editor.associate'), 'Jon Weber');
  await app.getByRole('switch', t('schedules.repeat.title')).click();
  await app.getText(t('schedules.repeat.until')).scrollIntoViewIfNeeded();
  await captureScreen('shift-repeat');
  await app.getButton(t('schedules.repeat.submit', {count: 4})).click();
  await app.page.getByRole('alert').waitFor();
  await captureScreen('shift-overlap');
});

test('copy last week', async ({app, t, organization, captureScreen}) => {
  await createSchedule(organization);
  await openTab(app, organization, 'Schedules');
  await app.getButton(t('schedules.copy.action')).click();
  await captureScreen('schedules-copy');
  await app.getButton(t('schedules.copy.confirm')).click();
  await app.getButton(t('common.done')).waitFor();
  await captureScreen('schedules-copy-report');
  await app.getButton(t('common.done')).click();
  await captureScreen('schedules-overnight');
});

test('offline', async ({app, t, demo, captureScreen}) => {
  await openTab(app, demo, 'Schedules');
  await app.getText('Amal Haddad').first().waitFor();
  await app.setOffline(true);
  await app.getButton(t('schedules.copy.action')).click();
  await app.getButton(t('schedules.copy.confirm')).click();
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('schedules-offline');
});

test('jobs', async ({app, demo, captureScreen}) => {
  await openTab(app, demo, 'Jobs');
  const job = app.page.getByRole('button', {name: /CC-410/});
  await job.waitFor();
  await captureScreen('jobs');
  await job.click();
  await captureScreen('job-editor');
});

test('questions', async ({app, t, demo, captureScreen}) => {
  await openTab(app, demo, 'Questions');
  const question = app.getText('Did you get your full meal break?');
  await question.waitFor();
  await captureScreen('questions');
  await question.click();
  await app.getByRole('radio', 'No, I was asked to work').click();
  await captureScreen('question-editor');
  await app.getButton(t('questions.deletion.action')).click();
  await captureScreen('question-delete');
});

test('new question', async ({app, t, organization, captureScreen}) => {
  await openTab(app, organization, 'Questions');
  await app.getButton(t('questions.add')).click();
  await captureScreen('question-new');
  await app.getByRole('radio', t('questions.types.choice')).click();
  await app.getButton(t('common.save')).click();
  await captureScreen('question-invalid');
});

test('schedule without matches', async ({app, t, demo, captureScreen}) => {
  await openTab(app, demo, 'Schedules');
  await app.getInput(t('common.search')).fill('Zzz');
  await app.getText(t('common.noMatches')).waitFor();
  await captureScreen('schedules-no-matches');
});

test('invalid shift', async ({app, t, organization, captureScreen}) => {
  await openTab(app, organization, 'Schedules');
  await app.getButton(t('schedules.add')).click();
  await app.pickDateTime(t('schedules.editor.start'), '10:48');
  await app.pickDateTime(t('schedules.editor.end'), '10:48');
  await app.getButton(t('common.save')).click();
  await app.getText(t('schedules.editor.endEqualsStart')).waitFor();
  await captureScreen('shift-invalid');
});

test('inactive job', async ({app, t, organization, captureScreen}) => {
  const jobs = [
    {code: 'RCV', name: 'Receiving'},
    {code: 'RET', name: 'Holiday returns and refurbishment', active: false},
    {code: 'CC-410', name: 'Facilities', type: 'costCenter', active: false},
  ];
  await Promise.all(jobs.map(job => organization.api.post('/jobs', job)));
  await openTab(app, organization, 'Jobs');
  await app.getText('Facilities').waitFor();
  await captureScreen('jobs-inactive');
  await app.getByRole('tab', t('jobs.filters.costCenter')).click();
  await app.getText(t('jobs.empty.costCenter.title')).waitFor();
  await captureScreen('jobs-cost-centers-empty');
  await app.getInput(t('common.search')).fill('Zzz');
  await app.getText(t('common.noMatches')).waitFor();
  await captureScreen('jobs-no-matches');
  await app.getButton(t('jobs.add')).click();
  await app.getInput(t('jobs.editor.name')).fill('Maintenance');
  await app.getInput(t('jobs.editor.code')).fill('CC-410');
  await app.getButton(t('common.save')).click();
  await app.getText(t('errors.job_code_in_use')).waitFor();
  await captureScreen('job-code-in-use');
});

test('empty job tabs', async ({app, t, organization, captureScreen}) => {
  await openTab(app, organization, 'Jobs');
  await app.getByRole('tab', t('jobs.filters.job')).last().click();
  await app.getText(t('jobs.empty.job.title')).waitFor();
  await captureScreen('jobs-active-empty');
  await app.getByRole('tab', t('jobs.filters.inactive')).click();
  await app.getText(t('jobs.empty.inactive.title')).waitFor();
  await captureScreen('jobs-inactive-empty');
});

test('inactive question', async ({app, t, organization, captureScreen}) => {
  const textQuestion = {
    text: 'Describe any equipment that needs repair before the next shift starts.',
    type: 'text',
    appliesTo: ['out', 'transfer'],
    required: false,
  };
  await organization.api.post('/questions', textQuestion);
  await organization.api.post('/questions', {
    text: 'Do you have a fever?',
    type: 'yesno',
    appliesTo: ['in', 'out', 'breakStart', 'breakEnd', 'transfer'],
    flaggedAnswers: ['yes'],
    active: false,
  });
  await openTab(app, organization, 'Questions');
  await app.getText(textQuestion.text).waitFor();
  await captureScreen('questions-inactive');
  await app.getText(textQuestion.text).click();
  await app.getInput(t('questions.preview.answer')).waitFor();
  await captureScreen('question-text');
});

for (const [tab, paths] of Object.entries(PATHS_BY_TAB)) {
  const name = tab.toLowerCase();

  test(`${name} empty`, async ({app, t, organization, captureScreen}) => {
    await openTab(app, organization, tab);
    await app
      .getText(t([`${name}.empty.title`, `${name}.empty.all.title`]))
      .waitFor();
    await captureScreen(`${name}-empty`);
  });

  test(`${name} loading`, async ({app, page, demo, captureScreen}) => {
    await Promise.all(paths.map(path => stallRequests(page, path)));
    await openTab(app, demo, tab);
    await captureScreen(`${name}-loading`);
  });

  test(`${name} error`, async ({app, page, t, demo, captureScreen}) => {
    await Promise.all(paths.map(path => failRequests(page, path)));
    await openTab(app, demo, tab);
    await app.getButton(t('common.retry')).waitFor();
    await captureScreen(`${name}-error`);
  });
}
