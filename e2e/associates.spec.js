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

async function openEditor(app, organization, associate) {
  await app.signIn(organization);
  await app.openTab('Associates');
  await app.getText(associate.displayName).click();
}

for (const readerText of [';004217?', '*004217']) {
  test(`reads ${readerText} into the badge field without saving`, async ({
    app,
    organization,
  }) => {
    await app.signIn(organization);
    await app.openTab('Associates');
    await app.getButton('Add associate').click();

    await app.getInput('Badge ID').pressSequentially(`${readerText}\n`);

    await expect(app.getInput('Badge ID')).toHaveValue('004217');
    await expect(app.getText('This is required')).toBeHidden();
  });
}

test('reactivates an associate', async ({app, organization}) => {
  const associate = await organization.createAssociate({active: false});
  await openEditor(app, organization, associate);

  await app.getButton('Reactivate').click();

  await expect(app.getText('Maya Santos saved')).toBeVisible();
  expect(
    (await organization.api.get(`/associates/${associate.id}`)).active,
  ).toBe(true);
});

test('revokes a QR code', async ({app, organization}) => {
  const associate = await organization.createAssociate();
  const device = await organization.registerDevice();
  const oldCode = await device.api.get(`/qr/${associate.id}`);
  await openEditor(app, organization, associate);

  await app.getButton('Revoke').click();
  await app.getButton('Revoke code').click();

  await expect(app.getText('QR code revoked')).toBeVisible();
  expect(await device.api.get(`/qr/${associate.id}`)).not.toEqual(oldCode);
});

test('deactivates instead of deleting an associate with punches', async ({
  app,
  organization,
}) => {
  const associate = await organization.createAssociate();
  await (await organization.registerDevice()).sendPunch(associate, 'in');
  await openEditor(app, organization, associate);

  await app.getButton('Deactivate associate').click();
  await app.getButton('Deactivate').click();

  await expect(
    app.getText('Maya Santos has punches and is now inactive'),
  ).toBeVisible();
});

test('opens only the punches of the associate', async ({app, organization}) => {
  const associate = await organization.createAssociate();
  const coworker = await organization.createAssociate({
    displayName: 'Jon Weber',
    badgeId: '1002',
  });
  const device = await organization.registerDevice();
  await device.sendPunch(associate, 'in');
  await device.sendPunch(coworker, 'in');
  await openEditor(app, organization, associate);

  await app.getText('Review or correct their times').click();

  await expect(app.getText('Clock in')).toHaveCount(1);
  await expect(app.getText('Jon Weber')).toBeHidden();
});

test("keeps another administrator's change to the badge ID", async ({
  app,
  organization,
}) => {
  const associate = await organization.createAssociate();
  const path = `/associates/${associate.id}`;
  await openEditor(app, organization, associate);
  await app.getInput('Name').fill('Maya Weber');
  await organization.api.patch(path, {badgeId: '9009'});

  await app.getButton('Save').click();

  await app.getText('Maya Weber saved').waitFor();
  expect((await organization.api.get(path)).badgeId).toBe('9009');
});

test('reports a save that fails after leaving the editor', async ({
  app,
  organization,
}) => {
  await openEditor(app, organization, await organization.createAssociate());
  const pendingRoute = new Promise(resolve => {
    app.page.route('**/associates/*', route =>
      route.request().method() === 'PATCH' ? resolve(route) : route.fallback(),
    );
  });
  await app.getInput('Name').fill('Maya Weber');
  await app.getButton('Save').click();
  const route = await pendingRoute;
  await app.getButton('Back').click();
  await app.getInput('Name').waitFor({state: 'detached'});

  await route.abort();

  await expect(
    app.getText('Your changes were not saved. No connection'),
  ).toBeVisible();
});
