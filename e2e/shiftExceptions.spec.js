import {expect, test} from './support/fixtures';
import {getLastWeekTime} from './support/timecards';

test.beforeEach(async ({app, organization}) => {
  const associate = await organization.createAssociate();
  const device = await organization.registerDevice();
  await device.sendPunch(associate, 'in', getLastWeekTime(1, '08:00'));
  await device.sendPunch(associate, 'out', getLastWeekTime(2, '16:00'));
  await app.signIn(organization);
  await app.openTab('Punches');
});

test("Mark all reviewed says that it left a long shift's clock-out", async ({
  app,
}) => {
  await app.getByRole('tab', 'To review').click();

  await app.getButton('Mark all reviewed').click();
  await app.getButton('Mark reviewed').click();

  await expect(app.getText(/^1 punch is left/)).toBeVisible();
});

test("a clock-out names its shift's exception", async ({app, page}) => {
  await page.getByRole('button', {name: '4:00'}).click();

  await expect(app.getText(/over the shift limit/)).toBeVisible();
});
