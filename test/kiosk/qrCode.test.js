import {screen} from '@testing-library/react-native';
import {createWorkplace} from '../support/createWorkplace';
import {
  pressControl,
  renderKiosk,
  swipeBadge,
  waitForTime,
} from '../support/renderKiosk';

let workplace;

beforeEach(async () => {
  workplace = createWorkplace();
  await renderKiosk(workplace);
  await swipeBadge(workplace.addAssociate().badgeId);
  await pressControl('My QR code');
});

test('hides the code after 30 s', async () => {
  expect(screen.getByTestId('qr-code')).toBeOnTheScreen();

  await waitForTime(30_000);

  expect(screen.queryByTestId('qr-code')).toBeNull();
});

test('does not keep a token that arrives after the screen has closed', async () => {
  workplace.switches.delayMs = 3000;
  await pressControl('Regenerate');
  await pressControl('Back');
  await waitForTime(3000);
  workplace.switches.delayMs = 0;
  workplace.setOffline(true);

  await pressControl('My QR code');

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

test('warns that the old code may work after a failed regeneration', async () => {
  workplace.switches.isRefusing = true;

  await pressControl('Regenerate');

  expect(screen.getByText(/Your old code may still work/)).toBeOnTheScreen();
});
