import {PASSWORD} from './support/api';
import {expect, test} from './support/fixtures';

const SOCKET_URL_PATTERN = /socket\.io/;
const CONNECT_PACKET = '40';
const TOKEN_EXPIRED_ERROR = {code: 'token_expired', message: 'Expired'};

async function openEmptyAssociateList(app, organization) {
  await app.signIn(organization);
  await app.openTab('Associates');
  await app.getButton('Add first associate').waitFor();
}

test('shows a change by another administrator', async ({app, organization}) => {
  await openEmptyAssociateList(app, organization);

  await organization.createAssociate();

  await expect(app.getText('Maya Santos')).toBeVisible();
});

test('shows a change that was made while the socket was down', async ({
  app,
  organization,
}) => {
  let isSocketAvailable = false;
  await app.page.routeWebSocket(SOCKET_URL_PATTERN, socket =>
    isSocketAvailable ? socket.connectToServer() : socket.close(),
  );
  await openEmptyAssociateList(app, organization);
  await organization.createAssociate();

  isSocketAvailable = true;

  await expect(app.getText('Maya Santos')).toBeVisible({timeout: 45_000});
});

test('renews an expired access token and reconnects', async ({
  app,
  organization,
}) => {
  let expiredToken;
  await app.page.routeWebSocket(SOCKET_URL_PATTERN, socket => {
    const server = socket.connectToServer();
    socket.onMessage(packet => {
      const token =
        packet.startsWith(CONNECT_PACKET) && JSON.parse(packet.slice(2)).token;
      expiredToken ??= token;
      if (token === expiredToken) {
        socket.send(`44${JSON.stringify({data: TOKEN_EXPIRED_ERROR})}`);
      } else {
        server.send(packet);
      }
    });
  });
  await app.page.route(`${process.env.E2E_API_URL}/settings`, async route => {
    const {authorization} = route.request().headers();
    const response = await route.fetch();
    const isExpired = authorization === `Bearer ${expiredToken}`;
    await route.fulfill({
      response,
      ...(isExpired && {status: 401, json: TOKEN_EXPIRED_ERROR}),
    });
  });
  await openEmptyAssociateList(app, organization);

  await organization.createAssociate();

  await expect(app.getText('Maya Santos')).toBeVisible();
});

test('signs out when another session changes the password', async ({
  app,
  organization,
}) => {
  await openEmptyAssociateList(app, organization);

  await organization.api.post('/account/password', {
    currentPassword: PASSWORD,
    newPassword: 'another long password',
  });

  await expect(app.page.getByRole('tablist')).toHaveCount(0);
});
