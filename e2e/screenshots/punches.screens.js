import {randomUUID} from 'crypto';
import {getLastWeekTime} from '../support/timecards';
import {failRequests, stallRequests, test} from './fixtures';

const PORTRAIT_SVG = `<svg width="480" height="640" style="background: #c9d6e2">
  <circle cx="240" cy="250" r="110" fill="#5d7185" />
  <ellipse cx="240" cy="620" rx="220" ry="230" fill="#5d7185" />
</svg>`;

const getRow = (page, name) => page.getByRole('button', {name}).first();

async function openPunches(app, organization) {
  await app.signIn(organization);
  await app.openTab('Punches');
}

test('list and filters', async ({app, page, t, demo, captureScreen}) => {
  await openPunches(app, demo);
  await getRow(page, t('punches.types.in')).waitFor();
  await captureScreen('punches');
  await app.getByRole('tab', t('punches.filters.needsReview')).click();
  await app.getButton(t('punches.review.allAction')).waitFor();
  await captureScreen('punches-to-review');
  await app.getButton(t('punches.review.allAction')).click();
  await captureScreen('punches-review-all');
  await app.getButton(t('common.cancel')).click();
  await getRow(page, t('punches.reasons.duplicate_punch.label')).click();
  await app.getText(t('punches.detail.facts')).waitFor();
  await captureScreen('punch-rejected');
  await app.getButton(t('common.back')).click();
  await app.getButton(t('punches.filters.title')).click();
  await app.getByRole('radio', t('punches.filters.presets.week')).click();
  await captureScreen('punches-filter');
  await getRow(page, t('punches.filters.rangeStart')).click();
  await captureScreen('punches-filter-date');
  await app.getButton(t('common.done')).click();
  await getRow(page, t('punches.filters.everyone')).click();
  await page.getByRole('radio').first().waitFor();
  await captureScreen('punches-filter-associate');
  // The time of day decides whose demo punches need a review.
  const {items} = await demo.api.get('/punches?needsReview=true');
  const {displayName} = items[0].associate;
  await app.getInput(t('common.search')).fill(displayName);
  await page.getByRole('radio', {name: displayName}).click();
  await app.getButton(t('punches.filters.apply')).click();
  await app.getText(t('punches.review.count', {count: 1})).waitFor();
  await captureScreen('punches-filtered');
});

test('detail and editor', async ({
  app,
  page,
  t,
  organization,
  captureScreen,
}) => {
  const associate = await organization.createAssociate({
    displayName: 'María Fernanda Castellanos-Whitfield',
  });
  const device = await organization.registerDevice();
  const answer = {
    questionId: randomUUID(),
    questionText: 'Were you injured today?',
    answer: 'yes',
    flagged: true,
  };
  const punch = await device.sendPunch(associate, 'in', '2026-06-01T12:02Z', {
    answers: [answer],
  });
  await device.sendPunch(associate, 'out', '2026-06-01T20:30Z');
  await page.setContent(PORTRAIT_SVG);
  await device.sendPhoto(
    punch,
    await page.locator('svg').screenshot({type: 'jpeg'}),
  );
  const submitReason = async buttonName => {
    await app
      .getInput(t('punches.editor.reason'))
      .fill('Confirmed by the supervisor');
    await app.getButton(buttonName).click();
  };

  await openPunches(app, organization);
  await getRow(page, '8:02').click();
  await page.locator('img').waitFor({state: 'attached'});
  await captureScreen('punch-detail');
  await app.getButton(t('punches.detail.correct')).click();
  await captureScreen('punch-editor');
  await app.getByRole('radio', t('punches.types.out')).click();
  await submitReason(t('common.save'));
  await app.getText(t('punches.conflicts.noClockIn')).waitFor();
  await captureScreen('punch-editor-conflict');
  await app.getByRole('radio', t('punches.types.in')).click();
  await app.pickDateTime(t('punches.editor.time'), '07:45');
  await app.getButton(t('common.save')).click();
  await app.getText(t('punches.history.title')).waitFor();
  await captureScreen('punch-corrected');
  await app.getButton(t('punches.void.action')).click();
  await captureScreen('punch-void');
  await submitReason(t('punches.void.action'));
  await app.getButton(t('punches.rejections.confirm')).waitFor();
  await captureScreen('punch-rejections');
  await app.getButton(t('punches.rejections.confirm')).click();
  await app.getButton(t('punches.detail.restore')).waitFor();
  await captureScreen('punch-voided');
  await app.getButton(t('common.back')).click();
  await captureScreen('punches-voided');
});

