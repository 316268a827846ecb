import cases from '../../server/tests/punches/transition_cases.json';
import {INITIAL_WORK_STATE, replayPunches} from './transitions';

test.each(cases)('$name', ({punches, expected}) => {
  const inputs = punches.map(({type, minute, jobId}) => ({
    type,
    jobId,
    punchTime: new Date(minute * 60_000).toISOString(),
    maxShiftHours: 16,
  }));

  const {state, rejectReasons} = replayPunches(INITIAL_WORK_STATE, inputs);

  expect({
    rejectReasons,
    status: state.status,
    currentJobId: state.currentJobId,
  }).toEqual(expected);
});
