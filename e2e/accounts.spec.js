import {randomUUID} from 'crypto';
import {PASSWORD, openOrganization} from './support/api';
import {expect, test} from './support/fixtures';
import {readMessages} from './support/mailbox';
import {openSetting} from './support/settings';

const NEW_PASSWORD = 'another long password';

async function openSignIn(app) {
  await app.openPreview();
  await app.getButton('Admin sign-in').click();
}

async function submitSignUp(app, email) {
  await app.openPreview();
  await app.getButton('Create organization').click();
  await app.getInput('Organization name').fill('Harbor Bakery');
  await app.getInput('Email').fill(email);
  await app.getInput('Password').fill(PASSWORD);
  await app.getInput('Password').press('Enter');
}

async function submitPasswordChange(app, organization, currentPassword) {
  await app.signIn(organization);
  await openSetting(app, 'Change password');
  await app.getInput('Current password').fill(currentPassword);
  await app.getInput('New password').fill(NEW_PASSWORD);
  await app.getButton('Save').click();
}

async function requestResetCode(app, email) {
  await openSignIn(app);
  await app.getButton('Forgot password?').click();
  await app.getInput('Email').fill(email);
  await app.getButton('Send code').click();
  await app.getText('Check your email').waitFor();
}

async function readResetCode(email, messageCount) {
  await expect.poll(() => readMessages(email)).toHaveLength(messageCount);
  return (await readMessages(email)).at(-1).text.match(/\d{8}/)[0];
}

async function submitReset(app, code) {
  await app.getInput('8-digit code').fill(code);
  await app.getInput('New password').fill(NEW_PASSWORD);
  await app.getButton('Save and sign in').click();
}

async function expectNewPassword({email}) {
  const {api} = await openOrganization({email, password: NEW_PASSWORD});
  expect(await api.get('/account')).toMatchObject({email});
}

test('sign-up signs the owner in to the new organization', async ({app}) => {
  await submitSignUp(app, `${randomUUID()}@example.com`);

  await app.openTab('Settings');

  await expect(app.getText(/^Harbor Bakery · /)).toBeVisible();
  await expect(app.getText('Owner')).toBeVisible();
});

test('sign-up refuses an email in use', async ({app, organization}) => {
  await submitSignUp(app, organization.email);

  await expect(app.getText('This email already has an account')).toBeVisible();
});

test('sign-in names a wrong password', async ({app, organization}) => {
  await openSignIn(app);

  await app.submitCredentials({...organization, password: 'wrong password'});

  await expect(app.getText('Wrong email or password')).toBeVisible();
});

test('sign-in offline keeps what was typed', async ({app, organization}) => {
  await openSignIn(app);
  await app.setOffline(true);

  await app.submitCredentials(organization);

  await expect(app.getText('No connection')).toBeVisible();
  await expect(app.getInput('Email')).toHaveValue(organization.email);
});

test('sign-out outlasts a restart', async ({app, page, organization}) => {
  await app.signIn(organization);
  await openSetting(app, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await app.getButton('Admin sign-in').waitFor();

  await page.reload();

  await expect(app.getButton('Admin sign-in')).toBeVisible();
});

test('changes the password', async ({app, organization}) => {
  await submitPasswordChange(app, organization, PASSWORD);

  await expect(app.getText('Password changed')).toBeVisible();
  await expectNewPassword(organization);
});

test('a wrong current password shows beside its field', async ({
  app,
  organization,
}) => {
  await submitPasswordChange(app, organization, 'wrong password');

  await expect(app.getText('This is not your current password')).toBeVisible();
});

test('resets the password with the emailed code', async ({
  app,
  organization,
}) => {
  await requestResetCode(app, organization.email);

  await submitReset(app, await readResetCode(organization.email, 1));

  await expect(app.getByRole('tab', 'Settings')).toBeVisible();
  await expectNewPassword(organization);
});

test('refuses a code that a new one replaced', async ({app, organization}) => {
  await requestResetCode(app, organization.email);
  const firstCode = await readResetCode(organization.email, 1);
  await app.getButton('Send a new code').click();
  await readResetCode(organization.email, 2);

  await submitReset(app, firstCode);

  await expect(app.getText('This code is wrong or has expired')).toBeVisible();
});
