import {createKioskDriver} from './createKioskDriver';
import {test as baseTest} from './fixtures';

export {expect} from './fixtures';

export const test = baseTest.extend({
  kiosk: ({app}, provide) => provide(createKioskDriver(app)),
  secondKiosk: ({secondApp}, provide) => provide(createKioskDriver(secondApp)),
  associate: async ({organization}, provide) =>
    provide(await organization.createAssociate()),
  /** A tablet that exists only as an API client, for earlier punches. */
  otherTablet: async ({organization}, provide) =>
    provide(await organization.registerDevice()),
});
