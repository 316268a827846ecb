import {INITIAL_WORK_STATE, replayPunches} from '@kiosk/transitions';

const RUN_TIMEOUT_MS = 15 * 60_000;
const MAX_SHIFT_HOURS = 16;

export const SEED = process.env.FAULT_SEED ?? '1';

function summarizePunches(punches) {
  return punches
    .map(({id, associateId, type, deviceTime}) =>
      [id, associateId, type, Date.parse(deviceTime)].join(),
    )
    .sort();
}

/** Defines the checks on the result of executeRun, which calls runFaults. */
export function defineFaultTests(executeRun) {
  let result;
  let replays;

  beforeAll(async () => {
    result = await executeRun();
    // The JavaScript transitions are an implementation independent of the server's.
    replays = result.associates.map(associate => {
      const punches = result.storedPunches
        .filter(punch => punch.associateId === associate.id)
        .map(punch => ({...punch, maxShiftHours: MAX_SHIFT_HOURS}));
      return {punches, ...replayPunches(INITIAL_WORK_STATE, punches)};
    });
    const {confirmedPunches, storedPunches, faultCounts} = result;
    const summary = {
      seed: SEED,
      confirmedCount: confirmedPunches.length,
      storedCount: storedPunches.length,
      rejectedCount: storedPunches.filter(punch => punch.rejectReason).length,
      faultCounts,
    };
    process.stdout.write(`${JSON.stringify(summary, null, 2)}\n`);
  }, RUN_TIMEOUT_MS);

  test('stores each confirmed punch exactly once', () => {
    expect(summarizePunches(result.storedPunches)).toEqual(
      summarizePunches(result.confirmedPunches),
    );
  });

  test('accepts the punches that a replay from scratch accepts', () => {
    expect(
      replays.map(({punches}) => punches.map(punch => punch.rejectReason)),
    ).toEqual(replays.map(replay => replay.rejectReasons));
  });

  test('gives each associate the status and job of a replay from scratch', () => {
    expect(result.associates).toMatchObject(
      replays.map(({state: {status, currentJobId}}) => ({
        status,
        currentJobId,
      })),
    );
  });

  test("leaves every tablet with the server's statuses", () => {
    const statuses = result.associates.map(associate => associate.status);
    expect(result.statusesByTablet).toEqual(
      result.statusesByTablet.map(() => statuses),
    );
  });
}
