import {expect, test} from './support/fixtures';

test('refuses a badge ID that is already in use', async ({
  app,
  organization,
}) => {
  await organization.createAssociate({badgeId: '1001'});
  await app.signIn(organization);
  await app.openTab('Associates');
  await app.getButton('Add associate').click();

  await app.getInput('Name').fill('Jon Weber');
  await app.getInput('Badge ID').fill('1001');
  await app.getButton('Save').click();

  await expect(app.getText('Badge ID already in use')).toBeVisible();
});

test('lists a new associate after saving', async ({app, organization}) => {
  await app.signIn(organization);
  await app.openTab('Associates');
  await app.getButton('Add first associate').click();

  await app.getInput('Name').fill('Jon Weber');
  await app.getInput('Badge ID').fill('004217');
  await app.getButton('Save').click();

  await expect(app.getText('Badge 004217')).toBeVisible();
});

test('asks before discarding edits', async ({app, organization}) => {
  await app.signIn(organization);
  await app.openTab('Associates');
  await app.getButton('Add associate').click();
  await app.getInput('Name').fill('Jon Weber');

  await app.getButton('Back').click();

  await expect(app.getText('Discard your changes?')).toBeVisible();
});
