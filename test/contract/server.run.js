import {startBackend} from '../../e2e/support/startBackend';
import {defineContractTests} from './defineContractTests';

const STARTUP_TIMEOUT_MS = 180_000;

let backend;

beforeAll(async () => {
  backend = await startBackend();
}, STARTUP_TIMEOUT_MS);

afterAll(() => backend.stopBackend());

defineContractTests(() => ({apiUrl: backend.apiUrl, fetch}));
