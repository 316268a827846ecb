import {screen} from '@testing-library/react-native';
import {createWorkplace} from '../support/createWorkplace';
import {
  pressControl,
  renderKiosk,
  swipeBadge,
  waitForTime,
} from '../support/renderKiosk';

let workplace;

/** The fake backend has no QR routes, so the next request gets this token. */
function stubTokenResponse(qrToken, delayMs = 0) {
  workplace.adapters.fetch.mockImplementationOnce(async () => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return Response.json({qrToken}, {headers: {'X-Server-Time': Date.now()}});
  });
}

beforeEach(async () => {
  workplace = createWorkplace();
  await renderKiosk(workplace);
  await swipeBadge(workplace.addAssociate().badgeId);
  stubTokenResponse('a'.repeat(32));
  await pressControl('My QR code');
});

test('hides the code after 30 s', async () => {
  expect(screen.getByTestId('qr-code')).toBeOnTheScreen();

  await waitForTime(30_000);

  expect(screen.queryByTestId('qr-code')).toBeNull();
});

test('does not keep a token that arrives after the screen has closed', async () => {
  stubTokenResponse('b'.repeat(32), 3000);
  await pressControl('Regenerate');
  await pressControl('Back');
  await waitForTime(3000);
  workplace.setOffline(true);

  await pressControl('My QR code');

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});
