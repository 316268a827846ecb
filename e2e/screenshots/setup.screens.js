import {stallRequests, test} from './fixtures';

test('register device', async ({app, page, t, captureScreen}) => {
  await app.openPreview();
  await app.getInput(t('setup.register.code')).waitFor();
  await captureScreen('setup-register');
  await app.getInput(t('setup.register.code')).fill('K7M2-P9QX');
  await app.getButton(t('setup.register.submit')).click();
  await app.getText(t('errors.code_invalid')).waitFor();
  await captureScreen('setup-register-invalid');
  await app.setOffline(true);
  await app.getButton(t('setup.register.submit')).click();
  await app.getText(t('errors.no_connection')).waitFor();
  await captureScreen('setup-register-offline');
  await app.setOffline(false);
  await stallRequests(page, '/devices/register');
  await app.getButton(t('setup.register.submit')).click();
  await captureScreen('setup-register-saving');
});

test('sign in', async ({app, t, captureScreen}) => {
  await app.openPreview();
  await app.getButton(t('setup.signIn.title')).click();
  await app.submitCredentials({email: 'ana@example.com', password: 'wrong'});
  await app.getText(t('errors.invalid_credentials')).waitFor();
  await captureScreen('setup-sign-in-error');
});

test('create organization', async ({app, t, page, captureScreen}) => {
  await app.openPreview();
  await app.getButton(t('setup.createOrganization.title')).click();
  await captureScreen('setup-create-organization');
  await app.getButton(t('setup.createOrganization.title')).last().click();
  await captureScreen('setup-create-organization-invalid');
  await page.getByRole('button', {name: t('common.timeZone')}).click();
  await captureScreen('setup-time-zone');
});
