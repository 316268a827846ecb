import {expect} from '@playwright/test';

const UNLOCK_PRESS_MS = 2200;

/** The kiosk's steps, on top of a preview driver. */
export function createKioskDriver(app) {
  const {page, t, getButton, getInput} = app;
  const readerInput = page.getByTestId('reader-input');
  const waitForIdle = () => page.getByLabel(t('kiosk.unlock.title')).waitFor();

  async function submitRegistrationCode(code) {
    await getInput(t('setup.register.code')).fill(code);
    await getButton(t('setup.register.submit')).click();
    await readerInput.waitFor({state: 'attached'});
  }

  /** Registers the preview as a new tablet, and resolves to its device id. */
  async function registerTablet(organization, query) {
    const {code, deviceId} = await organization.createRegistrationCode();
    await app.openPreview(query);
    await submitRegistrationCode(code);
    return deviceId;
  }

  /** Types as a reader does: into whatever has the focus, and then Enter. */
  async function swipeBadge(text) {
    await expect(readerInput).toBeFocused();
    // One input event, so that a busy machine cannot slow the burst to typing speed.
    await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
  }

  async function pressKeys(keys) {
    for (const key of keys) {
      await getButton(key).click();
    }
  }

  /** Makes a punch that has no further steps, and returns to Idle. */
  async function completePunch(badgeId, type) {
    await swipeBadge(badgeId);
    await getButton(t(`punchTypes.${type}`)).click();
    await app.getText(t(`kiosk.confirmation.titles.${type}`)).waitFor();
    await waitForIdle();
  }

  /** Resolves to a picture of the associate's QR code, and returns to Idle. */
  async function captureQrCode(badgeId) {
    await swipeBadge(badgeId);
    await getButton(t('kiosk.qrCode.title')).click();
    const image = await page.getByTestId('qr-code').screenshot();
    await getButton(t('common.back')).click();
    await getButton(t('common.done')).click();
    return image;
  }

  async function scanImage(buffer) {
    await getButton(t('kiosk.idle.scanQr')).click();
    await page
      .getByLabel('Scan image')
      .setInputFiles({name: 'code.png', mimeType: 'image/png', buffer});
  }

  async function openAdminUnlock() {
    await page
      .getByLabel(t('kiosk.unlock.title'))
      .click({delay: UNLOCK_PRESS_MS});
    await getInput(t('common.email')).waitFor();
  }

  return {
    ...app,
    waitForIdle,
    submitRegistrationCode,
    registerTablet,
    swipeBadge,
    pressKeys,
    typeBadge: badgeId => pressKeys([...badgeId, t('kiosk.continue')]),
    completePunch,
    captureQrCode,
    scanImage,
    openAdminUnlock,
  };
}
