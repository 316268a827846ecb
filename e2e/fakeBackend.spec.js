import demoLogin from '../dev/demoLogin.json';
import {expect, test} from './support/kioskFixtures';
import {buildPreviewBundle, startPreview} from './support/startPreview';

const BUNDLE_TIMEOUT_MS = 300_000;
const MAYA_BADGE_ID = '004201';

let preview;

// One worker builds the bundle for all of these tests.
test.describe.configure({mode: 'default'});

test.beforeAll(async () => {
  test.setTimeout(BUNDLE_TIMEOUT_MS);
  preview = await startPreview(
    await buildPreviewBundle('dev/preview/fake/index.js'),
    '',
  );
});

test.afterAll(() => preview.stopPreview());

test.beforeEach(async ({kiosk, page}) => {
  await page.goto(preview.previewUrl);
  const code = await kiosk
    .getByRole('group', 'Registration code')
    .locator('code')
    .textContent();
  await kiosk.submitRegistrationCode(code);
});

test('shows a clock-in in the Punches list', async ({kiosk, page}) => {
  await kiosk.completePunch(MAYA_BADGE_ID, 'in');

  await kiosk.openAdminUnlock();
  await kiosk.submitCredentials(demoLogin);
  await kiosk.openTab('Punches');

  await expect(
    page.getByRole('button', {name: /Maya Santos.*Browser preview/}),
  ).toBeVisible();
});

test('leaves the focus in the reader input when a switch is pressed', async ({
  kiosk,
  page,
}) => {
  const offlineSwitch = kiosk.getByRole('switch', 'Offline');

  await offlineSwitch.click();

  await expect(offlineSwitch).toBeChecked();
  await expect(page.getByTestId('reader-input')).toBeFocused();
});
