import {fireEvent, screen} from '@testing-library/react-native';
import {createWorkplace} from '../support/createWorkplace';
import {renderAdmin} from '../support/renderAdmin';
import {getButton, pressControl, waitForTime} from '../support/renderKiosk';
import {stubRoutes} from '../support/stubRoutes';

const SUMMARY_REFETCH_INTERVAL_MS = 30_000;
const SEARCH_DEBOUNCE_MS = 500;
const OUTDATED_MESSAGE = 'Timecards changed after you created this file.';
const RANGE = {rangeStart: '2026-05-31', rangeEnd: '2026-06-06'};
const PERIOD_FIELDS = {
  ...RANGE,
  hasEnded: false,
  unsyncedDevices: [],
  workedSeconds: 28_800,
  regularSeconds: 28_800,
  overtimeSeconds: 0,
  doubleTimeSeconds: 0,
};
const TIMECARD = {
  ...PERIOD_FIELDS,
  associateId: 'maya',
  associate: {id: 'maya', displayName: 'Maya Santos', active: true},
  approval: null,
  approvalStatus: 'unapproved',
  hasShiftInProgress: false,
  exceptions: [],
  dailyTotals: [],
  jobTotals: [],
  shifts: [],
  scheduledShifts: [],
};
const SUMMARY = {
  ...PERIOD_FIELDS,
  approvedCount: 0,
  unapprovedCount: 1,
  changedCount: 0,
  withExceptionsCount: 0,
  inProgressCount: 0,
  approvableCount: 1,
  approvableSeconds: 28_800,
  approvalDigest: 'digest',
};
const EXPORT = {id: 'export', status: 'ready', filename: 'totals.csv'};

const buildPage = items => ({items, nextCursor: null});
const stallRequest = () => new Promise(() => {});
const failRequest = () => Promise.reject(new TypeError('Injected failure'));

let handlersByPath;

async function openTimecards() {
  const workplace = createWorkplace();
  stubRoutes(workplace, handlersByPath);
  await renderAdmin(workplace);
  await pressControl('More', 'tab');
  await pressControl(/Timecards/);
  await waitForTime(1);
}

async function searchTimecards(text) {
  fireEvent.changeText(screen.getByLabelText('Search'), text);
  await waitForTime(SEARCH_DEBOUNCE_MS);
  await waitForTime(1);
}

beforeEach(() => {
  handlersByPath = {
    '/pay-period': () => RANGE,
    '/timecards': () => buildPage([TIMECARD]),
    '/timecards/maya': () => TIMECARD,
    '/timecard-summary': () => SUMMARY,
    '/exports': () => EXPORT,
    '/exports/export': () => EXPORT,
  };
});

describe('while the list loads', () => {
  test("hides the previous filter's rows", async () => {
    await openTimecards();
    handlersByPath['/timecards'] = stallRequest;

    await pressControl('Exceptions', 'tab');

    expect(screen.queryByText('Maya Santos')).toBeNull();
  });

  test('does not claim that there are no exceptions', async () => {
    await openTimecards();
    handlersByPath['/timecards'] = () => buildPage([]);
    await pressControl('Not approved', 'tab');
    handlersByPath['/timecards'] = stallRequest;

    await pressControl('Exceptions', 'tab');

    expect(screen.queryByText('No exceptions')).toBeNull();
  });

  test('does not claim that a search has no matches', async () => {
    await openTimecards();
    handlersByPath['/timecards'] = () => buildPage([]);
    await searchTimecards('Zoe');
    handlersByPath['/timecards'] = stallRequest;

    await searchTimecards('May');

    expect(screen.queryByText('No matches')).toBeNull();
  });

  test('keeps the rows during a search', async () => {
    await openTimecards();
    handlersByPath['/timecards'] = stallRequest;

    await searchTimecards('May');

    expect(screen.getByText('Maya Santos')).toBeOnTheScreen();
  });
});

describe('a summary that failed to load', () => {
  beforeEach(async () => {
    handlersByPath['/timecard-summary'] = failRequest;
    await openTimecards();
  });

  test('is reported above the list', () => {
    expect(screen.getByText(/The totals could not be loaded/)).toBeVisible();
  });

  test('loads on Retry', async () => {
    handlersByPath['/timecard-summary'] = () => SUMMARY;

    await pressControl('Retry');

    expect(getButton('Approve all')).toBeOnTheScreen();
  });
});

describe('a finished export', () => {
  async function pollSummary(changes) {
    handlersByPath['/timecard-summary'] = () => ({...SUMMARY, ...changes});
    await waitForTime(SUMMARY_REFETCH_INTERVAL_MS);
  }

  beforeEach(async () => {
    await openTimecards();
    await pressControl('Export');
    await pressControl('Create file');
  });

  test.each([
    ['hours', {regularSeconds: 30_000}],
    ['approvals', {approvedCount: 1, unapprovedCount: 0}],
  ])('is marked outdated when %s change', async (_, changes) => {
    await pollSummary(changes);

    expect(screen.getByText(OUTDATED_MESSAGE)).toBeOnTheScreen();
  });

  test('stays current when only the tablets change', async () => {
    const device = {id: 'dock', label: 'Dock', site: {name: 'Main site'}};

    await pollSummary({unsyncedDevices: [device]});

    expect(screen.getByText('Your file is ready')).toBeOnTheScreen();
  });

  test('is current once it is created again', async () => {
    await pollSummary({regularSeconds: 30_000});

    await pressControl('Create again');

    expect(screen.getByText('Your file is ready')).toBeOnTheScreen();
  });
});

test('marks a day that has a corrected punch', async () => {
  const date = '2026-06-01';
  const punch = {date, punchTime: '2026-06-01T11:00:00Z', isCorrected: true};
  handlersByPath['/timecards/maya'] = () => ({
    ...TIMECARD,
    dailyTotals: [{...PERIOD_FIELDS, date}],
    shifts: [{status: 'in_progress', punches: [punch]}],
  });
  await openTimecards();

  await pressControl(/Maya Santos/);

  expect(getButton(/Mon, Jun 1/)).toHaveTextContent(/Corrected/);
});

test("a warning on one associate's export opens their timecard", async () => {
  await openTimecards();
  await pressControl(/Maya Santos/);
  await pressControl('Export');

  await pressControl(/1 timecard is not approved/);

  expect(getButton('Approve timecard')).toBeOnTheScreen();
});
