import {buildSvgUrl} from './images';

const STORAGE_KEY = 'shownQrCodes';
const MAX_CODE_COUNT = 3;

/** Returns the image URLs of the QR codes that the app showed, newest first. */
export function listShownQrCodes() {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
}

function saveVisibleQrCode() {
  const svg = document.querySelector('[data-testid="qr-code"] svg');
  if (svg) {
    const imageUrl = buildSvgUrl(new XMLSerializer().serializeToString(svg));
    const imageUrls = [...new Set([imageUrl, ...listShownQrCodes()])];
    localStorage.setItem(
      STORAGE_KEY,
      JSON.stringify(imageUrls.slice(0, MAX_CODE_COUNT)),
    );
  }
}

/** Saves each QR code that appears in the page, for FakeQrScanner. */
export function recordShownQrCodes() {
  new MutationObserver(saveVisibleQrCode).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['d'],
  });
}
