import {test as baseTest} from '@playwright/test';
import {createTranslator} from '../../src/translations/createTranslator';
import {createOrganization} from './api';
import {createPreviewDriver} from './createPreviewDriver';

export {expect} from '@playwright/test';

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  organization: async ({}, provide) => provide(await createOrganization()),

  t: ({locale}, provide) => provide(createTranslator(locale.slice(0, 2)).t),

  /** Drives the preview in `page`. An uncaught exception fails the test. */
  app: async ({page, t}, provide) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(createPreviewDriver(page, t));
    baseTest.expect(pageErrors).toEqual([]);
  },

  /** Drives a second device, with its own storage and connectivity. */
  secondApp: async ({browser, t}, provide) => {
    const context = await browser.newContext();
    await provide(createPreviewDriver(await context.newPage(), t));
    await context.close();
  },
});
