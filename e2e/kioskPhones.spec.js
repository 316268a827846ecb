import {expect, test} from './support/kioskFixtures';

const HOUR_MS = 3_600_000;
const MIN_TARGET_SIZE = 44;
const VIEWPORTS = {
  'a small phone': {width: 360, height: 592},
  'a medium phone': {width: 360, height: 700},
  'a large phone': {width: 390, height: 844},
  'a landscape phone': {width: 844, height: 390},
};

/** Returns the names of the controls that are clipped or under MIN_TARGET_SIZE. */
function listUnusableControls(page) {
  const controls = page.getByRole('button').or(page.getByRole('radio'));
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        .filter(element => {
          const {left, bottom, width, height} = element.getBoundingClientRect();
          const bottomElement = document.elementFromPoint(
            left + width / 2,
            bottom - 1,
          );
          return (
            !element.contains(bottomElement) ||
            Math.round(Math.min(width, height)) < minSize
          );
        })
        .map(element => element.ariaLabel),
    MIN_TARGET_SIZE,
  );
}

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`on ${deviceName}`, () => {
    test.use({viewport});

    test('Idle fits without scrolling', async ({kiosk, page, organization}) => {
      await kiosk.registerTablet(organization);

      await kiosk.getButton('Scan QR').waitFor();

      await expect.poll(() => listUnusableControls(page)).toEqual([]);
    });

    test('Missed punch fits without scrolling', async ({
      kiosk,
      page,
      organization,
      associate,
      otherTablet,
    }) => {
      await otherTablet.sendPunch(associate, 'in', Date.now() - HOUR_MS);
      await kiosk.registerTablet(organization);
      await kiosk.swipeBadge(associate.badgeId);

      await kiosk.getButton('Missed a punch?').click();
      await kiosk.getButton('Record this punch').waitFor();

      await expect.poll(() => listUnusableControls(page)).toEqual([]);
    });
  });
}
