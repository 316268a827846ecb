import {failRequests, stallRequests, test} from './fixtures';

test('list and editor', async ({app, t, demo, captureScreen}) => {
  await app.signIn(demo);
  await app.openTab('Associates');
  await app.getText('Amal Haddad').waitFor();
  await captureScreen('associates');
  await app.getText('Amal Haddad').click();
  await captureScreen('associate-editor');
  await app.getButton(t('associates.deactivation.action')).click();
  await captureScreen('associate-deactivate');
});

test('inactive', async ({app, t, organization, captureScreen}) => {
  await organization.createAssociate({active: false});
  await app.signIn(organization);
  await app.openTab('Associates');
  await app.getText('Maya Santos').click();
  await captureScreen('associate-inactive');
  await app.getButton(t('associates.qr.revoke')).click();
  await captureScreen('associate-revoke-qr');
});

test('long name', async ({app, t, organization, captureScreen}) => {
  const displayName = 'María Guadalupe Fernández de la Cruz-Villaseñor';
  await organization.createAssociate({
    displayName,
    badgeId: '00421700421700421700',
  });
  await app.signIn(organization);
  await app.openTab('Associates');
  await app.getText(displayName).waitFor();
  await app.getByRole('tab', t('statuses.off')).click();
  await captureScreen('associates-long-name');
  await app.getText(displayName).click();
  await app.getButton(t('associates.deletion.action')).click();
  await captureScreen('associate-delete');
});

test('offline', async ({app, t, demo, captureScreen}) => {
  await app.signIn(demo);
  await app.openTab('Associates');
  await app.getText('Amal Haddad').waitFor();
  await app.getByRole('tab', t('statuses.inactive')).click();
  await app.setOffline(true);
  await app.getByRole('tab', t('statuses.break')).click();
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('associates-offline');
});

test('empty', async ({app, t, organization, captureScreen}) => {
  await app.signIn(organization);
  await app.openTab('Associates');
  await app.getText(t('associates.empty.title')).waitFor();
  await captureScreen('associates-empty');
});

test('loading', async ({app, page, demo, captureScreen}) => {
  await stallRequests(page, '/associates');
  await app.signIn(demo);
  await app.openTab('Associates');
  await captureScreen('associates-loading');
});

test('error', async ({app, page, t, demo, captureScreen}) => {
  await failRequests(page, '/associates');
  await app.signIn(demo);
  await app.openTab('Associates');
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('associates-error');
});
