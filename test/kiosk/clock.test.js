import {getPunchTime} from '@kiosk/buildPunches';
import {
  advanceTime,
  createWorkplace,
  HOUR_MS,
  skipTime,
  START_TIME,
} from '../support/createWorkplace';
import {startRuntime} from '../support/startRuntime';

let workplace;
let associate;
let tablet;
let clockErrorMs;

beforeEach(async () => {
  clockErrorMs = -HOUR_MS;
  workplace = createWorkplace();
  associate = workplace.addAssociate();
  tablet = await startRuntime(workplace, {
    getDeviceTime: () => Date.now() + clockErrorMs,
  });
});

function resetClockOffline() {
  workplace.setOffline(true);
  clockErrorMs = Date.parse('2000-01-01T00:00:00Z') - Date.now();
}

test('corrects a wrong clock by the offset saved before a restart', async () => {
  workplace.setOffline(true);
  tablet = await tablet.restartRuntime();

  const punch = await tablet.recordPunch(associate, 'in');

  expect(Date.parse(getPunchTime(punch))).toBe(START_TIME);
});

test('detects a clock that is earlier than the last contact', () => {
  resetClockOffline();

  expect(tablet.clock.isSetBack()).toBe(true);
});

test('follows a punch made after the clock was reset to 2000', async () => {
  await tablet.recordPunch(associate, 'in');
  await tablet.synchronize();
  resetClockOffline();

  await tablet.recordPunch(associate, 'out');

  expect(tablet.getWorkStatus(associate)).toBe('off');
});

test('continues the queue after a punch dated 2000', async () => {
  resetClockOffline();
  await tablet.recordPunch(associate, 'in');
  workplace.setOffline(false);
  await advanceTime();

  await tablet.recordPunch(associate, 'in');

  expect(workplace.listPunches()).toHaveLength(2);
});

test('keeps punches in order when the clock steps back by seconds', async () => {
  workplace.setOffline(true);
  const clockIn = await tablet.recordPunch(associate, 'in');
  skipTime(-3000);

  const clockOut = await tablet.recordPunch(associate, 'out');

  expect(getPunchTime(clockOut) > getPunchTime(clockIn)).toBe(true);
});