test('shift exception', async ({app, page, t, organization, captureScreen}) => {
  const associate = await organization.createAssociate();
  const device = await organization.registerDevice();
  await device.sendPunch(associate, 'in', getLastWeekTime(1, '08:00'));
  await device.sendPunch(associate, 'out', getLastWeekTime(2, '16:00'));
  await openPunches(app, organization);
  await app.getByRole('tab', t('punches.filters.needsReview')).click();
  await app.getButton(t('punches.review.allAction')).click();
  await app.getButton(t('punches.review.allConfirm')).click();
  await app.getText(t('punches.review.skipped', {count: 1})).waitFor();
  await captureScreen('punches-review-skipped');
  await getRow(page, associate.displayName).click();
  await app.getText(t('punches.shiftExceptions.long_shift')).waitFor();
  await captureScreen('punch-shift-exception');
});

test('empty list and new punch', async ({
  app,
  t,
  organization,
  captureScreen,
}) => {
  await openPunches(app, organization);
  await app.getText(t('punches.empty.all.title')).waitFor();
  await captureScreen('punches-empty');
  await app.getButton(t('punches.editor.add')).click();
  await app.pickDateTime(t('punches.editor.date'), '2025-11-02');
  await app.pickDateTime(t('punches.editor.time'), '01:30');
  await app.getButton(t('common.save')).click();
  await app.getText(t('validation.required')).first().waitFor();
  await captureScreen('punch-add');
});

test('loading', async ({app, page, demo, captureScreen}) => {
  await stallRequests(page, '/punches');
  await openPunches(app, demo);
  await captureScreen('punches-loading');
});

test('error', async ({app, page, t, demo, captureScreen}) => {
  await failRequests(page, '/punches');
  await openPunches(app, demo);
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('punches-error');
});

test('detail error', async ({app, page, t, demo, captureScreen}) => {
  const [punch] = (await demo.api.get('/punches?limit=1')).items;
  await failRequests(page, `/punches/${punch.id}`);
  await openPunches(app, demo);
  await getRow(page, punch.associate.displayName).click();
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('punch-error');
});

test('empty filters', async ({app, t, organization, captureScreen}) => {
  const namesByFilter = {
    needsReview: 'punches-to-review-empty',
    flagged: 'punches-flagged-empty',
    rejected: 'punches-rejected-empty',
  };
  await openPunches(app, organization);
  for (const [filter, name] of Object.entries(namesByFilter)) {
    await app.getByRole('tab', t(`punches.filters.${filter}`)).click();
    await app.getText(t(`punches.empty.${filter}.title`)).waitFor();
    await captureScreen(name);
  }
  await app.getButton(t('punches.filters.title')).click();
  await app.getByRole('radio', t('punches.filters.presets.week')).click();
  await app.getButton(t('punches.filters.apply')).click();
  await app.getText(t('common.noMatches')).waitFor();
  await captureScreen('punches-no-matches');
});

test('restoration', async ({app, page, t, organization, captureScreen}) => {
  const associate = await organization.createAssociate();
  const device = await organization.registerDevice();
  const punch = await device.sendPunch(
    associate,
    'in',
    getLastWeekTime(3, '10:48'),
  );
  await organization.api.post(`/punches/${punch.id}/corrections`, {
    voided: true,
    reason: 'Used the wrong badge',
  });
  await openPunches(app, organization);
  await getRow(page, associate.displayName).click();
  await app.getButton(t('punches.detail.restore')).click();
  await app.getInput(t('punches.editor.reason')).fill('It was her own badge');
  await captureScreen('punch-restore');
  await app.getButton(t('common.save')).click();
  await app.getButton(t('punches.void.action')).waitFor();
  await captureScreen('punch-restored');
});

test('detail loading', async ({app, page, t, organization, captureScreen}) => {
  const associate = await organization.createAssociate();
  const device = await organization.registerDevice();
  const punch = await device.sendPunch(associate, 'in');
  await stallRequests(page, `/punches/${punch.id}`);
  await openPunches(app, organization);
  await getRow(page, associate.displayName).click();
  await app.getByRole('progressbar', t('common.loading')).waitFor();
  await captureScreen('punch-loading');
});

test('photo error', async ({app, page, t, organization, captureScreen}) => {
  const associate = await organization.createAssociate();
  const device = await organization.registerDevice();
  const punch = await device.sendPunch(associate, 'in');
  await device.sendPhoto(punch, await page.screenshot({type: 'jpeg'}));
  await failRequests(page, `/punches/${punch.id}/photo`);
  await openPunches(app, organization);
  await getRow(page, associate.displayName).click();
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('punch-photo-error');
});

test('offline', async ({app, t, demo, captureScreen}) => {
  await openPunches(app, demo);
  await app.getByRole('tab', t('punches.filters.needsReview')).click();
  await app.getButton(t('punches.review.allAction')).click();
  await app.setOffline(true);
  await app.getButton(t('punches.review.allConfirm')).click();
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('punches-offline');
});
