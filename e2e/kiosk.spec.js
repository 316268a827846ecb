import {createOrganization} from './support/api';
import {expect, test} from './support/kioskFixtures';

test('reads cards after a visit to My schedule', async ({
  kiosk,
  page,
  organization,
  associate,
}) => {
  await organization.createAssociate({
    displayName: 'Jon Weber',
    badgeId: '1002',
  });
  await organization.createAssociate({
    displayName: 'Pia Conti',
    badgeId: '1003',
  });
  await kiosk.registerTablet(organization);
  await kiosk.swipeBadge(associate.badgeId);
  await kiosk.getButton('My schedule').click();
  await kiosk.getButton('Back').click();
  await kiosk.getButton('Done').click();

  await page.keyboard.type('1002\n');
  await expect(kiosk.getText('Hi, Jon Weber')).toBeVisible();
  await page.keyboard.type('1003\n');

  await expect(kiosk.getText('Hi, Pia Conti')).toBeVisible();
  await expect(page.getByTestId('reader-input')).toHaveAttribute(
    'virtualkeyboardpolicy',
    'manual',
  );
});

test('stores a framed card read with the method hid', async ({
  kiosk,
  organization,
  associate,
}) => {
  await kiosk.registerTablet(organization);

  await kiosk.swipeBadge(`;${associate.badgeId}?`);
  await kiosk.getButton('Clock in').click();

  await expect.poll(organization.listPunches).toMatchObject([{method: 'hid'}]);
});

test('scans a QR code offline from the cache', async ({
  kiosk,
  organization,
  associate,
}) => {
  await kiosk.registerTablet(organization);
  const image = await kiosk.captureQrCode(associate.badgeId);
  await kiosk.setOffline(true);

  await kiosk.scanImage(image);

  await expect(kiosk.getText('Hi, Maya Santos')).toBeVisible();
});

test('refuses a code that was regenerated on another tablet', async ({
  kiosk,
  page,
  organization,
  associate,
  otherTablet,
}) => {
  await page.routeWebSocket(/socket\.io/, () => {});
  await kiosk.registerTablet(organization);
  const image = await kiosk.captureQrCode(associate.badgeId);
  await otherTablet.api.post('/qr/regenerate', {associateId: associate.id});

  await kiosk.scanImage(image);

  await expect(page.getByText('QR code not recognized')).toBeVisible();
});

for (const camera of ['denied', 'unavailable']) {
  test(`points to badge entry when the camera is ${camera}`, async ({
    kiosk,
    organization,
  }) => {
    await kiosk.registerTablet(organization, `?camera=${camera}`);

    await kiosk.getButton('Scan QR').click();

    await expect(
      kiosk.getText('You can enter your badge ID instead.'),
    ).toBeVisible();
  });

  test(`flags a punch without its photo when the camera is ${camera}`, async ({
    kiosk,
    organization,
    associate,
  }) => {
    await organization.api.patch('/settings', {punchPhoto: true});
    await kiosk.registerTablet(organization, `?camera=${camera}`);

    await kiosk.swipeBadge(associate.badgeId);
    await kiosk.getButton('Clock in').click();

    await expect
      .poll(organization.listPunches)
      .toMatchObject([{flagReasons: ['photo_missing']}]);
  });
}

test('asks for the camera and uploads the punch photo', async ({
  kiosk,
  organization,
  associate,
}) => {
  await organization.api.patch('/settings', {punchPhoto: true});
  await kiosk.registerTablet(organization, '?camera=undetermined');

  await kiosk.completePunch(associate.badgeId, 'in');

  const [{id}] = await organization.listPunches();
  await expect
    .poll(() => organization.api.get(`/punches/${id}`))
    .toMatchObject({hasPhoto: true, flagged: false});
});

