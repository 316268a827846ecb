import {createOrganization} from './createOrganization';
import {defineAccountTests} from './suites/accounts';
import {defineAssociateTests} from './suites/associates';
import {defineCorrectionTests} from './suites/corrections';
import {defineDashboardTests} from './suites/dashboard';
import {defineDeviceTests} from './suites/devices';
import {definePunchTests} from './suites/punches';
import {defineReviewTests} from './suites/reviews';
import {defineSelfServiceTests} from './suites/selfService';
import {defineSettingsTests} from './suites/settings';
import {defineShiftTests} from './suites/shifts';

const SUITES = {
  accounts: defineAccountTests,
  settings: defineSettingsTests,
  associates: defineAssociateTests,
  shifts: defineShiftTests,
  devices: defineDeviceTests,
  selfService: defineSelfServiceTests,
  punches: definePunchTests,
  reviews: defineReviewTests,
  corrections: defineCorrectionTests,
  dashboard: defineDashboardTests,
};

/**
 * Defines the tests that both backends must pass. Each suite receives `org`,
 * which holds a new result of createOrganization in each test.
 *
 * @param {() => {apiUrl: string, fetch: Function}} getBackend
 */
export function defineContractTests(getBackend) {
  const org = {};

  beforeEach(async () => {
    Object.assign(org, await createOrganization(getBackend()));
  });

  describe.each(Object.keys(SUITES))('%s', name => SUITES[name](org));
}
