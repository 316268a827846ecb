import {test} from './fixtures';

test('register device', async ({app, t, captureScreen}) => {
  await app.openPreview();
  await app.getInput(t('setup.register.code')).waitFor();
  await captureScreen('setup-register');
  await app.getInput(t('setup.register.code')).fill('K7M2-P9QX');
  await app.getButton(t('setup.register.submit')).click();
  await app.getText(t('errors.code_invalid')).waitFor();
  await captureScreen('setup-register-invalid');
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
  await page.getByRole('button', {name: t('common.timeZone')}).click();
  await captureScreen('setup-time-zone');
});
