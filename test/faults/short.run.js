import {defineFaultTests, SEED} from './defineFaultTests';
import {runFaults} from './runFaults';

defineFaultTests(() => runFaults({punchCount: 1000, seed: SEED}));
