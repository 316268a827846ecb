import {readFile} from 'fs/promises';
import moment from 'moment-timezone';
import {TIME_ZONE} from './support/api';
import {createKioskDriver} from './support/createKioskDriver';
import {createPreviewDriver} from './support/createPreviewDriver';
import {expect, test} from './support/fixtures';
import {chooseFile, openImport} from './support/importSteps';
import {getLastWeekTime, getTimecardRow} from './support/timecards';

const [MONDAY, TUESDAY, WEDNESDAY] = [1, 2, 3];
const [MAYA_BADGE_ID, JON_BADGE_ID] = ['004217', '1001'];

const getLastWeekDate = dayIndex =>
  moment.tz(getLastWeekTime(dayIndex), TIME_ZONE).format('YYYY-MM-DD');

/** Registers a tablet whose clock, and whose view of the server's clock, is in last week. */
async function registerPastTablet(browser, t, organization) {
  const page = await (await browser.newContext()).newPage();
  const kiosk = createKioskDriver(createPreviewDriver(page, t));
  let time = getLastWeekTime(MONDAY);
  let isOffline = false;
  await page.clock.setFixedTime(time);
  await page.route(`${process.env.E2E_API_URL}/**`, async route => {
    if (isOffline) {
      return route.abort();
    }
    const response = await route.fetch();
    const headers = {...response.headers(), 'x-server-time': String(time)};
    return route.fulfill({response, headers});
  });
  await kiosk.registerTablet(organization);
  return {
    ...kiosk,
    async swipeBadgeAt(dayIndex, localTime, badgeId) {
      time = getLastWeekTime(dayIndex, localTime);
      await page.clock.setFixedTime(time);
      await kiosk.swipeBadge(badgeId);
    },
    async submitPunch(type) {
      await kiosk.getButton(t(`punchTypes.${type}`)).click();
      await kiosk.getText(t(`kiosk.confirmation.titles.${type}`)).click();
    },
    setOffline: value => kiosk.setOffline((isOffline = value)),
    async closeTablet() {
      await page.unrouteAll({behavior: 'ignoreErrors'});
      await page.context().close();
    },
  };
}

test('a pay period goes from the staff list to the payroll file', async ({
  app,
  browser,
  page,
  t,
  organization,
}) => {
  test.slow();

  await test.step('import the staff', async () => {
    await openImport(app, organization);
    await chooseFile(
      app,
      `Name,Badge ID\nMaya Santos,${MAYA_BADGE_ID}\nJon Weber,${JON_BADGE_ID}`,
    );
    await app.getButton('Import 2 associates').click();
    await app.getButton('Done').click();
  });

  await test.step('schedule night shifts', async () => {
    await app.openTab('Schedules');
    await app.getButton('Add shift').click();
    await app.pickOption('Associate', 'Maya Santos');
    await app.pickDateTime('Date', getLastWeekDate(MONDAY));
    await app.pickDateTime('Start', '22:00');
    await app.pickDateTime('End', '06:00');
    await app.getByRole('switch', 'Repeat weekly').click();
    await app.getByRole('checkbox', 'Tue').click();
    await app.pickDateTime('Until', getLastWeekDate(TUESDAY));
    await app.getButton('Add 2 shifts').click();
    await app.getText('16 h').waitFor();
  });

  await test.step('punch on two tablets, one of them offline', async () => {
    const dock = await registerPastTablet(browser, t, organization);
    const entrance = await registerPastTablet(browser, t, organization);
    await entrance.swipeBadgeAt(MONDAY, '09:00', JON_BADGE_ID);
    await entrance.submitPunch('in');
    await dock.swipeBadgeAt(MONDAY, '22:00', MAYA_BADGE_ID);
    await dock.submitPunch('in');
    await expect.poll(organization.listPunches).toHaveLength(2);
    await dock.setOffline(true);
    await dock.swipeBadgeAt(TUESDAY, '06:00', MAYA_BADGE_ID);
    await dock.submitPunch('out');

    await entrance.swipeBadgeAt(TUESDAY, '09:00', JON_BADGE_ID);
    await entrance.pressKeys(['5', 'PM', 'Record this punch']);
    await entrance.submitPunch('in');
    await entrance.swipeBadgeAt(TUESDAY, '17:00', JON_BADGE_ID);
    await entrance.submitPunch('out');

    // This tablet cannot know of the clock-out that the offline one holds.
    await entrance.swipeBadgeAt(TUESDAY, '22:00', MAYA_BADGE_ID);
    await entrance.getButton("I don't remember").click();
    await entrance.submitPunch('in');
    await entrance.swipeBadgeAt(WEDNESDAY, '06:00', MAYA_BADGE_ID);
    await entrance.submitPunch('out');
    await expect.poll(organization.listPunches).toHaveLength(7);
    await dock.setOffline(false);
    await expect.poll(organization.listPunches).toHaveLength(8);
    await dock.closeTablet();
    await entrance.closeTablet();
  });

  await test.step('correct the forgotten clock-out', async () => {
    await app.openTab('Timecards');
    await getTimecardRow(app, 'Jon Weber').waitFor();
    await app.getButton('Previous pay period').click();
    await app.getByRole('tab', 'Exceptions (1)').waitFor();
    await getTimecardRow(app, 'Jon Weber').click();
    await app.getButton('Open punch').click();
    await app.getButton('Edit').click();
    await app.pickDateTime('Time', '17:30');
    await app.getInput('Reason').fill('Seen leaving at 5:30');
    await app.getButton('Save').click();
    await app.getText('“Seen leaving at 5:30”').waitFor();
    await app.getButton('Back').click();
    await app.getText('9:00 AM – 5:30 PM').waitFor();
  });

  await test.step('approve', async () => {
    await app.getButton('Approve timecard').click();
    await app.getButton('Reopen timecard').waitFor();
    await app.getButton('Back').click();
    await app.getText('1 of 2 approved').waitFor();
    await app.getButton('Approve all').click();
    await app.getButton('Approve').click();
    await app.getText('2 of 2 approved').waitFor();
  });

  await app.getButton('Export').click();
  await app.getButton('Create file').click();
  const download = page.waitForEvent('download');
  await app.getButton('Share file').click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(content).toMatch(
    /"Jon Weber","1001",.*,16.50,0.00,0.00,16.50,"Approved"/,
  );
  expect(content).toMatch(
    /"Maya Santos","004217",.*,16.00,0.00,0.00,16.00,"Approved"/,
  );
});
