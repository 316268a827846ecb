import {expect, test} from './support/kioskFixtures';

const LANDSCAPE_PHONE_VIEWPORT = {width: 844, height: 390};

test('shows transfer search results beside the keyboard on a landscape phone', async ({
  kiosk,
  page,
  organization,
  associate,
  otherTablet,
}) => {
  for (let index = 0; index < 10; index++) {
    await organization.api.post('/jobs', {
      code: `J${index}`,
      name: `Line ${index}`,
    });
  }
  await otherTablet.sendPunch(associate, 'in');
  await kiosk.registerTablet(organization);
  await page.setViewportSize(LANDSCAPE_PHONE_VIEWPORT);
  await kiosk.swipeBadge(associate.badgeId);
  await kiosk.getButton('Transfer').click();
  await page.getByRole('searchbox').click();

  await kiosk.pressKeys(['123', '9']);

  await expect(kiosk.getByRole('radio', 'Line 9')).toBeInViewport({ratio: 1});
});

test("keeps the schedule email's status after a rotation", async ({
  kiosk,
  page,
  organization,
}) => {
  const {badgeId} = await organization.createAssociate({
    email: 'maya@example.com',
  });
  await kiosk.registerTablet(organization);
  await kiosk.swipeBadge(badgeId);
  await kiosk.getButton('My schedule').click();
  await kiosk.getButton('Email schedule').click();
  await kiosk.getText('Sent. Check your inbox.').waitFor();

  await page.setViewportSize(LANDSCAPE_PHONE_VIEWPORT);

  // A phone's exit button has no text, so this waits for the new layout.
  await kiosk.getText('Back').waitFor({state: 'hidden'});
  await expect(kiosk.getText('Sent. Check your inbox.')).toBeVisible();
});
