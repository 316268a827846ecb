import {fireEvent, screen} from '@testing-library/react-native';
import {createWorkplace, HOUR_MS, skipTime} from '../support/createWorkplace';
import {renderKiosk, swipeBadge, waitForTime} from '../support/renderKiosk';

const CYCLE_COUNT = Number(process.env.KIOSK_CYCLE_COUNT ?? 200);
const BADGE_IDS = ['1001', '1002', '1003', '1004', '1005'];
const TEST_TIMEOUT_MS = 60_000 + CYCLE_COUNT * 1000;

test(
  `timers, listeners, storage and screen depth stay constant over ${CYCLE_COUNT} cycles`,
  async () => {
    const workplace = createWorkplace();
    BADGE_IDS.forEach(badgeId => workplace.addAssociate({badgeId}));
    await renderKiosk(workplace);

    async function runCycles(cycleCount) {
      for (let cycle = 0; cycle < cycleCount; cycle++) {
        await swipeBadge(BADGE_IDS[cycle % BADGE_IDS.length]);
        fireEvent.press(screen.getByText(/^(Start|End) your shift$/));
        await waitForTime(1000);
        workplace.adapters.fetch.mockClear();
      }
      await waitForTime(4000);
      skipTime(HOUR_MS);
      await waitForTime(5 * 60_000);
      return {
        timerCount: jest.getTimerCount(),
        listenerCount: workplace.connectivityListeners.size,
        storageKeyCount: (await workplace.adapters.storage.getAllKeys()).length,
        elementCount: screen.UNSAFE_root.findAll(() => true).length,
      };
    }

    const initialCounts = await runCycles(10);

    expect(await runCycles(CYCLE_COUNT)).toEqual(initialCounts);
    expect(workplace.listPunches()).toHaveLength(CYCLE_COUNT + 10);
  },
  TEST_TIMEOUT_MS,
);
