import path from 'path';
import demoLogin from '../../dev/demoLogin.json';
import {ROOT_DIRECTORY} from '../../dev/settings';
import {openOrganization} from '../support/api';
import {test as baseTest} from '../support/fixtures';

const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const VIEWPORTS = {
  smallPhone: {width: 360, height: 592},
  mediumPhone: {width: 360, height: 700},
  phone: {width: 390, height: 844},
  landscapePhone: {width: 844, height: 390},
  portrait: {width: 820, height: 1180},
  landscape: {width: 1180, height: 820},
};

const LARGE_FONT_SCALE = 1.3;

// The last entry of each list is the state in which the test continues.
const VARIANTS_BY_LANGUAGE = {
  en: [
    ['phone', 'dark'],
    ['phone', 'light'],
    ['portrait', 'light'],
    ['landscape', 'light', LARGE_FONT_SCALE],
    ['landscape', 'dark'],
    ['landscape', 'light'],
  ],
  es: [
    ['phone', 'light', LARGE_FONT_SCALE],
    ['phone', 'light'],
    ['portrait', 'light'],
    ['landscape', 'light'],
  ],
};

function listVariants(sizes) {
  return sizes.flatMap(size => [
    [size, 'light', LARGE_FONT_SCALE],
    [size, 'dark'],
    [size, 'light'],
  ]);
}

async function waitForLayout(page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    // A resize needs a frame each for the event, the render and onLayout.
    for (let frame = 0; frame < 4; frame++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/**
 * Emulates the system's font scale, which the browser lacks, and returns the
 * style element that applies it. It also scales text with allowFontScaling={false}.
 */
async function scaleFonts(page, fontScale) {
  const content = await page.evaluate(scale => {
    const elements = [...document.querySelectorAll('[dir], span')];
    const rules = elements.map((element, index) => {
      const {fontFamily, fontSize, lineHeight} =
        window.getComputedStyle(element);
      element.dataset.textIndex = index;
      return fontFamily.includes('Poppins')
        ? `[data-text-index="${index}"] {
            font-size: calc(${fontSize} * ${scale}) !important;
            line-height: calc(${lineHeight} * ${scale}) !important;
          }`
        : '';
    });
    // addStyleTag refuses an empty string, which a page without Poppins would give.
    return `${rules.join('\n')}\n`;
  }, fontScale);
  // addStyleTag rejects the empty content of a screen without text.
  const styleElement = await page.addStyleTag({content: content || ' '});
  await waitForLayout(page);
  return styleElement;
}

export const test = baseTest.extend({
  /** The seeded organization. Tests share it, so they must not change it. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  demo: async ({}, provide) => provide(await openOrganization(demoLogin)),

  /**
   * Saves the current screen as screenshots/<name>/<language>-<size>-<mode>[-large].png.
   * `sizes`, keys of VIEWPORTS, replaces the default sizes.
   */
  captureScreen: ({page}, provide, {project}) =>
    provide(async (name, sizes) => {
      const variants = sizes
        ? listVariants(sizes)
        : VARIANTS_BY_LANGUAGE[project.name];
      for (const [size, colorScheme, fontScale] of variants) {
        await page.setViewportSize(VIEWPORTS[size]);
        await page.emulateMedia({colorScheme});
        await waitForLayout(page);
        const styleElement = fontScale && (await scaleFonts(page, fontScale));
        const suffix = fontScale ? '-large' : '';
        const filename = `${project.name}-${size}-${colorScheme}${suffix}.png`;
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, name, filename),
        });
        await styleElement?.evaluate(element => element.remove());
      }
    }),
});

/** Makes GET requests to an API path hang, for a loading state. */
export function stallRequests(page, apiPath) {
  return page.route(
    url => url.pathname === apiPath,
    () => {},
  );
}

/** Makes requests to an API path return 503, for an error state. */
export function failRequests(page, apiPath) {
  return page.route(
    url => url.pathname === apiPath,
    route =>
      route.fulfill({
        status: 503,
        json: {code: 'database_unavailable', message: 'Injected failure'},
        headers: {
          'Access-Control-Expose-Headers': 'X-Server-Time',
          'X-Server-Time': String(Date.now()),
        },
      }),
  );
}
