import {randomUUID} from 'crypto';
import {PASSWORD} from './support/api';
import {expect, test} from './support/fixtures';
import {createAdmin, openSetting} from './support/settings';

async function openAdministrators(app, login) {
  await app.signIn(login);
  await openSetting(app, 'Administrators');
  await app.getText('People who can sign in').waitFor();
}

async function removeAdministrator(app, email) {
  await app.getText(email).click();
  await app.getButton('Remove administrator').click();
  await app.getButton('Remove').click();
}

test('an added administrator can sign in', async ({
  app,
  secondApp,
  organization,
}) => {
  const email = `${randomUUID()}@example.com`;
  await openAdministrators(app, organization);
  await app.getButton('Add administrator').click();
  await app.getInput('Email').fill(email);
  await app.getInput('First password').fill(PASSWORD);
  await app.getButton('Save').click();
  await app.getText(email).waitFor();

  await secondApp.signIn({email, password: PASSWORD});
  await secondApp.openTab('Settings');

  await expect(secondApp.getText('Administrator')).toBeVisible();
});

test('an owner promotes an administrator', async ({app, organization}) => {
  const {email} = await createAdmin(organization, 'admin');
  await openAdministrators(app, organization);
  await app.getText(email).click();

  await app.page.getByRole('radio', {name: 'Owner'}).click();
  await app.getButton('Save').click();

  await expect(app.page.getByRole('button', {name: email})).toContainText(
    'Owner',
  );
});

test('a removed administrator is signed out', async ({
  app,
  secondApp,
  organization,
}) => {
  const login = await createAdmin(organization, 'admin');
  await secondApp.signIn(login);
  await openAdministrators(app, organization);

  await removeAdministrator(app, login.email);

  await expect(secondApp.getButton('Admin sign-in')).toBeVisible();
  await expect(
    secondApp.getText('You were signed out. Sign in again.'),
  ).toBeVisible();
});

test('an owner who removes their own account is signed out', async ({
  app,
  organization,
}) => {
  await createAdmin(organization, 'owner');
  await openAdministrators(app, organization);

  await removeAdministrator(app, organization.email);

  await expect(app.getButton('Admin sign-in')).toBeVisible();
});

test('the last owner cannot be removed', async ({app, organization}) => {
  await openAdministrators(app, organization);

  await removeAdministrator(app, organization.email);

  await expect(app.getText(/The organization needs an owner/)).toBeVisible();
});

test('only an owner is offered changes', async ({app, organization}) => {
  await openAdministrators(app, await createAdmin(organization, 'admin'));

  await expect(app.getText(/Only an owner can add/)).toBeVisible();
  await expect(app.getButton('Add administrator')).toBeHidden();
});
