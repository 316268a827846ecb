import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  createWorkplace,
  MINUTE_MS,
} from '../support/createWorkplace';
import {renderKiosk, swipeBadge, waitForTime} from '../support/renderKiosk';
import {startKiosk} from '../support/startKiosk';

const CYCLE_COUNT = 5000;
// Rendering makes a cycle too slow to run 5,000 of them by default.
const RENDERED_CYCLE_COUNT = Number(process.env.KIOSK_CYCLE_COUNT ?? 40);
const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

let workplace;

function addAssociates(associateCount) {
  workplace = createWorkplace();
  return Array.from(
    {length: associateCount},
    (_, index) => workplace.addAssociate({badgeId: `${1000 + index}`}).badgeId,
  );
}

async function runCycles(cycleCount, badgeIds, runCycle) {
  for (let cycle = 0; cycle < cycleCount; cycle++) {
    await runCycle(badgeIds[cycle % badgeIds.length]);
    workplace.adapters.fetch.mockClear();
  }
}

async function countResources() {
  return {
    timerCount: jest.getTimerCount(),
    listenerCount: workplace.connectivityListeners.size,
    storageKeyCount: (await workplace.adapters.storage.getAllKeys()).length,
  };
}

test(`timers, listeners and storage stay constant over ${CYCLE_COUNT} cycles`, async () => {
  // The fake backend replays all of an associate's punches at each one.
  const badgeIds = addAssociates(500);
  const {actions, getVisit} = await startKiosk(workplace);

  async function measureCycles(cycleCount) {
    await runCycles(cycleCount, badgeIds, badgeId => {
      actions.submitReaderInput({rawText: badgeId, method: 'hid'});
      actions.startPunch(getVisit().associate.status === 'off' ? 'in' : 'out');
      return advanceTime(1000);
    });
    await advanceTime(REFRESH_INTERVAL_MS);
    return countResources();
  }

  const expectedCounts = await measureCycles(badgeIds.length);

  expect(await measureCycles(CYCLE_COUNT)).toEqual(expectedCounts);
  expect(
    workplace.listPunches().filter(punch => !punch.rejectReason),
  ).toHaveLength(CYCLE_COUNT + badgeIds.length);
}, 300_000);

test(
  `timers, listeners, storage and elements stay constant over ${RENDERED_CYCLE_COUNT} rendered cycles`,
  async () => {
    const badgeIds = addAssociates(5);
    await renderKiosk(workplace);

    async function measureCycles(cycleCount) {
      await runCycles(cycleCount, badgeIds, async badgeId => {
        await swipeBadge(badgeId);
        fireEvent.press(screen.getByText(/^(Start|End) your shift$/));
        await waitForTime(1000);
      });
      await waitForTime(4000);
      await waitForTime(REFRESH_INTERVAL_MS);
      return {
        ...(await countResources()),
        elementCount: screen.UNSAFE_root.findAll(() => true).length,
      };
    }

    const expectedCounts = await measureCycles(badgeIds.length);

    expect(await measureCycles(RENDERED_CYCLE_COUNT)).toEqual(expectedCounts);
    expect(workplace.listPunches()).toHaveLength(
      RENDERED_CYCLE_COUNT + badgeIds.length,
    );
  },
  60_000 + RENDERED_CYCLE_COUNT * 1000,
);
