import {defineFaultTests, SEED} from './defineFaultTests';
import {runFaults} from './runFaults';
import {startCluster} from './startCluster';

defineFaultTests(async () => {
  const cluster = await startCluster();
  try {
    return await runFaults({punchCount: 10_000, seed: SEED, cluster});
  } finally {
    await cluster.stopCluster();
  }
});