test.describe('offline, after an earlier identification', () => {
  test.beforeEach(async ({kiosk, organization}) => {
    const {badgeId} = await organization.createAssociate({
      email: 'maya@example.com',
    });
    await kiosk.registerTablet(organization);
    await kiosk.typeBadge(badgeId);
    await kiosk.getText('Not scheduled').waitFor();
    await kiosk.getText('0 h 00 min').first().waitFor();
    await kiosk.getButton('Done').click();
    await kiosk.setOffline(true);
    await kiosk.typeBadge(badgeId);
  });

  for (const name of ['My schedule', 'My hours']) {
    test(`${name} shows when it was last updated`, async ({kiosk, page}) => {
      await kiosk.getButton(name).click();

      await expect(
        page.getByRole('alert').getByText('Last updated'),
      ).toBeVisible();
    });
  }

  test('Email schedule fails with a message', async ({kiosk}) => {
    await kiosk.getButton('My schedule').click();

    await kiosk.getButton('Email schedule').click();

    await expect(
      kiosk.getText('No connection. The email was not sent.'),
    ).toBeVisible();
  });

  test('My QR code says that it needs a connection', async ({kiosk}) => {
    await kiosk.getButton('My QR code').click();

    await expect(
      kiosk.getText('Your QR code needs a connection'),
    ).toBeVisible();
  });
});

test('says when there is no email on file', async ({
  kiosk,
  organization,
  associate,
}) => {
  await kiosk.registerTablet(organization);
  await kiosk.swipeBadge(associate.badgeId);

  await kiosk.getButton('My schedule').click();

  await expect(kiosk.getText('No email on file')).toBeVisible();
});

test("applies an administrator's edit live", async ({kiosk, organization}) => {
  await kiosk.registerTablet(organization);

  await organization.api.patch('/settings', {allowQr: false});

  await expect(kiosk.getButton('Scan QR')).toBeHidden();
});

test('delivers unsent punches after retirement and a new registration', async ({
  kiosk,
  page,
  organization,
  associate,
}) => {
  const deviceId = await kiosk.registerTablet(organization);
  await kiosk.setOffline(true);
  await kiosk.completePunch(associate.badgeId, 'in');
  await organization.api.post(`/devices/${deviceId}/retire`);
  await kiosk.setOffline(false);
  await expect(page.getByText('1 unsent punch is saved here')).toBeVisible();

  await kiosk.submitRegistrationCode(
    (await organization.createRegistrationCode()).code,
  );

  await expect.poll(organization.listPunches).toMatchObject([{type: 'in'}]);
});

test.describe('Admin unlock', () => {
  test.beforeEach(async ({kiosk, page, organization}) => {
    await page.clock.install();
    await kiosk.registerTablet(organization);
    await kiosk.openAdminUnlock();
  });

  test("refuses another organization's administrator", async ({kiosk}) => {
    await kiosk.submitCredentials(await createOrganization());

    await expect(
      kiosk.getText('This account belongs to another organization.'),
    ).toBeVisible();
  });

  test('does not survive a restart', async ({kiosk, page, organization}) => {
    await kiosk.submitCredentials(organization);
    await kiosk.getButton('Back to clock').waitFor();

    await page.reload();

    await expect(kiosk.getText('Enter your badge ID')).toBeVisible();
  });

  test('locks after 2 idle minutes', async ({kiosk, page, organization}) => {
    await kiosk.submitCredentials(organization);
    await kiosk.getByRole('tab', 'Associates').waitFor();

    await page.clock.runFor('02:01');

    await expect(kiosk.getText('Enter your badge ID')).toBeVisible();
  });

  test('shows raw reader input in the reader test', async ({
    kiosk,
    organization,
  }) => {
    await kiosk.submitCredentials(organization);
    await kiosk.getByRole('tab', 'Associates').waitFor();
    await kiosk.getButton('Device status').click();
    await kiosk.getButton('Start test').click();

    await kiosk.swipeBadge(';004217?');

    await expect(kiosk.getText('";004217?"')).toBeVisible();
  });
});
