import jsQR from 'jsqr';

const MAX_PHOTO_PIXELS = 640;
const QR_IMAGE_PIXELS = 1000;
const QR_MARGIN_PIXELS = 40;

export const buildSvgUrl = markup =>
  `data:image/svg+xml,${encodeURIComponent(markup)}`;

/** Draws an image on white, with its longer side scaled to `sidePixels`. */
async function drawImage(imageUrl, sidePixels, marginPixels = 0) {
  const image = new Image();
  image.src = imageUrl;
  await image.decode();
  const scale = sidePixels / Math.max(image.width, image.height);
  const [width, height] = [image.width * scale, image.height * scale];
  const canvas = document.createElement('canvas');
  canvas.width = width + 2 * marginPixels;
  canvas.height = height + 2 * marginPixels;
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, marginPixels, marginPixels, width, height);
  return canvas;
}

/** Resolves to the text of the image's QR code, or null if it has none. */
export async function decodeQrCode(imageUrl) {
  const canvas = await drawImage(imageUrl, QR_IMAGE_PIXELS, QR_MARGIN_PIXELS);
  const {width, height} = canvas;
  const {data} = canvas.getContext('2d').getImageData(0, 0, width, height);
  return jsQR(data, width, height)?.data ?? null;
}

export async function renderJpegUrl(imageUrl) {
  const canvas = await drawImage(imageUrl, MAX_PHOTO_PIXELS);
  return canvas.toDataURL('image/jpeg', 0.7);
}

export async function compressPhoto(photoUri) {
  return (await renderJpegUrl(photoUri)).split(',')[1];
}
