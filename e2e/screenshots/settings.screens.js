import {createAdmin, openSetting} from '../support/settings';
import {failRequests, stallRequests, test} from './fixtures';

test('overview and preferences', async ({app, t, demo, captureScreen}) => {
  await app.signIn(demo);
  await app.openTab('Settings');
  await app.getText(demo.email).nth(1).waitFor();
  await captureScreen('settings');
  await openSetting(app, t('settings.preferences.language'));
  await captureScreen('settings-language');
  await app.getButton(t('common.close')).click();
  await openSetting(app, t('settings.preferences.themeMode'));
  await captureScreen('settings-theme');
  await app.getButton(t('common.close')).click();
  await openSetting(app, t('common.signOut'));
  await captureScreen('settings-sign-out');
});

test('overview offline', async ({app, t, demo, captureScreen}) => {
  await app.signIn(demo);
  await openSetting(app, t('settings.organization.title'));
  await app.setOffline(true);
  await app.getButton(t('common.save')).click();
  await app
    .getText(t('common.notSaved', {message: t('errors.no_connection')}))
    .waitFor();
  await captureScreen('settings-save-failed');
  await app.getButton(t('common.back')).click();
  await captureScreen('settings-offline');
});

test('organization', async ({app, page, t, demo, captureScreen}) => {
  await app.signIn(demo);
  await openSetting(app, t('settings.organization.title'));
  await page.getByRole('button', {name: `${t('common.timeZone')}: `}).click();
  await captureScreen('settings-time-zone');
  await page.getByRole('radio', {name: 'Abidjan'}).click();
  await captureScreen('settings-organization');
});

test('time clock', async ({app, t, demo, captureScreen}) => {
  const getSetting = name => app.getInput(t(`settings.fields.${name}.label`));
  await app.signIn(demo);
  await openSetting(app, t('settings.kiosk.title'));
  await captureScreen('settings-time-clock');
  await getSetting('allowBadge').click();
  await getSetting('allowQr').click();
  await getSetting('minBreakMinutes').fill('150');
  await app.getButton(t('common.save')).click();
  await captureScreen('settings-time-clock-invalid');
});

test('administrators', async ({app, t, organization, captureScreen}) => {
  const {email} = await createAdmin(organization, 'admin');
  await app.signIn(organization);
  await openSetting(app, t('accounts.administrators.title'));
  await app.getText(email).waitFor();
  await captureScreen('administrators');
  await app.getButton(t('accounts.administrators.add')).click();
  await captureScreen('administrator-new');
  await app.getButton(t('common.back')).click();
  await app.getText(email).click();
  await captureScreen('administrator-editor');
  await app.getButton(t('accounts.removal.action')).click();
  await captureScreen('administrator-remove');
});

test('administrators read-only', async ({
  app,
  t,
  organization,
  captureScreen,
}) => {
  await app.signIn(await createAdmin(organization, 'admin'));
  await openSetting(app, t('accounts.administrators.title'));
  await app.getText(organization.email).waitFor();
  await captureScreen('administrators-read-only');
});

test('administrators loading', async ({app, page, t, demo, captureScreen}) => {
  await stallRequests(page, '/admins');
  await app.signIn(demo);
  await openSetting(app, t('accounts.administrators.title'));
  await captureScreen('administrators-loading');
});

test('administrators error', async ({app, page, t, demo, captureScreen}) => {
  await failRequests(page, '/admins');
  await app.signIn(demo);
  await openSetting(app, t('accounts.administrators.title'));
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('administrators-error');
});

test('change password', async ({app, t, demo, captureScreen}) => {
  await app.signIn(demo);
  await openSetting(app, t('accounts.changePassword.title'));
  await app
    .getInput(t('accounts.changePassword.currentPassword'))
    .fill('wrong');
  await app.getInput(t('accounts.newPassword')).fill('another long password');
  await app.getButton(t('common.save')).click();
  await app.getText(t('errors.wrong_password')).waitFor();
  await captureScreen('change-password');
});

test('reset password', async ({app, t, captureScreen}) => {
  await app.openPreview();
  await app.getButton(t('setup.signIn.title')).click();
  await captureScreen('setup-sign-in');
  await app.getButton(t('accounts.reset.link')).click();
  await app.getInput(t('common.email')).fill('ana@example.com');
  await captureScreen('reset-email');
  await app.getButton(t('accounts.reset.sendCode')).click();
  await app.getInput(t('accounts.reset.code')).fill('12345678');
  await app.getInput(t('accounts.newPassword')).fill('another long password');
  await app.getButton(t('accounts.reset.submit')).click();
  await app.getText(t('errors.reset_code_invalid')).waitFor();
  await captureScreen('reset-code');
});
